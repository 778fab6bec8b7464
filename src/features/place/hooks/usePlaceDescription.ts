import { useCallback } from "react";

import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useServices } from "@/src/services/ServicesContext";
import type { Place, PlaceDescription } from "@/src/services/types/place.types";

/** Returns null while loading and after a failure: the description is optional. */
export function usePlaceDescription(place: Place): PlaceDescription | null {
  const { placeDetails } = useServices();
  const load = useCallback(() => placeDetails.getDescription(place), [placeDetails, place]);
  const [result] = useAsyncResult(load);
  return result.status === "ready" ? result.value : null;
}
