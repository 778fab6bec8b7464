import { COVERAGE_PATH, DISPLAY_TILE_PATH_TEMPLATE } from "./paths";

/**
 * Stands for the map data address in MapLibre Native's styles. MapLibre Native needs absolute tile
 * URLs and a build does not know its host, so the app rewrites this reserved name (RFC 2606) to the
 * configured address on each request.
 */
export const MAP_DATA_ALIAS_URL = "https://map-data.invalid";

export const MAX_DISPLAY_ZOOM = 14;

/** The style that offline packs download: the hosted sources of every skin, and nothing else. */
export const PACK_STYLE = {
  version: 8,
  name: "Wanderglyph offline pack",
  sources: {
    basemap: {
      type: "vector",
      tiles: [`${MAP_DATA_ALIAS_URL}/${DISPLAY_TILE_PATH_TEMPLATE}`],
      minzoom: 0,
      maxzoom: MAX_DISPLAY_ZOOM,
      attribution: "© OpenStreetMap contributors",
    },
    coverage: { type: "geojson", data: `${MAP_DATA_ALIAS_URL}/${COVERAGE_PATH}` },
  },
  layers: [],
};
