import { offsetPosition } from "@/src/utils/geo/spherical";

import { getMovingDurationS } from "./trackFigures";

function createPoint(northM, timeS) {
  return { ...offsetPosition({ lat: 43, lon: 7 }, 0, northM), ts: timeS * 1000, speedMps: 1 };
}

test("the gap between two segments is not moving time", () => {
  const segments = [
    [createPoint(0, 0), createPoint(25, 20)],
    [createPoint(900, 600), createPoint(925, 620)],
  ];
  expect(getMovingDurationS(segments)).toBe(40);
});

test("an hour's stop within a segment counts as one slow step", () => {
  expect(getMovingDurationS([[createPoint(0, 0), createPoint(25, 3600)]])).toBeCloseTo(50);
});
