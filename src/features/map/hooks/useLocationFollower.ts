import { useEffect } from "react";

import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import { useServices } from "@/src/services/ServicesContext";

import { getMainMap } from "./useMainMap";
import {
  createLocationFollower,
  type LocationFollower,
} from "../controller/createLocationFollower";

const getLocationFollower = memoizePerServices((services) =>
  createLocationFollower(getMainMap(services), getLocationPipeline(services).lastFix),
);

/** Keeps the main map on the user's position while the caller is mounted. */
export function useLocationFollower(): LocationFollower {
  const follower = getLocationFollower(useServices());
  useEffect(() => follower.startFollowing(), [follower]);
  return follower;
}
