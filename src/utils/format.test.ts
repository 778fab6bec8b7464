import fc from "fast-check";

import {
  formatArea,
  formatBytes,
  formatDistance,
  formatDuration,
  getDistanceQuantity,
  getLongDistanceQuantity,
} from "./format";

const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

function getDisplayedMeters(distanceM, units) {
  const { value, unit } = getDistanceQuantity(distanceM, units);
  return Number(value.replaceAll(",", "")) * METERS_PER_UNIT[unit];
}

describe("formatDistance", () => {
  test.each([
    [0, "0 m"],
    [23, "25 m"],
    [243, "240 m"],
    [994, "990 m"],
    [996, "1.0 km"],
    [18_420, "18.4 km"],
    [99_960, "100 km"],
    [1_284_000, "1,284 km"],
  ])("formats %d m as %s in metric units", (distanceM, expected) => {
    expect(formatDistance(distanceM, "metric")).toBe(expected);
  });

  test.each([
    [0, "0 ft"],
    [152.4, "500 ft"],
    [161, "0.1 mi"],
    [1609.344, "1.0 mi"],
    [2_000_000, "1,243 mi"],
  ])("formats %d m as %s in imperial units", (distanceM, expected) => {
    expect(formatDistance(distanceM, "imperial")).toBe(expected);
  });

  test("the displayed distance is within half a rounding step of the input", () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 99_000, noNaN: true }),
        fc.constantFrom("metric", "imperial"),
        (distanceM, units) => {
          const toleranceM = distanceM < 160 ? 5 : 81;
          const errorM = Math.abs(getDisplayedMeters(distanceM, units) - distanceM);
          expect(errorM).toBeLessThanOrEqual(toleranceM);
        },
      ),
      { seed: 1 },
    );
  });
});

test("getLongDistanceQuantity keeps kilometers below 1 km", () => {
  expect(getLongDistanceQuantity(600, "metric")).toEqual({ value: "0.6", unit: "km" });
});

test.each([
  [0, "1 min"],
  [370, "6 min"],
  [3590, "1 h"],
  [3900, "1 h 5 min"],
  [100_800, "28 h"],
])("formatDuration formats %d s as %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [0, "metric", "0 km²"],
  [0.152, "metric", "0.15 km²"],
  [0.997, "metric", "1.0 km²"],
  [14.62, "metric", "14.6 km²"],
  [200_000, "metric", "200,000 km²"],
  [25.9, "imperial", "10.0 mi²"],
])("formatArea formats %d km² in %s units as %s", (areaKm2, units, expected) => {
  expect(formatArea(areaKm2, units)).toBe(expected);
});

test.each([
  [0, "0 MB"],
  [12, "1 kB"],
  [999_600, "1.0 MB"],
  [1_420_000, "1.4 MB"],
  [9_960_000, "10 MB"],
  [486_000_000, "486 MB"],
  [21_400_000_000, "21.4 GB"],
  [1_500_000_000_000, "1.5 TB"],
])("formatBytes formats %d bytes as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
