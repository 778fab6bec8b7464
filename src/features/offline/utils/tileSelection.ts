import {
  findLowerBound,
  getTileOrdinal,
  type IndexShard,
  ROOT_SHARD_KEY,
  SHARD_ZOOM,
} from "@/src/api/formats/indexShard";
import type { Bounds } from "@/src/types/geo.types";
import { getTileAt, getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import { splitAtAntimeridian } from "./regionGeometry";

const MAX_TILE_ZOOM = 20;

/** A rectangle of tiles, with inclusive limits. */
export interface TileRange {
  zoom: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Returns the disjoint ranges of the tiles of `zoom` that intersect `bounds`. */
export function getTileRanges(bounds: Bounds, zoom: number): TileRange[] {
  const ranges = splitAtAntimeridian(bounds).map(([west, south, east, north]) => {
    const { x: minX, y: minY } = getTileAt({ lat: north, lon: west }, zoom);
    const { x: maxX, y: maxY } = getTileAt({ lat: south, lon: east }, zoom);
    return { zoom, minX, maxX, minY, maxY };
  });
  const [eastern, western] = ranges;
  return western && western.maxX >= eastern.minX ? [{ ...eastern, minX: 0 }] : ranges;
}

export function getRangesAtAllZooms(bounds: Bounds): TileRange[] {
  return Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => getTileRanges(bounds, zoom)).flat();
}

export function getShardKeys(bounds: Bounds): string[] {
  return [ROOT_SHARD_KEY, ...getTilesInBounds(bounds, SHARD_ZOOM).map(getTileKey)];
}

/**
 * Returns what `findLowerBound` does. Ordinals are distinct integers, so the row lies no farther
 * ahead than its ordinal does; where no tile is absent, it lies exactly there and needs no search.
 */
function findRow(shard: IndexShard, ordinal: number, start: number, end: number): number {
  const { ordinals } = shard;
  if (start === end || ordinals[start] >= ordinal) return start;
  const limit = Math.min(end, start + ordinal - ordinals[start]);
  return ordinals[limit - 1] < ordinal ? limit : findLowerBound(shard, ordinal, start, limit);
}

/**
 * Calls `visitRun` for each run of rows of `shard` that lies in `range`; `end` is exclusive. A run
 * is part of one tile column, so the cost grows with the range's width and not with its area.
 */
export function visitRowRuns(
  shard: IndexShard,
  { zoom, minX, maxX, minY, maxY }: TileRange,
  visitRun: (start: number, end: number) => void,
): void {
  const { ordinals } = shard;
  const rowCount = ordinals.length;
  const axisTileCount = 2 ** zoom;
  const firstOrdinal = getTileOrdinal({ zoom, x: 0, y: 0 });
  /** The most rows that one tile column can have in a shard. It narrows the searches. */
  const columnHeight = 2 ** (zoom < SHARD_ZOOM ? zoom : zoom - SHARD_ZOOM);

  let rowIndex = findLowerBound(shard, firstOrdinal + minX * axisTileCount);
  while (rowIndex < rowCount) {
    const x = Math.floor((ordinals[rowIndex] - firstOrdinal) / axisTileCount);
    if (x > maxX) return;
    const columnOrdinal = firstOrdinal + x * axisTileCount;
    const columnLimit = Math.min(rowCount, rowIndex + columnHeight);
    const columnEnd = findRow(shard, columnOrdinal + axisTileCount, rowIndex, columnLimit);
    const start = findRow(shard, columnOrdinal + minY, rowIndex, columnEnd);
    const end = findRow(shard, columnOrdinal + maxY + 1, start, columnEnd);
    if (end > start) visitRun(start, end);
    rowIndex = columnEnd;
  }
}
