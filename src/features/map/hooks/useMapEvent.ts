import { useEffect, useEffectEvent } from "react";

import { useMainMap } from "./useMainMap";
import type { MapEventListener } from "../controller/createMapController";
import type { MapEvents } from "../types/map.types";

/** Calls `listener` for the main map's `name` events while the caller is mounted. */
export function useMapEvent<Name extends keyof MapEvents>(
  name: Name,
  listener: MapEventListener<Name>,
): void {
  const map = useMainMap();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => map.addListener(name, (event) => handleEvent(event)), [map, name]);
}
