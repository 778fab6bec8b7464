import { containsPosition } from "@/src/utils/geo/bounds";

import { getCameraForFrame, getFrameBounds, moveCorner } from "./selectionFrame";

const SIZE = { width: 400, height: 800 };
const LIMITS = { left: 40, top: 140, right: 360, bottom: 560 };

test.each([[[7.4, 43.72, 7.45, 43.73]], [[179.5, -17, -179.2, -16.9]]])(
  "the frame of getCameraForFrame fits the wide area %j edge to edge",
  (bounds) => {
    const frameBounds = getFrameBounds(LIMITS, getCameraForFrame(bounds, LIMITS, SIZE), SIZE);

    expect(frameBounds[0]).toBeCloseTo(bounds[0], 6);
    expect(frameBounds[2]).toBeCloseTo(bounds[2], 6);
    expect((frameBounds[1] + frameBounds[3]) / 2).toBeCloseTo((bounds[1] + bounds[3]) / 2, 2);
  },
);

test("getFrameBounds wraps a frame that crosses the antimeridian", () => {
  const bounds = getFrameBounds(LIMITS, { center: { lat: 0, lon: -179.9 }, zoom: 7 }, SIZE);

  expect(containsPosition(bounds, { lat: 0, lon: 179.9 })).toBe(true);
  expect(containsPosition(bounds, { lat: 0, lon: 0 })).toBe(false);
});

test.each([
  ["moves the corner to the point", { x: 100, y: 200 }, { left: 100, top: 200 }],
  ["stops at the limits", { x: -50, y: 0 }, { left: 40, top: 140 }],
  ["stops short of the opposite corner", { x: 999, y: 999 }, { left: 296, top: 496 }],
])("moveCorner %s", (_name, point, expectedEdges) => {
  expect(moveCorner(LIMITS, "topLeft", point, LIMITS)).toEqual({ ...LIMITS, ...expectedEdges });
});
