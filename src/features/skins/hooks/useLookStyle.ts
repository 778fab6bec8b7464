import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useMemo } from "react";

import { useServices } from "@/src/services/ServicesContext";

import type { BundledLook } from "../types/skin.types";
import { resolveStyleUrls } from "../utils/resolveStyleUrls";

/** Returns `look`'s style with absolute URLs. The object changes only when the look does. */
export function useLookStyle(look: BundledLook): StyleSpecification {
  const { mapTilesUrl, skinAssetsUrl } = useServices();

  return useMemo(
    () => resolveStyleUrls(look.loadStyle(), { mapDataUrl: mapTilesUrl, skinAssetsUrl }),
    [look, mapTilesUrl, skinAssetsUrl],
  );
}
