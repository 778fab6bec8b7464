import { useSegments } from "expo-router";
import { useEffect, useState } from "react";

import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useMapOverlayWriter } from "@/src/features/map/hooks/useMapOverlay";
import { offerBackgroundLocation } from "@/src/features/navigation/utils/offerBackgroundLocation";
import { useServices } from "@/src/services/ServicesContext";
import { createStore } from "@/src/utils/store";

import { getExploredCells } from "../data/exploredCells";
import { startFogUpdates } from "../geometry/startFogUpdates";
import { useIsFogVisible } from "../hooks/useIsFogVisible";

/** Delays the background location prompt until a new user has seen the fog. */
const BACKGROUND_OFFER_DELAY_MS = 5000;

/** Draws the fog on the main map. It is thin under search results, a place and a route. */
export function FogOverlay() {
  const services = useServices();
  const map = useMainMap();
  const setData = useMapOverlayWriter("fog");
  const isVisible = useIsFogVisible();
  const segments: string[] = useSegments();
  const isBrowsing = segments.at(-1) === "(map)";
  const isUnderMapRoute = segments.includes("(map)") && !isBrowsing;
  const [isThin] = useState(() => createStore(isUnderMapRoute));

  useEffect(() => isThin.setState(isUnderMapRoute), [isThin, isUnderMapRoute]);

  useEffect(() => {
    if (!isVisible) return;
    const stopUpdates = startFogUpdates({
      exploredCells: getExploredCells(services),
      viewport: map.liveViewport,
      isThin,
      isForeground: services.deviceStatus.isForeground,
      setData,
    });
    return () => {
      stopUpdates();
      setData(null);
    };
  }, [isVisible, services, map, isThin, setData]);

  useEffect(() => {
    if (!isVisible || !isBrowsing) return;
    const timer = setTimeout(() => offerBackgroundLocation(services), BACKGROUND_OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isBrowsing, services]);

  return null;
}
