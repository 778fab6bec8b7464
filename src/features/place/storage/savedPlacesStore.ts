import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Place } from "@/src/services/types/place.types";
import type { Services } from "@/src/services/types/services.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

import {
  deleteSavedPlace,
  insertSavedPlace,
  type SavedPlace,
  selectSavedPlaces,
} from "./savedPlacesTable";

/** The saved places, most recent first. A method that rejects leaves the state unchanged. */
interface SavedPlacesStore extends ReadableStore<readonly SavedPlace[]> {
  /** Replaces the state with the table's rows. */
  loadPlaces: () => Promise<void>;
  savePlace: (place: Place) => Promise<void>;
  unsavePlace: (placeId: string) => Promise<void>;
}

export function createSavedPlacesStore({
  database,
  clock,
}: Pick<Services, "database" | "clock">): SavedPlacesStore {
  const store = createStore<readonly SavedPlace[]>([]);

  async function loadPlaces() {
    store.setState(await selectSavedPlaces(database));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadPlaces,
    async savePlace(place) {
      await insertSavedPlace(database, { ...place, savedAt: clock.getTime() });
      await loadPlaces();
    },
    async unsavePlace(placeId) {
      await deleteSavedPlace(database, placeId);
      await loadPlaces();
    },
  };
}

export const getSavedPlacesStore = memoizePerServices(createSavedPlacesStore);
