import { PbfReader, PbfWriter } from "pbf";

import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";

import type { FileDigest } from "./fileDigest";

/** A shard indexes one tile of this zoom and its descendants. Shard 0/0/0 has the coarser tiles. */
export const SHARD_ZOOM = 6;
export const ROOT_SHARD_KEY = "0/0/0";

/** Parallel columns with one row per tile, in ascending order of `ordinals`. */
export interface IndexShard {
  ordinals: number[];
  sizes: number[];
  /** Empty for display tiles, whose bytes only MapLibre reads. */
  checksums: number[];
}

const Field = { ordinalDeltas: 1, sizes: 2, checksums: 3 } as const;

export function getShardKey({ zoom, x, y }: TileId): string {
  if (zoom < SHARD_ZOOM) return ROOT_SHARD_KEY;
  const shift = zoom - SHARD_ZOOM;
  return getTileKey({ zoom: SHARD_ZOOM, x: x >> shift, y: y >> shift });
}

/** Numbers all tiles by zoom, then x, then y, so that a run of one column is a run of ordinals. */
export function getTileOrdinal({ zoom, x, y }: TileId): number {
  return (4 ** zoom - 1) / 3 + x * 2 ** zoom + y;
}

export function getTileFromOrdinal(ordinal: number): TileId {
  let zoom = 0;
  let offset = ordinal;
  while (offset >= 4 ** zoom) offset -= 4 ** zoom++;
  return { zoom, x: Math.floor(offset / 2 ** zoom), y: offset % 2 ** zoom };
}

/** Returns the first row in [start, end) whose ordinal is at least `ordinal`, or else `end`. */
export function findLowerBound(
  { ordinals }: IndexShard,
  ordinal: number,
  start = 0,
  end = ordinals.length,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ordinals[middle] < ordinal) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findTileDigest(shard: IndexShard, tile: TileId): FileDigest | null {
  const ordinal = getTileOrdinal(tile);
  const rowIndex = findLowerBound(shard, ordinal);
  if (shard.ordinals[rowIndex] !== ordinal) return null;
  return { size: shard.sizes[rowIndex], checksum: shard.checksums[rowIndex] };
}

export function encodeIndexShard({ ordinals, sizes, checksums }: IndexShard): Uint8Array {
  const writer = new PbfWriter();
  const ordinalDeltas = ordinals.map((ordinal, index) => ordinal - (ordinals[index - 1] ?? 0));
  writer.writePackedVarint(Field.ordinalDeltas, ordinalDeltas);
  writer.writePackedVarint(Field.sizes, sizes);
  writer.writePackedFixed32(Field.checksums, checksums);
  return writer.finish();
}

export function decodeIndexShard(bytes: Uint8Array): IndexShard {
  const shard: IndexShard = { ordinals: [], sizes: [], checksums: [] };
  const reader = new PbfReader(bytes);
  reader.readFields((field) => {
    if (field === Field.ordinalDeltas) reader.readPackedVarint(shard.ordinals);
    else if (field === Field.sizes) reader.readPackedVarint(shard.sizes);
    else if (field === Field.checksums) reader.readPackedFixed32(shard.checksums);
  }, undefined);

  for (let index = 1; index < shard.ordinals.length; index++) {
    shard.ordinals[index] += shard.ordinals[index - 1];
  }
  return shard;
}
