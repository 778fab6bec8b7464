import type { GeoJSON } from "geojson";

import type { MapController } from "@/src/features/map/controller/createMapController";
import { createPuckFeature } from "@/src/features/map/utils/overlayData";
import type { MapPadding } from "@/src/services/types/mapView.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import { getDistanceM } from "@/src/utils/geo/spherical";
import type { ReadableStore } from "@/src/utils/store";

import { createPuckAnimator } from "./createPuckAnimator";
import type { NavSession } from "../types/guidance.types";
import type { NavigationController, Trip } from "../types/navigation.types";
import { getCameraBearing, getCameraZoom, getPuckPose, type PuckPose } from "../utils/puckPose";
import {
  createTravelledOverlay,
  findRepeatedRanges,
  type RepeatedRange,
} from "../utils/tripOverlays";

/** Slightly longer than the fix interval, so that the puck does not stop between two fixes. */
const MAX_ANIMATION_DURATION_MS = 1100;
const RECENTER_DURATION_MS = 700;
const MAX_ANIMATION_DISTANCE_M = 500;
/** While the camera follows, the travelled line is sent only this far back. */
const TRAVELLED_WINDOW_M = 3000;
/** Otherwise all of it is sent, but only after it has grown by this ratio. */
const TRAVELLED_GROWTH_RATIO = 0.01;

interface Dependencies {
  navigation: Pick<NavigationController, "trip" | "session">;
  map: Pick<MapController, "moveCamera">;
  isForeground: ReadableStore<boolean>;
  isMotionReduced: boolean;
  setPuck: (data: GeoJSON) => void;
  setTravelled: (data: GeoJSON) => void;
}

interface TripFollower {
  /** Keeps the camera on the puck within `padding`; null leaves the camera alone. */
  setCameraPadding: (padding: Partial<MapPadding> | null) => void;
  /** Updates the map until the returned function is called. */
  startFollowing: () => Unsubscribe;
}

/** Moves the puck, the travelled line and the camera with the session, without rendering. */
export function createTripFollower({
  navigation,
  map,
  isForeground,
  isMotionReduced,
  setPuck,
  setTravelled,
}: Dependencies): TripFollower {
  const animator = createPuckAnimator((pose) =>
    setPuck(createPuckFeature(pose.position, pose.headingDegrees)),
  );
  let cameraPadding: Partial<MapPadding> | null = null;
  let target: { trip: Trip; pose: PuckPose; session: NavSession; setAt: number } | null = null;
  let repeatedRanges: RepeatedRange[] = [];
  let travelledM: number | null = null;

  function moveCamera(durationMs: number, easing: "ease" | "linear"): void {
    if (!cameraPadding || !target) return;
    const { trip, pose, session } = target;
    map.moveCamera({
      center: pose.position,
      bearing: getCameraBearing(trip.line, pose, session.speedMps),
      zoom: getCameraZoom(trip.line, pose, session),
      padding: cameraPadding,
      durationMs,
      easing,
    });
  }

  function drawTravelled(trip: Trip, session: NavSession): void {
    const toM = animator.getPose()?.offsetM ?? session.progressM;
    const sendsWholeLine = !cameraPadding && toM > TRAVELLED_WINDOW_M;
    const minGrowthM = sendsWholeLine ? toM * TRAVELLED_GROWTH_RATIO : 0;
    if (travelledM !== null && Math.abs(toM - travelledM) <= minGrowthM) return;
    travelledM = toM;
    const fromM = sendsWholeLine ? 0 : Math.max(0, toM - TRAVELLED_WINDOW_M);
    setTravelled(createTravelledOverlay(trip.line, repeatedRanges, fromM, toM));
  }

  function animateToSession(trip: Trip, session: NavSession): void {
    const pose = getPuckPose(session, trip);
    const distanceM = target ? getDistanceM(target.pose.position, pose.position) : Infinity;
    if (trip === target?.trip && distanceM === 0) return;

    const now = performance.now();
    const elapsedMs = now - (target?.setAt ?? 0);
    const skipsAnimation = isMotionReduced || distanceM > MAX_ANIMATION_DISTANCE_M;
    const durationMs = skipsAnimation ? 0 : Math.min(MAX_ANIMATION_DURATION_MS, elapsedMs * 1.1);
    target = { trip, pose, session, setAt: now };
    animator.animateTo(trip.line, pose, durationMs);
    moveCamera(durationMs, "linear");
  }

  function updateMap(): void {
    const trip = navigation.trip.getState();
    const session = navigation.session.getState();
    if (!trip || !session || !isForeground.getState()) return;
    if (trip !== target?.trip) {
      repeatedRanges = findRepeatedRanges(trip.line);
      travelledM = null;
    }
    animateToSession(trip, session);
    drawTravelled(trip, session);
  }

  return {
    setCameraPadding(padding) {
      cameraPadding = padding;
      travelledM = null;
      updateMap();
      moveCamera(RECENTER_DURATION_MS, "ease");
    },
    startFollowing() {
      const unsubscribers = [navigation.session, isForeground].map((store) =>
        store.subscribe(updateMap),
      );
      updateMap();
      return () => {
        for (const unsubscribe of unsubscribers) unsubscribe();
        animator.stopAnimation();
      };
    },
  };
}
