import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useMapEvent } from "@/src/features/map/hooks/useMapEvent";
import { useMapOverlay } from "@/src/features/map/hooks/useMapOverlay";
import type { MapPadding } from "@/src/services/types/mapView.types";
import type { Route } from "@/src/services/types/router.types";
import { getLineBounds } from "@/src/utils/geo/bounds";
import { toCoordinate } from "@/src/utils/geo/spherical";

import { createRouteOverlays } from "../utils/routeOverlays";

/**
 * Draws `routes` on the main map, fits them inside `padding`, and holds the selection, which a
 * press on a line or label changes. New `routes` select the first one.
 */
export function useRoutesOnMap(routes: readonly Route[] | null, padding: MapPadding | null) {
  const map = useMainMap();
  const [selection, setSelection] = useState({ routes, index: 0 });
  const selectedIndex = selection.routes === routes ? selection.index : 0;
  const selectRoute = (index: number) => setSelection({ routes, index });
  const { width, height } = useWindowDimensions();
  const viewSize = padding
    ? Math.min(width - padding.left - padding.right, height - padding.top - padding.bottom)
    : width;
  const overlays = useMemo(
    () => routes && createRouteOverlays(routes, selectedIndex, viewSize),
    [routes, selectedIndex, viewSize],
  );

  useMapOverlay("route", overlays?.route ?? null);
  useMapOverlay("alternatives", overlays?.alternatives ?? null);
  useMapOverlay("routeLabels", overlays?.routeLabels ?? null);
  useMapEvent("overlayPress", ({ feature }) => {
    const routeIndex: unknown = feature.properties?.routeIndex;
    if (typeof routeIndex === "number" && routes?.[routeIndex]) selectRoute(routeIndex);
  });

  useEffect(() => {
    if (!routes || !padding) return;
    const { origin, destination } = routes[0].request;
    const coordinates = routes.flatMap((route) => route.geometry);
    const bounds = getLineBounds([toCoordinate(origin), ...coordinates, toCoordinate(destination)]);
    map.fitBounds(bounds, { padding });
  }, [map, routes, padding]);

  return { selectedIndex, selectRoute };
}
