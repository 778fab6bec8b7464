import { millisecondsInDay } from "date-fns/constants";

import { getAreaKm2 } from "./regionGeometry";
import {
  findSelectionProblem,
  getRegionState,
  isPositionCovered,
  makeNameUnique,
} from "./regionRules";

const GB = 1e9;
const CITY = [7.4, 43.7, 7.5, 43.8];

const createSize = (size, hasMapData = true) => ({
  displaySize: size / 2,
  dataSize: size / 2,
  hasMapData,
});

test.each([
  ["a square degree at the equator", [0, 0, 1, 1], 12_364],
  ["the same across the antimeridian", [179.5, 0, -179.5, 1], 12_364],
  ["the globe", [-180, -90, 180, 90], 510_065_881],
])("getAreaKm2 measures %s", (_name, bounds, expectedArea) => {
  expect(getAreaKm2(bounds)).toBeCloseTo(expectedArea, 0);
});

test.each([
  [null, CITY, createSize(2 * GB), 2.5 * GB],
  [null, [0, 0, 4, 4], null, GB],
  ["areaTooLarge", [0, 0, 4.1, 4], null, GB],
  ["sizeTooLarge", CITY, createSize(2 * GB + 2), 9 * GB],
  ["outsideMapData", CITY, createSize(1000, false), GB],
  ["noRoom", CITY, createSize(GB), 1.499 * GB],
])(
  "findSelectionProblem returns %s for %j with size %j and %d free",
  (expected, bounds, size, freeSpace) => {
    expect(findSelectionProblem(bounds, size, freeSpace)).toBe(expected);
  },
);

test.each([
  [90 * millisecondsInDay, "ready"],
  [90 * millisecondsInDay + 1, "outdated"],
])("getRegionState of a region that is %d ms old is %s", (ageMs, name) => {
  const activity = { activeRegionId: null, blocker: "offline" };

  expect(getRegionState({ status: "ready", updatedAt: 0 }, activity, ageMs)).toEqual({ name });
});

test.each([
  [true, "ready", "complete", 179.9],
  [true, "pending", "complete", -179.9],
  [false, "ready", "complete", 170],
  [false, "pending", "partial", 179.9],
  [false, "deleting", "complete", 179.9],
])(
  "isPositionCovered is %s for a %s region with a %s pack, at longitude %d",
  (expected, status, packState, lon) => {
    const region = { bounds: [179, -17, -179, -16], status, packState };

    expect(isPositionCovered([region], { lat: -16.5, lon })).toBe(expected);
  },
);

test.each([
  ["Monaco", ["Nice"], "Monaco"],
  ["Monaco", ["Monaco", "Monaco 2"], "Monaco 3"],
  ["x".repeat(50), ["x".repeat(40)], `${"x".repeat(38)} 2`],
])("makeNameUnique(%j, %j) is %j", (baseName, existingNames, expected) => {
  expect(makeNameUnique(baseName, existingNames)).toBe(expected);
});
