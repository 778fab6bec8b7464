import type { GeoJSON } from "geojson";

import { createStore, type ReadableStore } from "@/src/utils/store";

import { createFeatureCollection } from "../utils/overlayData";

const NO_FEATURES = createFeatureCollection([]);

export interface OverlayClaim {
  setData: (data: GeoJSON | null) => void;
  releaseClaim: () => void;
}

/** The data of one overlay: that of the newest claim, or the default data without a claim. */
export interface OverlayStore extends ReadableStore<GeoJSON> {
  setDefaultData: (data: GeoJSON | null) => void;
  /** Takes the overlay over until the claim is released. */
  acquireClaim: (initialData: GeoJSON | null) => OverlayClaim;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<GeoJSON>(NO_FEATURES);
  const defaultEntry: { data: GeoJSON | null } = { data: null };
  let entries = [defaultEntry];

  function publishData() {
    store.setState(entries[entries.length - 1].data ?? NO_FEATURES);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setDefaultData(data) {
      defaultEntry.data = data;
      publishData();
    },
    acquireClaim(initialData) {
      const entry = { data: initialData };
      entries = [...entries, entry];
      publishData();

      return {
        setData(data) {
          entry.data = data;
          publishData();
        },
        releaseClaim() {
          entries = entries.filter((otherEntry) => otherEntry !== entry);
          publishData();
        },
      };
    },
  };
}
