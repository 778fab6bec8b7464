import { getTileOrdinal } from "@/src/api/formats/indexShard";
import type { Bounds, TileId } from "@/src/types/geo.types";
import { getTileBounds } from "@/src/utils/geo/tiles";

/**
 * Returns the smallest box around the tiles that contain no other tile of the non-empty `tiles`.
 * The extract's header box plays no part, because it may be missing or wrong.
 */
export function getCoverageBounds(tiles: readonly TileId[]): Bounds {
  const boxes = getLeafTiles(tiles)
    .map(getTileBounds)
    .sort((a, b) => a[0] - b[0]);

  const south = boxes.reduce((min, box) => Math.min(min, box[1]), Infinity);
  const north = boxes.reduce((max, box) => Math.max(max, box[3]), -Infinity);

  // The box is the complement of the widest gap in longitude; the first gap spans the antimeridian.
  let west = boxes[0][0];
  let east = boxes.reduce((max, box) => Math.max(max, box[2]), -Infinity);
  let widestGap = west + 360 - east;
  let coveredEast = west;
  for (const [boxWest, , boxEast] of boxes) {
    if (boxWest - coveredEast > widestGap) {
      widestGap = boxWest - coveredEast;
      [west, east] = [boxWest, coveredEast];
    }
    coveredEast = Math.max(coveredEast, boxEast);
  }
  return [west, south, east, north];
}

function getLeafTiles(tiles: readonly TileId[]): TileId[] {
  const ancestorOrdinals = new Set<number>();
  for (const { zoom, x, y } of tiles) {
    for (let shift = 1; shift <= zoom; shift++) {
      ancestorOrdinals.add(getTileOrdinal({ zoom: zoom - shift, x: x >> shift, y: y >> shift }));
    }
  }
  return tiles.filter((tile) => !ancestorOrdinals.has(getTileOrdinal(tile)));
}
