import type { LatLon } from "@/src/types/geo.types";
import { getChordBearing, getPositionAt, type MeasuredLine } from "@/src/utils/geo/measuredLine";
import { getDistanceM, interpolatePosition, wrapDegrees } from "@/src/utils/geo/spherical";

import { OFF_ROUTE_FIX_COUNT } from "../constants/guidance";
import type { MeasuredRoute, NavSession } from "../types/guidance.types";

const HEADING_HALF_CHORD_M = 6;
const MIN_LOOKAHEAD_M = 25;
const LOOKAHEAD_TIME_S = 2.5;
const CLOSEST_ZOOM = 16.5;
const FARTHEST_ZOOM = 13.5;
/** Up to this speed the camera stays at `CLOSEST_ZOOM`. */
const CLOSEST_ZOOM_SPEED_MPS = 8;
/** Up to this distance from the puck, the route is in view at `CLOSEST_ZOOM`. */
const CLOSEST_ZOOM_RADIUS_M = 45;

export interface PuckPose {
  position: LatLon;
  headingDegrees?: number;
  /** Present when the puck is on the route. */
  offsetM?: number;
}

function getPoseOnLine(line: MeasuredLine, offsetM: number): PuckPose {
  return {
    position: getPositionAt(line, offsetM),
    headingDegrees: getChordBearing(
      line,
      offsetM - HEADING_HALF_CHORD_M,
      offsetM + HEADING_HALF_CHORD_M,
    ),
    offsetM,
  };
}

/** The puck stays on the line until a deviation is confirmed. */
export function getPuckPose(session: NavSession, { route, line }: MeasuredRoute): PuckPose {
  if (session.hasJoinedRoute && session.offRouteFixCount < OFF_ROUTE_FIX_COUNT) {
    return getPoseOnLine(line, session.progressM);
  }
  const { lat, lon } = session.lastFix ?? route.request.origin;
  return { position: { lat, lon }, headingDegrees: session.course?.headingDegrees };
}

/** Follows `line` when both poses are on it, and a straight path otherwise. */
export function interpolatePose(
  line: MeasuredLine,
  from: PuckPose,
  to: PuckPose,
  fraction: number,
): PuckPose {
  if (fraction >= 1) return to;
  if (from.offsetM !== undefined && to.offsetM !== undefined) {
    return getPoseOnLine(line, from.offsetM + (to.offsetM - from.offsetM) * fraction);
  }
  const position = interpolatePosition(from.position, to.position, fraction);
  if (from.headingDegrees === undefined || to.headingDegrees === undefined) {
    return { position, headingDegrees: to.headingDegrees };
  }
  const turnDegrees = wrapDegrees(to.headingDegrees - from.headingDegrees);
  return { position, headingDegrees: from.headingDegrees + turnDegrees * fraction };
}

/** Looks ahead along the route, so that the map turns before the bend and ignores small ones. */
export function getCameraBearing(line: MeasuredLine, pose: PuckPose, speedMps: number) {
  if (pose.offsetM === undefined) return pose.headingDegrees;
  const lookaheadM = Math.max(MIN_LOOKAHEAD_M, speedMps * LOOKAHEAD_TIME_S);
  return getChordBearing(line, pose.offsetM - MIN_LOOKAHEAD_M / 2, pose.offsetM + lookaheadM);
}

/** Keeps the same travel time in view at any speed, and the point where the user left the route. */
export function getCameraZoom(line: MeasuredLine, pose: PuckPose, session: NavSession): number {
  const routeDistanceM = getDistanceM(pose.position, getPositionAt(line, session.progressM));
  const scale = Math.max(
    1,
    session.speedMps / CLOSEST_ZOOM_SPEED_MPS,
    routeDistanceM / CLOSEST_ZOOM_RADIUS_M,
  );
  return Math.max(FARTHEST_ZOOM, CLOSEST_ZOOM - Math.log2(scale));
}
