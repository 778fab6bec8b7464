/** The transitions of a `NavSession` that fixes and elapsed time cause. */
import type { Fix } from "@/src/services/types/location.types";
import { clamp } from "@/src/utils/clamp";
import { findProjections, type LineProjection } from "@/src/utils/geo/measuredLine";
import { getDistanceM, projectOntoSegment } from "@/src/utils/geo/spherical";

import { extendOutlierRun, isReachable, updateCourse } from "./motion";
import { addDuePrompt } from "./prompts";
import { matchFix } from "./routeMatcher";
import { isGuiding, retryReroute } from "./session";
import {
  JOIN_DISTANCE_M,
  MAX_ACCURACY_M,
  MAX_EXTRAPOLATION_MS,
  MODE_PROFILES,
  OFF_ROUTE_DISTANCE_M,
  OFF_ROUTE_FIX_COUNT,
} from "../constants/guidance";
import { VOICE_STRINGS } from "../constants/strings";
import type {
  GuidanceContext,
  GuidanceResult,
  MeasuredRoute,
  NavSession,
  RouteMatch,
} from "../types/guidance.types";

const EXTRAPOLATION_DELAY_MS = 2000;
const MIN_EXTRAPOLATION_SPEED_MPS = 3;
const WEAK_SIGNAL_DELAY_MS = 6000;
/** A smaller step backwards is noise, and leaves the progress unchanged. */
const MIN_REGRESSION_M = 15;
/** After a larger step backwards, maneuvers that were announced lie ahead again. */
const PROMPT_RESET_DISTANCE_M = 100;
/** How much farther than the arrival radius the route's end may be along the line. */
const ARRIVAL_OFFSET_TOLERANCE_M = 15;
/** A fix between `MAX_ACCURACY_M` and this can only correct the progress. */
const MAX_COARSE_ACCURACY_M = 150;
const SPEED_SMOOTHING_FACTOR = 0.3;

function createResultWithoutPrompts(session: NavSession): GuidanceResult {
  return { session, prompts: [] };
}

function moveProgress(session: NavSession, offsetM: number, { line }: MeasuredRoute): NavSession {
  const progressM = clamp(offsetM, 0, line.lengthM);
  const regressionM = session.progressM - progressM;
  if (regressionM >= 0 && regressionM < MIN_REGRESSION_M) return session;
  const lastPrompt = regressionM > PROMPT_RESET_DISTANCE_M ? null : session.lastPrompt;
  return { ...session, progressM, lastPrompt };
}

/** Dead reckoning along the route. It stops short of the destination: only a fix can arrive. */
function extrapolateProgress(session: NavSession, measuredRoute: MeasuredRoute): NavSession {
  const { match, speedMps, ts } = session;
  if (!match || speedMps < MIN_EXTRAPOLATION_SPEED_MPS) return session;
  const elapsedS = Math.min(ts - match.ts, MAX_EXTRAPOLATION_MS) / 1000;
  const { arrivalRadiusM } = MODE_PROFILES[measuredRoute.route.request.mode];
  const offsetM = Math.min(
    match.hypotheses[0].offsetM + speedMps * elapsedS,
    measuredRoute.line.lengthM - arrivalRadiusM,
  );
  return offsetM > session.progressM ? { ...session, progressM: offsetM } : session;
}

function retryRerouteWhenDue(session: NavSession): NavSession {
  const isDue = session.retryAtTs !== null && session.ts >= session.retryAtTs;
  return isDue ? retryReroute(session) : session;
}

/** The route's end counts too, because the destination may lie far from any road. */
function isWithinArrivalRadius(fix: Fix, { route, line }: MeasuredRoute): boolean {
  const targets = [route.request.destination, line.vertices[line.vertices.length - 1]];
  const { arrivalRadiusM } = MODE_PROFILES[route.request.mode];
  return targets.some((target) => getDistanceM(fix, target) <= arrivalRadiusM);
}

function isNearRouteEnd(offsetM: number, { route, line }: MeasuredRoute): boolean {
  const { arrivalRadiusM } = MODE_PROFILES[route.request.mode];
  return line.lengthM - offsetM <= arrivalRadiusM + ARRIVAL_OFFSET_TOLERANCE_M;
}

function applyArrival(session: NavSession, { route, line }: MeasuredRoute): GuidanceResult {
  const text = VOICE_STRINGS.formatArrivalPrompt(route.steps.at(-1)?.arrivalSide);
  const progressM = session.offRouteFixCount === 0 ? line.lengthM : session.progressM;
  return {
    session: { ...session, state: "arrived", progressM, retryAtTs: null },
    prompts: [{ text, interrupts: true }],
  };
}

function applyMatch(
  session: NavSession,
  fix: Fix,
  projections: readonly LineProjection[],
  measuredRoute: MeasuredRoute,
): NavSession & { match: RouteMatch } {
  const { mode } = measuredRoute.route.request;
  const match = matchFix(session.match, { fix, projections, mode, progressM: session.progressM });
  const [best] = match.hypotheses;
  const smoothedSpeedMps =
    session.speedMps + SPEED_SMOOTHING_FACTOR * (best.speedMps - session.speedMps);
  return {
    ...moveProgress(session, best.offsetM, measuredRoute),
    match,
    speedMps: fix.speedMps || Math.max(0, smoothedSpeedMps),
  };
}

/** A coarse fix is no evidence of a deviation or an arrival, but it corrects dead reckoning. */
function applyCoarseFix(session: NavSession, fix: Fix, measuredRoute: MeasuredRoute): NavSession {
  if (session.state !== "navigating" || fix.accuracyM > MAX_COARSE_ACCURACY_M) return session;
  const projections = findProjections(measuredRoute.line, fix, fix.accuracyM);
  if (projections.length === 0) return session;
  const signal = session.signal === "waiting" ? "weak" : session.signal;
  return { ...applyMatch(session, fix, projections, measuredRoute), signal };
}

function applyOnRouteFix(
  session: NavSession,
  fix: Fix,
  projections: readonly LineProjection[],
  context: GuidanceContext,
): GuidanceResult {
  const { measuredRoute } = context;
  const matchedSession = applyMatch(session, fix, projections, measuredRoute);
  const [best] = matchedSession.match.hypotheses;
  const nextSession: NavSession = {
    ...matchedSession,
    state: "navigating",
    hasJoinedRoute: true,
    offRouteFixCount: 0,
    retryAtTs: null,
  };

  const hasArrived =
    best.explainsFix &&
    isNearRouteEnd(best.offsetM, measuredRoute) &&
    isWithinArrivalRadius(fix, measuredRoute);
  return hasArrived ? applyArrival(nextSession, measuredRoute) : addDuePrompt(nextSession, context);
}

function applyOffRouteFix(
  session: NavSession,
  fix: Fix,
  measuredRoute: MeasuredRoute,
): GuidanceResult {
  const nextSession = { ...session, offRouteFixCount: session.offRouteFixCount + 1 };
  if (nextSession.offRouteFixCount < OFF_ROUTE_FIX_COUNT) {
    return createResultWithoutPrompts(extrapolateProgress(nextSession, measuredRoute));
  }
  if (isWithinArrivalRadius(fix, measuredRoute)) return applyArrival(nextSession, measuredRoute);
  if (session.state !== "navigating") {
    return createResultWithoutPrompts(retryRerouteWhenDue(nextSession));
  }
  return {
    session: { ...nextSession, state: "rerouting" },
    prompts: [{ text: VOICE_STRINGS.rerouting, interrupts: true }],
  };
}

/** True on the way from an off-road origin to the route, where a reroute would change nothing. */
function isApproachingRoute(session: NavSession, fix: Fix, { route, line }: MeasuredRoute) {
  if (session.hasJoinedRoute) return false;
  const { distanceM } = projectOntoSegment(fix, route.request.origin, line.vertices[0]);
  return distanceM <= OFF_ROUTE_DISTANCE_M;
}

function applyAcceptedFix(previous: NavSession, fix: Fix, context: GuidanceContext) {
  const { measuredRoute } = context;
  const session: NavSession = {
    ...previous,
    lastFix: fix,
    firstFixTs: previous.firstFixTs ?? fix.ts,
    ts: fix.ts,
    signal: "good",
    course: updateCourse(previous.course, fix),
    outlierRun: null,
  };

  const isApproaching = isApproachingRoute(session, fix, measuredRoute);
  const isJoining = isApproaching || session.state !== "navigating";
  const radiusM = isJoining ? JOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
  const projections = findProjections(measuredRoute.line, fix, radiusM);
  if (projections.length > 0) return applyOnRouteFix(session, fix, projections, context);
  if (isApproaching) {
    return createResultWithoutPrompts({
      ...session,
      state: "navigating",
      offRouteFixCount: 0,
      retryAtTs: null,
    });
  }
  return applyOffRouteFix(session, fix, measuredRoute);
}

/** Advances `session` to `ts` without a fix. */
export function applyTick(
  session: NavSession,
  ts: number,
  context: GuidanceContext,
): GuidanceResult {
  if (!isGuiding(session)) return createResultWithoutPrompts(session);
  const { lastFix, signal } = session;
  const fixAgeMs = lastFix ? ts - lastFix.ts : 0;
  const nextSession = retryRerouteWhenDue({
    ...session,
    ts,
    signal: signal === "good" && fixAgeMs >= WEAK_SIGNAL_DELAY_MS ? "weak" : signal,
  });

  const isOnRoute = session.state === "navigating" && session.offRouteFixCount === 0;
  if (!isOnRoute || !session.match) return createResultWithoutPrompts(nextSession);
  const isFixOverdue = ts - session.match.ts >= EXTRAPOLATION_DELAY_MS;
  return addDuePrompt(
    isFixOverdue ? extrapolateProgress(nextSession, context.measuredRoute) : nextSession,
    context,
  );
}

/** Returns the session after `fix`, and its prompts. The caller reroutes on "rerouting". */
export function applyFix(session: NavSession, fix: Fix, context: GuidanceContext): GuidanceResult {
  if (!isGuiding(session)) return createResultWithoutPrompts(session);
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return applyTick(applyCoarseFix(session, fix, context.measuredRoute), fix.ts, context);
  }
  if (!session.lastFix || isReachable(session.lastFix, fix)) {
    return applyAcceptedFix(session, fix, context);
  }

  const outlierRun = extendOutlierRun(session.outlierRun, fix);
  if (outlierRun.fixCount < OFF_ROUTE_FIX_COUNT) {
    return applyTick({ ...session, outlierRun }, fix.ts, context);
  }
  // The user really is at the new location, so the run's earlier fixes count as off the route.
  const relocatedSession = {
    ...session,
    match: null,
    course: null,
    offRouteFixCount: OFF_ROUTE_FIX_COUNT - 1,
  };
  return applyAcceptedFix(relocatedSession, fix, context);
}

export function applyFixes(
  session: NavSession,
  fixes: readonly Fix[],
  context: GuidanceContext,
): GuidanceResult {
  return fixes.reduce((previous, fix) => {
    const next = applyFix(previous.session, fix, context);
    return { session: next.session, prompts: [...previous.prompts, ...next.prompts] };
  }, createResultWithoutPrompts(session));
}
