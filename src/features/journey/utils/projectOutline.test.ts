import fc from "fast-check";

import { projectOutline } from "./projectOutline";

function roundPoints(segments) {
  return segments.flat().map((point) => point.map((value) => Math.round(value) + 0));
}

test("north is up", () => {
  const line = [
    [7, 43],
    [7, 44],
  ];
  expect(roundPoints(projectOutline([line], 30))).toEqual([
    [0, 15],
    [0, -15],
  ]);
});

test("a degree of longitude is half as wide as a degree of latitude at 60° north", () => {
  const line = [
    [10, 59.5],
    [11, 60.5],
  ];
  expect(roundPoints(projectOutline([line], 40))).toEqual([
    [-10, 20],
    [10, -20],
  ]);
});

test("a track across the antimeridian runs west to east", () => {
  const line = [
    [179.9, 0],
    [-179.9, 0],
  ];
  expect(roundPoints(projectOutline([line], 30))).toEqual([
    [-15, 0],
    [15, 0],
  ]);
});

test("a single point lies at the center", () => {
  expect(roundPoints(projectOutline([[[7, 43]]], 30))).toEqual([[0, 0]]);
});

test("empty segments are omitted", () => {
  expect(projectOutline([[], []], 30)).toEqual([]);
});

test("every point lies inside the square", () => {
  const coordinate = fc.tuple(fc.integer({ min: -80, max: 80 }), fc.integer({ min: -80, max: 80 }));
  fc.assert(
    fc.property(fc.array(fc.array(coordinate, { minLength: 1 }), { minLength: 1 }), (segments) => {
      const distances = projectOutline(segments, 30).flat(2).map(Math.abs);
      expect(Math.max(...distances)).toBeLessThan(15.001);
    }),
    { seed: 1 },
  );
});
