import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { Services } from "@/src/services/types/services.types";

import type { InstalledLook } from "./skinLibrary.types";
import { resolveStyleUrls } from "../utils/resolveStyleUrls";

/** Returns `look`'s style with absolute URLs, ready for the map. */
export function getLookStyle(
  { mapTilesUrl, skinAssetsUrl }: Pick<Services, "mapTilesUrl" | "skinAssetsUrl">,
  { loadStyle, downloadedSkinUrl }: InstalledLook,
): StyleSpecification {
  return resolveStyleUrls(loadStyle(), {
    mapDataUrl: mapTilesUrl,
    skinAssetsUrl,
    downloadedSkinUrl,
  });
}
