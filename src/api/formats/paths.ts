import type { DataLayer, DataTileId } from "@/src/services/types/mapData.types";
import { getTileKey } from "@/src/utils/geo/tiles";

export type IndexedLayer = DataLayer | "display";

export const MANIFEST_PATH = "manifest.json";
export const PACK_STYLE_PATH = "style.json";
/** MapLibre keys stored tiles by URL template, so this path is the same in every build. */
export const DISPLAY_TILE_PATH_TEMPLATE = "tiles/{z}/{x}/{y}.pbf";
/** The area that the display tiles cover, as GeoJSON. */
export const COVERAGE_PATH = "tiles/coverage.geojson";

/** Each holds one subdirectory per build id. */
export const BUILD_PARENT_DIRECTORIES = ["index", "routing", "places"] as const;

export function getDisplayTilePath(tileKey: string): string {
  return DISPLAY_TILE_PATH_TEMPLATE.replace("{z}/{x}/{y}", tileKey);
}

export function getDataTilePath(buildId: string, tile: DataTileId): string {
  const directory =
    tile.layer === "details" ? `places/${buildId}/details` : `${tile.layer}/${buildId}`;
  return `${directory}/${getTileKey(tile)}.bin`;
}

export function getIndexShardPath(buildId: string, layer: IndexedLayer, shardKey: string): string {
  return `index/${buildId}/${layer}/${shardKey}.bin`;
}
