import type { GeoJSON } from "geojson";
import { useCallback, useLayoutEffect, useRef } from "react";

import type { OverlayId } from "@/src/features/skins/types/overlay.types";

import { useMainMap } from "./useMainMap";
import type { OverlayClaim } from "../controller/createOverlayStore";

/**
 * Takes over one overlay of the main map while the caller is mounted, and returns a stable
 * function that sets its data without rendering the caller. Use it for animations.
 */
export function useMapOverlayWriter(overlayId: OverlayId): OverlayClaim["setData"] {
  const overlay = useMainMap().overlays[overlayId];
  const claimRef = useRef<OverlayClaim>(null);

  useLayoutEffect(() => {
    const claim = overlay.acquireClaim(overlay.getState());
    claimRef.current = claim;
    return claim.releaseClaim;
  }, [overlay]);

  return useCallback((data) => claimRef.current?.setData(data), []);
}

/**
 * Draws `data` on the main map while the caller is mounted; `null` draws nothing. Memoize `data`,
 * because every new object is sent to the map.
 */
export function useMapOverlay(overlayId: OverlayId, data: GeoJSON | null): void {
  const setData = useMapOverlayWriter(overlayId);

  useLayoutEffect(() => setData(data), [overlayId, data, setData]);
}
