import { useEffect, useMemo } from "react";

import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useLocationPermissions, useLocationPipeline } from "@/src/hooks/useLocation";
import { useStoreSelector } from "@/src/hooks/useStore";
import { RouteError } from "@/src/services/routeError";
import { useServices } from "@/src/services/ServicesContext";
import type { Place } from "@/src/services/types/place.types";
import type { TravelMode } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";

import type { PreviewState } from "../types/routePreview.types";
import { toRouteOrigin } from "../utils/toRouteOrigin";

/**
 * Finds routes to `destination` from the user's position, or from `mapOrigin` when precise
 * location is not permitted. The position is read once per request, so a new fix does not
 * replace the routes on screen.
 */
export function useRoutePreview(destination: Place, mode: TravelMode, mapOrigin: LatLon | null) {
  const { router, deviceStatus } = useServices();
  const { lastFix } = useLocationPipeline();
  const permissions = useLocationPermissions();
  const hasFix = useStoreSelector(lastFix, (fix) => fix !== null);
  const usesMapOrigin =
    permissions !== null && (permissions.foreground !== "granted" || !permissions.isPrecise);
  const hasOrigin = usesMapOrigin ? mapOrigin !== null : hasFix;
  const { id: placeId, lat, lon } = destination;

  const load = useMemo(() => {
    if (!hasOrigin) return null;
    return async (signal: AbortSignal) => {
      const origin = usesMapOrigin ? mapOrigin : lastFix.getState();
      if (!origin)
        throw new RouteError("cancelled", "origin is null at the time of the route request");
      return router.findRoutes(
        { origin: toRouteOrigin(origin), destination: { lat, lon, placeId }, mode },
        { signal },
      );
    };
  }, [router, lastFix, hasOrigin, usesMapOrigin, mapOrigin, placeId, lat, lon, mode]);
  const [result, retry] = useAsyncResult(load);

  function getState(): PreviewState {
    if (!hasOrigin) return { status: usesMapOrigin ? "choosingOrigin" : "waitingForFix" };
    if (result.status === "loading") return result;
    if (result.status === "ready") return { status: "ready", routes: result.value };
    const errorCode = result.error instanceof RouteError ? result.error.code : "unexpected";
    return { status: "failed", errorCode };
  }

  const state = getState();
  const needsConnection = state.status === "failed" && state.errorCode === "noConnection";

  useEffect(() => {
    if (!needsConnection) return;
    return deviceStatus.isOnline.subscribe(() => {
      if (deviceStatus.isOnline.getState()) retry();
    });
  }, [deviceStatus, needsConnection, retry]);

  return { state, usesMapOrigin, retry };
}
