import type { Fix } from "@/src/services/types/location.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { getImpliedSpeedMps, MAX_FIX_INTERVAL_MS, MAX_SPEED_MPS } from "./fixFilter";
import { getDayKey } from "../data/dayKeys";
import type { DayKey, TrackPoint, TrackSegment } from "../types/journey.types";

const MIN_POINT_SPACING_M = 20;
/** A phone at rest reports positions up to this far apart, whatever accuracy it claims. */
const MIN_SCATTER_DIAMETER_M = 90;
const SCATTER_DIAMETER_PER_ACCURACY = 3;
/** One fix this many scatter diameters away proves movement. Nearer, it takes two in a row. */
const CERTAIN_MOVEMENT_FACTOR = 3;
/** A longer rest ends the segment, so that a segment's time span is time spent travelling. */
const MAX_POINT_INTERVAL_MS = 600_000;
const COUNTRY_LOOKUP_INTERVAL_M = 10_000;

export const UNITS_PER_DEGREE = 1e6;
export const UNITS_PER_MPS = 10;

export interface TrackState {
  dayKey: DayKey;
  lastFix: Fix;
  lastPoint: TrackPoint;
  /** The point before `lastPoint` while the phone is known to move; otherwise null. */
  previousPoint: TrackPoint | null;
  /** Points that lead away from `lastPoint`, and may yet turn out to be scatter. */
  pendingPoints: TrackPoint[];
  distanceSinceLookupM: number;
}

interface TrackUpdate {
  /** A segment that continues a stored one starts with that one's last point. */
  segments: TrackSegment[];
  /** The first point of each day, and a point every 10 km after it. */
  countryLookups: { dayKey: DayKey; point: TrackPoint }[];
}

function roundToUnits(value: number, unitCount: number): number {
  return Math.round(value * unitCount) / unitCount;
}

function toTrackPoint(fix: Fix, speedMps: number): TrackPoint {
  return {
    ts: Math.round(fix.ts),
    lat: roundToUnits(fix.lat, UNITS_PER_DEGREE),
    lon: roundToUnits(fix.lon, UNITS_PER_DEGREE),
    speedMps: roundToUnits(fix.speedMps ?? speedMps, UNITS_PER_MPS),
  };
}

function getScatterDiameterM(fix: Fix): number {
  return Math.max(MIN_SCATTER_DIAMETER_M, SCATTER_DIAMETER_PER_ACCURACY * fix.accuracyM);
}

/** Fixes that pause while the phone stays where it is are a rest, and not a gap. */
function isGap(from: Fix, to: Fix): boolean {
  if (getImpliedSpeedMps(from, to) > MAX_SPEED_MPS) return true;
  return to.ts - from.ts > MAX_FIX_INTERVAL_MS && getDistanceM(from, to) > getScatterDiameterM(to);
}

/** Returns true when the path through the three points turns by less than a right angle. */
function isOnward(first: TrackPoint, second: TrackPoint, third: TrackPoint): boolean {
  const rightAngleSpanM = Math.hypot(getDistanceM(first, second), getDistanceM(second, third));
  return getDistanceM(first, third) > rightAngleSpanM;
}

/** Requests a lookup of `point` if one is due, and returns the new distance since the last one. */
function requestDueLookup(
  update: TrackUpdate,
  state: TrackState | null,
  dayKey: DayKey,
  point: TrackPoint,
): number {
  if (state?.dayKey === dayKey) {
    const distanceM = state.distanceSinceLookupM + getDistanceM(state.lastPoint, point);
    if (distanceM < COUNTRY_LOOKUP_INTERVAL_M) return distanceM;
  }
  update.countryLookups.push({ dayKey, point });
  return 0;
}

function startSegment(
  update: TrackUpdate,
  previousState: TrackState | null,
  dayKey: DayKey,
  fix: Fix,
): TrackState {
  const point = toTrackPoint(fix, 0);
  update.segments.push({ dayKey, points: [point] });
  return {
    dayKey,
    lastFix: fix,
    lastPoint: point,
    previousPoint: null,
    pendingPoints: [],
    distanceSinceLookupM: requestDueLookup(update, previousState, dayKey, point),
  };
}

function appendPoint(update: TrackUpdate, state: TrackState, point: TrackPoint): void {
  const { dayKey, lastPoint } = state;
  const openSegment = update.segments.at(-1);
  if (point.ts - lastPoint.ts > MAX_POINT_INTERVAL_MS) {
    update.segments.push({ dayKey, points: [point] });
  } else if (openSegment) {
    openSegment.points.push(point);
  } else {
    update.segments.push({ dayKey, points: [lastPoint, point] });
  }

  state.distanceSinceLookupM = requestDueLookup(update, state, dayKey, point);
  state.previousPoint = lastPoint;
  state.lastPoint = point;
}

/** Buffers points until the position has left the scatter radius around `state.lastPoint`. */
function addPendingPoint(
  update: TrackUpdate,
  state: TrackState,
  fix: Fix,
  point: TrackPoint,
): void {
  const { lastPoint } = state;
  const distanceM = getDistanceM(lastPoint, point);
  const pendingPoints = state.pendingPoints.filter(
    (pending) => getDistanceM(lastPoint, pending) <= distanceM,
  );
  if (getDistanceM(pendingPoints.at(-1) ?? lastPoint, point) >= MIN_POINT_SPACING_M) {
    pendingPoints.push(point);
  }

  const diameterM = getScatterDiameterM(fix);
  const hasMoved =
    distanceM > CERTAIN_MOVEMENT_FACTOR * diameterM ||
    (distanceM > diameterM && getDistanceM(lastPoint, state.lastFix) > diameterM);
  state.previousPoint = null;
  state.pendingPoints = hasMoved ? [] : pendingPoints;
  if (hasMoved) for (const pending of pendingPoints) appendPoint(update, state, pending);
}

function advanceTrack(update: TrackUpdate, state: TrackState, fix: Fix): void {
  const { previousPoint, lastPoint } = state;
  const point = toTrackPoint(fix, getImpliedSpeedMps(state.lastFix, fix));
  if (!previousPoint) {
    addPendingPoint(update, state, fix, point);
  } else if (getDistanceM(lastPoint, point) >= MIN_POINT_SPACING_M) {
    if (isOnward(previousPoint, lastPoint, point)) appendPoint(update, state, point);
    else addPendingPoint(update, state, fix, point);
  }
  state.lastFix = fix;
}

/** Turns accepted fixes into segments. The result does not depend on how fixes are batched. */
export function buildTrack(
  initialState: TrackState | null,
  fixes: readonly Fix[],
): TrackUpdate & { state: TrackState | null } {
  const update: TrackUpdate = { segments: [], countryLookups: [] };
  let state = initialState && { ...initialState };

  for (const fix of fixes) {
    const dayKey = getDayKey(fix.ts);
    if (state?.dayKey === dayKey && !isGap(state.lastFix, fix)) advanceTrack(update, state, fix);
    else state = startSegment(update, state, dayKey, fix);
  }
  return { ...update, state };
}
