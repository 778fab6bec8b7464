import type { LatLon } from "@/src/types/geo.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { createStore, type ReadableStore } from "@/src/utils/store";

import type { MapController } from "./createMapController";
import { STREET_ZOOM, WORLD_CAMERA } from "../constants/camera";

/** Recentering keeps a zoom at or above this, and zooms in to `STREET_ZOOM` otherwise. */
const MIN_KEPT_ZOOM = 14;
/** Following resumes when another screen leaves the camera this close to the user. */
const RESUME_DISTANCE_M = 75;
/** Beyond this distance an eased pan is too fast, so the move uses "fly" or no animation. */
const MAX_PAN_DISTANCE_M = 2000;
const FLIGHT_DURATION_MS = 1200;

export interface LocationFollower {
  isFollowing: ReadableStore<boolean>;
  /** Lets the follower move the camera until the returned function is called. */
  startFollowing: () => Unsubscribe;
  /** Moves to the user, north up, and follows them. Without a fix it waits for the first one. */
  recenterCamera: () => void;
}

/** Keeps the camera on the user's position until they move the map. */
export function createLocationFollower(
  map: Pick<MapController, "moveCamera" | "liveViewport" | "addListener">,
  lastFix: ReadableStore<LatLon | null>,
): LocationFollower {
  const isFollowing = createStore(true);
  /** The position that the camera was last sent to; null until the first fix was shown. */
  let followedPosition: LatLon | null = null;

  function getCameraDistanceM(position: LatLon): number {
    return getDistanceM(map.liveViewport.getState().center, position);
  }

  function handleFixChange() {
    const fix = lastFix.getState();
    if (!isFollowing.getState()) return;

    if (!fix) {
      if (followedPosition) map.moveCamera({ ...WORLD_CAMERA, durationMs: 0 });
    } else if (!followedPosition) {
      map.moveCamera({ center: fix, zoom: STREET_ZOOM, bearing: 0, durationMs: 0 });
    } else {
      const distanceM = getDistanceM(followedPosition, fix);
      if (distanceM > MAX_PAN_DISTANCE_M) map.moveCamera({ center: fix, durationMs: 0 });
      else if (distanceM > 0) map.moveCamera({ center: fix });
    }
    followedPosition = fix;
  }

  function recenterCamera() {
    const fix = lastFix.getState();
    isFollowing.setState(true);
    followedPosition = fix;
    if (!fix) return;

    const { zoom } = map.liveViewport.getState();
    const isFar = getCameraDistanceM(fix) > MAX_PAN_DISTANCE_M;
    map.moveCamera({
      center: fix,
      zoom: zoom >= MIN_KEPT_ZOOM ? zoom : STREET_ZOOM,
      bearing: 0,
      ...(isFar && { easing: "fly", durationMs: FLIGHT_DURATION_MS }),
    });
  }

  function resumeFollowing() {
    const fix = lastFix.getState();
    if (!fix || !followedPosition) handleFixChange();
    else if (getCameraDistanceM(fix) <= RESUME_DISTANCE_M) recenterCamera();
    else isFollowing.setState(false);
  }

  return {
    isFollowing,
    recenterCamera,
    startFollowing() {
      resumeFollowing();
      const unsubscribers = [
        lastFix.subscribe(handleFixChange),
        map.addListener("gesture", () => isFollowing.setState(false)),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
