import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { getSavedPlacesStore } from "../storage/savedPlacesStore";

/** Loads the saved places on mount. `savePlace` and `unsavePlace` reject when the write fails. */
export function useSavedPlaces() {
  const store = getSavedPlacesStore(useServices());
  const savedPlaces = useStore(store);
  const [loadResult, retryLoad] = useAsyncResult(store.loadPlaces);

  return {
    savedPlaces,
    loadStatus: loadResult.status,
    retryLoad,
    isSaved: (placeId: string) => savedPlaces.some((place) => place.id === placeId),
    savePlace: store.savePlace,
    unsavePlace: store.unsavePlace,
  };
}
