import { LRUCache } from "lru-cache";

import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";

import { PlaceTile } from "./format/placeTile";

const MAX_CACHE_BYTES = 48 * 1024 * 1024;

export interface TileCache {
  hasTile: (build: MapDataBuild, tileId: TileId) => boolean;
  /** Resolves with null when `build` has no such tile. */
  loadTile: (build: MapDataBuild, tileId: TileId) => Promise<PlaceTile | null>;
}

/**
 * Keeps decoded place tiles in memory. A read outlives the search that started it, because the
 * search for the next keystroke needs the same tile.
 */
export function createTileCache(): TileCache {
  const tiles = new LRUCache<string, PlaceTile>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (tile) => tile.byteLength,
  });
  const pendingReads = new Map<string, Promise<PlaceTile | null>>();
  const getKey = (build: MapDataBuild, tileId: TileId) => `${build.buildId}/${getTileKey(tileId)}`;

  async function readTile(build: MapDataBuild, tileId: TileId): Promise<PlaceTile | null> {
    const bytes = await build.readTile({ layer: "places", ...tileId });
    if (!bytes) return null;
    const tile = new PlaceTile(bytes);
    tiles.set(getKey(build, tileId), tile);
    return tile;
  }

  return {
    hasTile: (build, tileId) => tiles.has(getKey(build, tileId)),
    async loadTile(build, tileId) {
      const key = getKey(build, tileId);
      const tile = tiles.get(key) ?? pendingReads.get(key);
      if (tile) return tile;
      const read = readTile(build, tileId).finally(() => pendingReads.delete(key));
      pendingReads.set(key, read);
      return read;
    },
  };
}
