import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";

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

/** Returns the world outline as vector tiles, which load only while the map is zoomed out. */
export async function createWorldTiles(): Promise<OutputFiles> {
  const indexes = Object.entries(await createWorldFeatures()).map(
    ([name, features]) => [name, new GeoJSONVT(features, TILE_OPTIONS)] as const,
  );
  const files: OutputFiles = {};
  for (let zoom = 0; zoom <= WORLD_TILE_MAX_ZOOM; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const layers = indexes.map(([name, index]) => {
          const features = (index.getTile(zoom, x, y)?.features ?? []).filter(
            ({ tags }) => zoom === WORLD_TILE_MAX_ZOOM || (tags?.minZoom ?? 0) <= zoom,
          );
          return [name, { features }];
        });
        const path = WORLD_TILE_PATH_TEMPLATE.replace("{z}/{x}/{y}", `${zoom}/${x}/${y}`);
        files[path] = fromGeojsonVt(Object.fromEntries(layers), {
          version: 2,
          extent: TILE_EXTENT,
        });
      }
    }
  }
  return files;
}
