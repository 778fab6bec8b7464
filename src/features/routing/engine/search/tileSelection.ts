import type { RouteRequest } from "@/src/services/types/router.types";
import type { LatLon, TileId } from "@/src/types/geo.types";
import { getBoundsAround } from "@/src/utils/geo/bounds";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { getTilesInBounds } from "@/src/utils/geo/tiles";

import { HIERARCHY_LEVELS, MAX_EDGE_LENGTH_M, TILE_ZOOMS } from "../format/hierarchy";
import { MODE_PROFILES } from "../graph/modeProfiles";

/** The search spreads at least this share of the straight-line distance around each end. */
const MIN_SPREAD_RATIO = 0.2;

/** Returns the tiles with both nodes of every edge that passes within `radiusM` of `position`. */
export function getSnapTiles(position: LatLon, radiusM: number): TileId[] {
  const bounds = getBoundsAround(position, radiusM + MAX_EDGE_LENGTH_M);
  return TILE_ZOOMS.flatMap((zoom) => getTilesInBounds(bounds, zoom));
}

/** Returns the tiles to prefetch for the request; one parallel read saves round trips. */
export function getInitialTiles({ origin, destination, mode }: RouteRequest): TileId[] {
  const spreadM = MIN_SPREAD_RATIO * getDistanceM(origin, destination);
  return [origin, destination].flatMap((end) => {
    const lowerLevels = HIERARCHY_LEVELS.slice(0, MODE_PROFILES[mode].topLevel);
    const searchTiles = lowerLevels.flatMap(({ zoom }, level) => {
      const radiusM = Math.min(spreadM, HIERARCHY_LEVELS[level + 1].minDistanceM);
      return getTilesInBounds(getBoundsAround(end, radiusM), zoom);
    });
    return [...getSnapTiles(end, 0), ...searchTiles];
  });
}
