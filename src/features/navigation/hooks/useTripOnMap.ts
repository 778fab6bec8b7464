import { useEffect, useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useMapOverlay, useMapOverlayWriter } from "@/src/features/map/hooks/useMapOverlay";
import { createLineFeature, createPointFeature } from "@/src/features/map/utils/overlayData";
import { useStoreSelector } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";
import type { MapPadding } from "@/src/services/types/mapView.types";

import { useNavigationController } from "./useNavigationController";
import { createTripFollower } from "../controller/createTripFollower";
import { getUpcomingStepIndex } from "../guidance/measuredRoute";
import type { Trip } from "../types/navigation.types";
import { createManeuverOverlay } from "../utils/tripOverlays";

/**
 * Draws `trip` on the main map. The camera follows the puck within `cameraPadding`, which must be
 * memoized, and is left alone while that is null.
 */
export function useTripOnMap(trip: Trip, cameraPadding: Partial<MapPadding> | null): void {
  const { isForeground } = useServices().deviceStatus;
  const navigation = useNavigationController();
  const map = useMainMap();
  const isMotionReduced = useReducedMotion();
  const setPuck = useMapOverlayWriter("puck");
  const setTravelled = useMapOverlayWriter("travelled");
  const stepIndex = useStoreSelector(navigation.session, (session) =>
    getUpcomingStepIndex(trip, session?.progressM ?? 0),
  );

  const routeLine = useMemo(() => createLineFeature(trip.route.geometry), [trip.route]);
  const pin = useMemo(() => createPointFeature(trip.destination), [trip.destination]);
  const maneuverArrow = useMemo(() => createManeuverOverlay(trip, stepIndex), [trip, stepIndex]);
  useMapOverlay("route", routeLine);
  useMapOverlay("pin", pin);
  useMapOverlay("maneuver", maneuverArrow);

  const follower = useMemo(
    () =>
      createTripFollower({ navigation, map, isForeground, isMotionReduced, setPuck, setTravelled }),
    [navigation, map, isForeground, isMotionReduced, setPuck, setTravelled],
  );
  useEffect(() => follower.startFollowing(), [follower]);
  useEffect(() => follower.setCameraPadding(cameraPadding), [follower, cameraPadding]);
}
