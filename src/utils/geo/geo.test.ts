import fc from "fast-check";

import { containsPosition, getBoundsAround, getLineBounds, getLongitudeSpan } from "./bounds";
import {
  getBearingDegrees,
  getDistanceM,
  interpolatePosition,
  offsetPosition,
  projectOntoSegment,
  wrapDegrees,
} from "./spherical";
import { getTileAt, getTileBounds, getTileKey, getTilesInBounds } from "./tiles";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const positions = fc.record({
  lat: fc.integer({ min: -80e5, max: 80e5 }).map((value) => value / 1e5),
  lon: fc.integer({ min: -180e5, max: 180e5 - 1 }).map((value) => value / 1e5),
});
const bearings = fc.integer({ min: 0, max: 359 });
const distances = fc.integer({ min: 1, max: 100_000 });

test("getDistanceM measures Paris to London as 344 km", () => {
  const distanceM = getDistanceM({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 });

  expect(Math.round(distanceM / 1000)).toBe(344);
});

test("getDistanceM returns the distance given to offsetPosition", () => {
  const property = fc.property(positions, bearings, distances, (start, bearing, distanceM) => {
    const end = offsetPosition(start, bearing, distanceM);
    expect(getDistanceM(start, end)).toBeCloseTo(distanceM, 2);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("getBearingDegrees returns the bearing given to offsetPosition", () => {
  const property = fc.property(positions, bearings, distances, (start, bearing, distanceM) => {
    const end = offsetPosition(start, bearing, distanceM);
    expect(wrapDegrees(getBearingDegrees(start, end) - bearing)).toBeCloseTo(0, 2);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("interpolatePosition takes the short arc across the antimeridian", () => {
  const position = interpolatePosition({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.75);

  expect(position.lon).toBeCloseTo(-179.5);
});

test("projectOntoSegment finds the nearest point across the antimeridian", () => {
  const start = { lat: 0, lon: 179.999 };
  const end = { lat: 0, lon: -179.999 };

  const projection = projectOntoSegment(offsetPosition({ lat: 0, lon: 180 }, 0, 50), start, end);

  expect(projection).toEqual({ fraction: expect.closeTo(0.5), distanceM: expect.closeTo(50) });
});

test("getLineBounds spans the short arc across the antimeridian", () => {
  const bounds = getLineBounds([
    [179, 0],
    [-179, 1],
  ]);

  expect(getLongitudeSpan(bounds)).toBe(2);
});

test("getTileBounds of getTileAt contains the position", () => {
  const property = fc.property(positions, fc.integer({ min: 0, max: 16 }), (position, zoom) => {
    expect(containsPosition(getTileBounds(getTileAt(position, zoom)), position)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("getTilesInBounds covers every position within the radius of getBoundsAround", () => {
  const property = fc.property(positions, bearings, distances, (center, bearing, radiusM) => {
    const tileKeys = getTilesInBounds(getBoundsAround(center, radiusM), 8).map(getTileKey);
    const position = offsetPosition(center, bearing, radiusM * 0.99);
    expect(tileKeys).toContain(getTileKey(getTileAt(position, 8)));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
