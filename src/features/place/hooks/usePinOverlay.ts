import { useMemo } from "react";

import { useMapOverlay } from "@/src/features/map/hooks/useMapOverlay";
import { createPointFeature } from "@/src/features/map/utils/overlayData";
import type { LatLon } from "@/src/types/geo.types";

export function usePinOverlay({ lat, lon }: LatLon): void {
  const pin = useMemo(() => createPointFeature({ lat, lon }), [lat, lon]);
  useMapOverlay("pin", pin);
}
