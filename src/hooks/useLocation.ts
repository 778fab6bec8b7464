import { useEffect } from "react";

import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { LocationPipeline } from "@/src/services/location/locationPipeline.types";
import { useServices } from "@/src/services/ServicesContext";
import type { Fix, LocationPermissions } from "@/src/services/types/location.types";

import { useStore } from "./useStore";

export function useLocationPipeline(): LocationPipeline {
  return getLocationPipeline(useServices());
}

/** Returns null until the permissions have been read. */
export function useLocationPermissions(): LocationPermissions | null {
  return useStore(useLocationPipeline().permissions);
}

/** Re-renders on every fix, and keeps foreground updates running while the caller is mounted. */
export function useLastFix(): Fix | null {
  const pipeline = useLocationPipeline();
  useEffect(
    () => pipeline.addConsumer({ accuracy: "balanced", continuesInBackground: false }),
    [pipeline],
  );
  return useStore(pipeline.lastFix);
}
