import { GeoJSONVT, type GeoJSONVTTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";

import type { TileId } from "@/src/types/geo.types";
import { getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import { expandLand } from "./expandLand";
import { createWorldFeatures } from "./worldFeatures";
import type { OutputFiles } from "../build/CachedOutput";

export const WORLD_TILE_MAX_ZOOM = 3;
export const WORLD_TILE_PATH_TEMPLATE = "world/{z}/{x}/{y}.pbf";

const TILE_EXTENT = 8192;
/** In tile units. The buffer is wide enough for a coastline's glow. */
const TILE_OPTIONS = {
  maxZoom: WORLD_TILE_MAX_ZOOM,
  extent: TILE_EXTENT,
  buffer: 256,
  tolerance: 8,
};

/** Returns the tile layers of `tile`, by name. */
function createTileLayers(indexes: Record<string, GeoJSONVT>, tile: TileId) {
  const { zoom, x, y } = tile;
  const isMaxZoom = zoom === WORLD_TILE_MAX_ZOOM;
  const layers: Record<string, GeoJSONVTTile> = {};
  for (const [name, index] of Object.entries(indexes)) {
    const features = index.getTile(zoom, x, y)?.features ?? [];
    layers[name] = {
      features: features.filter(({ tags }) => isMaxZoom || (tags?.minZoom ?? 0) <= zoom),
    };
  }
  if (isMaxZoom) {
    layers["expanded-land"] = { features: expandLand(layers.land.features, tile, TILE_EXTENT) };
  }
  return layers;
}

/** Returns the world outline as vector tiles, which load only while the map is zoomed out. */
export async function createWorldTiles(): Promise<OutputFiles> {
  const indexes: Record<string, GeoJSONVT> = {};
  for (const [name, features] of Object.entries(await createWorldFeatures())) {
    indexes[name] = new GeoJSONVT(features, TILE_OPTIONS);
  }
  const files: OutputFiles = {};
  for (let zoom = 0; zoom <= WORLD_TILE_MAX_ZOOM; zoom++) {
    for (const tile of getTilesInBounds([-180, -90, 180, 90], zoom)) {
      const path = WORLD_TILE_PATH_TEMPLATE.replace("{z}/{x}/{y}", getTileKey(tile));
      const layers = createTileLayers(indexes, tile);
      files[path] = fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
    }
  }
  return files;
}
