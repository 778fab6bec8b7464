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
 * Calls `visitRun` for each run of rows of `shard` that lies in `range`; `end` is exclusive. A run
 * is part of one tile column, so the cost grows with the range's width and not with its area.
 */
export function visitRowRuns(
  shard: IndexShard,
  { zoom, minX, maxX, minY, maxY }: TileRange,
  visitRun: (start: number, end: number) => void,
): void {
  const axisTileCount = 2 ** zoom;
  const firstOrdinal = getTileOrdinal({ zoom, x: 0, y: 0 });

  let x = minX;
  while (x <= maxX) {
    const columnOrdinal = firstOrdinal + x * axisTileCount;
    const start = findLowerBound(shard, columnOrdinal + minY);
    if (start === shard.ordinals.length) return;

    const foundX = Math.floor((shard.ordinals[start] - firstOrdinal) / axisTileCount);
    if (foundX > x) {
      x = foundX;
      continue;
    }
    const end = findLowerBound(shard, columnOrdinal + maxY + 1);
    if (end > start) visitRun(start, end);
    x++;
  }
}
