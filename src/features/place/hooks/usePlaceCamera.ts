import { router } from "expo-router";
import { useEffect, useState } from "react";

import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import type { MapPadding, MapViewport } from "@/src/services/types/mapView.types";
import { containsPosition } from "@/src/utils/geo/bounds";

import { type CategoryId, isCategoryId } from "../constants/categories";
import type { PlaceTarget } from "../utils/placeParams";

const PLACE_ZOOM = 16.5;
const CATEGORY_ZOOMS: Partial<Record<CategoryId, number>> = {
  region: 7,
  island: 10,
  city: 12,
  town: 13,
  village: 14,
  neighborhood: 15,
  postcode: 15,
};

function getTargetZoom(target: PlaceTarget, viewport: MapViewport): number {
  if (target.kind === "place") {
    const { category } = target.place;
    return (isCategoryId(category) ? CATEGORY_ZOOMS[category] : undefined) ?? PLACE_ZOOM;
  }
  // A position that the user pressed keeps the zoom; one from a deep link does not.
  const isPressed = router.canGoBack() && containsPosition(viewport.bounds, target.position);
  return isPressed ? viewport.zoom : PLACE_ZOOM;
}

/** Centers `target` inside `padding`, and returns the viewport from before the first move. */
export function usePlaceCamera(target: PlaceTarget, padding: MapPadding | null): MapViewport {
  const map = useMainMap();
  const [initialViewport] = useState(map.viewport.getState);
  const [zoom] = useState(() => getTargetZoom(target, initialViewport));
  const { lat, lon } = target.kind === "place" ? target.place : target.position;

  useEffect(() => {
    if (padding) map.moveCamera({ center: { lat, lon }, zoom, padding });
  }, [map, lat, lon, zoom, padding]);

  return initialViewport;
}
