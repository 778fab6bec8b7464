import { TransformRequestManager } from "@maplibre/maplibre-react-native";

import { MAP_DATA_ALIAS_URL } from "@/src/api/formats/packStyle";

/**
 * Sends MapLibre Native's requests for `MAP_DATA_ALIAS_URL` to `mapDataUrl`, and returns the alias.
 * Stored tiles are keyed by the URL before the transform, so a style must use the alias to draw
 * from an offline pack, and packs stay valid when the host changes.
 */
export function registerMapDataAlias(mapDataUrl: string): string {
  TransformRequestManager.addUrlTransform({
    id: "map-data-alias",
    find: `^${MAP_DATA_ALIAS_URL.replaceAll(".", "\\.")}`,
    // "$" starts a group reference in the replacement on both platforms.
    replace: mapDataUrl.replaceAll("$", "\\$"),
  });
  return MAP_DATA_ALIAS_URL;
}
