import { getTileKey } from "@/src/utils/geo/tiles";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";
import { readMbtiles } from "@/tools/data/readMbtiles";

import { drawThumbnail, fetchRegionOverview, findRegionName } from "./regionOverview";

const MONACO = [7.408, 43.724, 7.441, 43.752];
const FONTVIEILLE = [7.411, 43.725, 7.421, 43.73];
const PARIS = [2.3, 48.8, 2.4, 48.9];

const createTemporaryDirectory = setUpTemporaryDirectories();
let bytesByTileKey;

function fetchOverview(bounds) {
  const host = { fetchDisplayTile: async (tile) => bytesByTileKey.get(getTileKey(tile)) ?? null };
  return fetchRegionOverview(host, bounds, new AbortController().signal);
}

beforeAll(async () => {
  bytesByTileKey = await readMbtiles(
    "dev/sample/monaco.mbtiles",
    createTemporaryDirectory(),
    async ({ tiles }) => new Map([...tiles].map(({ tile, bytes }) => [getTileKey(tile), bytes])),
  );
});

test.each([
  [MONACO, "Monaco"],
  [FONTVIEILLE, "Fontvieille"],
  [PARIS, null],
])("findRegionName of %j is %j", async (bounds, expectedName) => {
  expect(findRegionName(await fetchOverview(bounds))).toBe(expectedName);
});

test("drawThumbnail returns path data for the water and the roads", async () => {
  const pathData = expect.stringMatching(/^(M(-?\d+ ?)+)+$/);

  expect(drawThumbnail(await fetchOverview(MONACO))).toEqual({ water: pathData, roads: pathData });
});

test("drawThumbnail returns null outside the map data", async () => {
  expect(drawThumbnail(await fetchOverview(PARIS))).toBeNull();
});
