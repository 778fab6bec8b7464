import { memoizePerServices } from "@/src/services/memoizePerServices";
import { useServices } from "@/src/services/ServicesContext";

import { createMapController, type MapController } from "../controller/createMapController";

export const getMainMap = memoizePerServices(() => createMapController());

/** Returns the map that stays mounted under every route of the Map tab. The object is stable. */
export function useMainMap(): MapController {
  return getMainMap(useServices());
}
