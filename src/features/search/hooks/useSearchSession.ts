import { useRoute } from "expo-router";

import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getSavedPlacesStore } from "@/src/features/place/storage/savedPlacesStore";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import { useServices } from "@/src/services/ServicesContext";
import type { Services } from "@/src/services/types/services.types";

import type { SearchContext, SearchSession } from "../types/searchSession.types";
import { createSearchSession } from "../utils/createSearchSession";

/** Below this zoom the map shows continents, and its center is no useful bias. */
const MIN_BIAS_ZOOM = 4;

function getSearchContext(services: Services): SearchContext {
  const { center, zoom } = getMainMap(services).viewport.getState();
  const userPosition = getLocationPipeline(services).lastFix.getState() ?? undefined;

  return {
    center: userPosition && zoom < MIN_BIAS_ZOOM ? userPosition : center,
    userPosition,
    savedPlaces: getSavedPlacesStore(services).getState(),
  };
}

const getSessionCache = memoizePerServices((services) => {
  let latest: { routeKey: string; session: SearchSession } | undefined;

  return {
    getSession(routeKey: string): SearchSession {
      if (latest?.routeKey !== routeKey) {
        const session = createSearchSession(services.placeSearch, () => getSearchContext(services));
        latest = { routeKey, session };
      }
      return latest.session;
    },
  };
});

/**
 * Returns the session of the current history entry. The screen unmounts while a place is open,
 * and gets the same session on return; opening Search again starts a new one.
 */
export function useSearchSession(): SearchSession {
  return getSessionCache(useServices()).getSession(useRoute().key);
}
