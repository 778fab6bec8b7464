import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { useStoreSelector } from "@/src/hooks/useStore";

import { useNavigationController } from "./useNavigationController";

/** Opens Navigation over the Map screen while there is a trip, e.g. one resumed after a restart. */
export function useActiveTripRedirect(): void {
  const hasTrip = useStoreSelector(useNavigationController().trip, (trip) => trip !== null);
  const isOnMapScreen = usePathname() === "/";

  useEffect(() => {
    if (hasTrip && isOnMapScreen) router.navigate("/navigation");
  }, [hasTrip, isOnMapScreen]);
}
