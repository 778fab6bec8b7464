import {
  findLowerBound,
  getTileFromOrdinal,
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

/** The rows of a shard that have one zoom and one x; `end` is exclusive. */
interface TileColumn {
  x: number;
  /** The ordinal of the column's tile at y = 0. */
  firstOrdinal: number;
  start: number;
  end: number;
}

const columnsByShard = new WeakMap<IndexShard, TileColumn[][]>();

/** Returns the columns of `shard` by zoom. A drag measures the same shards on every frame. */
function getColumnsByZoom(shard: IndexShard): TileColumn[][] {
  let columnsByZoom = columnsByShard.get(shard);
  if (columnsByZoom) return columnsByZoom;

  columnsByZoom = [];
  for (let start = 0; start < shard.ordinals.length;) {
    const { zoom, x, y } = getTileFromOrdinal(shard.ordinals[start]);
    const firstOrdinal = shard.ordinals[start] - y;
    const end = findLowerBound(shard, firstOrdinal + 2 ** zoom, start);
    (columnsByZoom[zoom] ??= []).push({ x, firstOrdinal, start, end });
    start = end;
  }
  columnsByShard.set(shard, columnsByZoom);
  return columnsByZoom;
}

/** Returns what `findLowerBound` does, with no search when `ordinal` lies outside the column. */
function findRow(shard: IndexShard, ordinal: number, { start, end }: TileColumn): number {
  if (ordinal <= shard.ordinals[start]) return start;
  if (ordinal > shard.ordinals[end - 1]) return end;
  return findLowerBound(shard, ordinal, start, end);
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
  for (const column of getColumnsByZoom(shard)[zoom] ?? []) {
    if (column.x < minX || column.x > maxX) continue;
    const start = findRow(shard, column.firstOrdinal + minY, column);
    const end = findRow(shard, column.firstOrdinal + maxY + 1, column);
    if (end > start) visitRun(start, end);
  }
}
