import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useStore, useStoreSelector } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { useOfflineController } from "./useOfflineController";
import { isPositionCovered } from "../utils/regionRules";

const HOST_CHECK_INTERVAL_MS = 10_000;

/** True when the main map's view can load neither from the host nor from a region. */
export function useIsViewUnavailable(): boolean {
  const { deviceStatus, mapDataHost } = useServices();
  const { viewport } = useMainMap();
  const regions = useStore(useOfflineController().regions);
  const isOnline = useStore(deviceStatus.isOnline);
  const isForeground = useStore(deviceStatus.isForeground);
  const isHostAvailable = useStore(mapDataHost.isHostAvailable);
  const isCovered = useStoreSelector(
    viewport,
    ({ center }) => regions === null || isPositionCovered(regions, center),
  );
  const needsHost = useIsFocused() && isForeground && isOnline && !isCovered;

  // The map reports no failed tile, so the host is probed while the map moves or the host is down.
  useEffect(() => {
    if (!needsHost) return;
    let checkedViewport = viewport.getState();
    void mapDataHost.checkHost();

    const timer = setInterval(() => {
      if (viewport.getState() === checkedViewport && mapDataHost.isHostAvailable.getState()) return;
      checkedViewport = viewport.getState();
      void mapDataHost.checkHost();
    }, HOST_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsHost, mapDataHost, viewport]);

  return !isCovered && !(isOnline && isHostAvailable);
}
