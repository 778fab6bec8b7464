import { getTileBounds } from "@/src/utils/geo/tiles";

import { getCoverageBounds } from "./getCoverageBounds";

test("ignores tiles that contain a finer tile", () => {
  const tile = { zoom: 12, x: 2132, y: 1493 };
  const ancestors = [
    { zoom: 0, x: 0, y: 0 },
    { zoom: 6, x: 33, y: 23 },
  ];

  expect(getCoverageBounds([...ancestors, tile])).toEqual(getTileBounds(tile));
});

test.each([
  ["spans the gap between tiles", [3, 5], [-45, 90]],
  ["crosses the antimeridian when that box is narrower", [0, 7], [135, -135]],
  ["spans the world when no gap remains", [0, 1, 2, 3, 4, 5, 6, 7], [-180, 180]],
])("%s", (_name, columns, expectedLongitudes) => {
  const [west, , east] = getCoverageBounds(columns.map((x) => ({ zoom: 3, x, y: 3 })));

  expect([west, east]).toEqual(expectedLongitudes);
});
