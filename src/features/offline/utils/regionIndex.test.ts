import fc from "fast-check";

import { getShardKey, getTileOrdinal } from "@/src/api/formats/indexShard";
import { wrapBounds } from "@/src/utils/geo/bounds";
import { getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import { getPackBounds, iterateDataFiles, measureRegion } from "./regionIndex";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const AREA = [179.8, -17, -179.8, -16.7];
const ZOOMS = [0, 5, 11, 14];

/** Every third tile of `AREA` is absent. */
const TILES = ZOOMS.flatMap((zoom) => getTilesInBounds(AREA, zoom))
  .filter(({ zoom, x, y }) => zoom === 0 || (x + 2 * y) % 3 > 0)
  .sort((a, b) => getTileOrdinal(a) - getTileOrdinal(b));

const getTileSize = (tile) => 1 + (getTileOrdinal(tile) % 997);
const SHARDS = [...new Set(TILES.map(getShardKey))].map((shardKey) => {
  const tiles = TILES.filter((tile) => getShardKey(tile) === shardKey);
  return { ordinals: tiles.map(getTileOrdinal), sizes: tiles.map(getTileSize), checksums: [] };
});
const INDEX = {
  buildId: "build",
  shards: ["display", "routing"].flatMap((layer) =>
    SHARDS.map((shard) => ({ layer, file: { path: "index", size: 50, checksum: 0 }, shard })),
  ),
};

const boundsArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 500 }),
    fc.nat(400),
    fc.integer({ min: 1, max: 300 }),
    fc.integer({ min: 1, max: 300 }),
  )
  .map(([x, y, width, height]) =>
    wrapBounds([
      179.7 + x / 1000,
      -17.1 + y / 1000,
      179.7 + (x + width) / 1000,
      -17.1 + (y + height) / 1000,
    ]),
  );

function findTiles(boundsList, zooms = ZOOMS) {
  const keys = new Set(
    boundsList.flatMap((bounds) =>
      zooms.flatMap((zoom) => getTilesInBounds(bounds, zoom).map(getTileKey)),
    ),
  );
  return TILES.filter((tile) => keys.has(getTileKey(tile)));
}

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test("measureRegion sums each intersecting display tile once", () => {
  fc.assert(
    fc.property(boundsArbitrary, (bounds) => {
      expect(measureRegion(INDEX, bounds).displaySize).toBe(
        sumValues(findTiles([bounds]).map(getTileSize)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("iterateDataFiles yields the bytes that measureRegion counts", () => {
  fc.assert(
    fc.property(boundsArbitrary, (bounds) => {
      const sizes = [...iterateDataFiles(INDEX, bounds)].map(({ size }) => size);
      expect(sumValues(sizes)).toBe(measureRegion(INDEX, bounds).dataSize);
    }),
    PROPERTY_OPTIONS,
  );
});

test("getPackBounds holds exactly the region's street-level tiles", () => {
  fc.assert(
    fc.property(boundsArbitrary, (bounds) => {
      expect(findTiles(getPackBounds(INDEX, bounds), [14])).toEqual(findTiles([bounds], [14]));
    }),
    PROPERTY_OPTIONS,
  );
});

test("getPackBounds splits a region at the antimeridian", () => {
  const packBounds = getPackBounds(INDEX, AREA);

  expect(packBounds.map(([west, , east]) => west < east)).toEqual([true, true]);
});

test("measureRegion finds no map data where only coarse tiles exist", () => {
  expect(measureRegion(INDEX, [179, -17, 179.1, -16.9]).hasMapData).toBe(false);
});
