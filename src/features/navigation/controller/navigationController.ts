import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Place } from "@/src/services/types/place.types";
import type { Route } from "@/src/services/types/router.types";
import { createStore } from "@/src/utils/store";

function createNavigationController() {
  const trip = createStore<{ route: Route; destination: Place } | null>(null);

  return {
    trip,
    startNavigation: (route: Route, destination: Place) => trip.setState({ route, destination }),
  };
}

export const getNavigationController = memoizePerServices(createNavigationController);
