import fc from "fast-check";

import {
  decodeIndexShard,
  encodeIndexShard,
  findTileDigest,
  getShardKey,
  getTileFromOrdinal,
  getTileOrdinal,
} from "./indexShard";

const PARAMETERS = { seed: 1, numRuns: 200 };

const tileArbitrary = fc
  .integer({ min: 0, max: 20 })
  .chain((zoom) =>
    fc.record(
      { zoom: fc.constant(zoom), x: fc.nat(2 ** zoom - 1), y: fc.nat(2 ** zoom - 1) },
      { noNullPrototype: true },
    ),
  );

test("getTileFromOrdinal inverts getTileOrdinal", () => {
  fc.assert(
    fc.property(tileArbitrary, (tile) => {
      expect(getTileFromOrdinal(getTileOrdinal(tile))).toEqual(tile);
    }),
    PARAMETERS,
  );
});

test("decodeIndexShard inverts encodeIndexShard", () => {
  fc.assert(
    fc.property(fc.uniqueArray(tileArbitrary.map(getTileOrdinal)), (ordinals) => {
      const shard = {
        ordinals: ordinals.sort((a, b) => a - b),
        sizes: ordinals.map((ordinal) => ordinal % 1_000_000),
        checksums: ordinals.map((_, index) => 0xffffffff - index),
      };
      expect(decodeIndexShard(encodeIndexShard(shard))).toEqual(shard);
    }),
    PARAMETERS,
  );
});

test.each([
  [{ zoom: 5, x: 16, y: 11 }, "0/0/0"],
  [{ zoom: 6, x: 33, y: 23 }, "6/33/23"],
  [{ zoom: 14, x: 8529, y: 5975 }, "6/33/23"],
])("getShardKey(%j) is %s", (tile, expectedKey) => {
  expect(getShardKey(tile)).toBe(expectedKey);
});

describe("findTileDigest", () => {
  const tile = { zoom: 12, x: 2132, y: 1493 };
  const ordinal = getTileOrdinal(tile);
  const shard = { ordinals: [ordinal - 2, ordinal], sizes: [10, 20], checksums: [1, 2] };

  test("returns the size and checksum of a listed tile", () => {
    expect(findTileDigest(shard, tile)).toEqual({ size: 20, checksum: 2 });
  });

  test.each([1490, 1492, 1494])("returns null for the unlisted row %i", (y) => {
    expect(findTileDigest(shard, { ...tile, y })).toBeNull();
  });
});
