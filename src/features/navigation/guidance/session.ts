/** The transitions of a `NavSession` that the user and the router cause. */
import type { Route, RouteRequest } from "@/src/services/types/router.types";
import { toLatLon, getDistanceM } from "@/src/utils/geo/spherical";

import { addOpeningPrompt } from "./prompts";
import { JOIN_DISTANCE_M, REROUTE_RETRY_INTERVAL_MS } from "../constants/guidance";
import { VOICE_STRINGS } from "../constants/strings";
import type { GuidanceContext, GuidanceResult, NavSession } from "../types/guidance.types";

function getInitialRouteFields({ id, request, geometry }: Route) {
  return {
    routeId: id,
    match: null,
    progressM: 0,
    hasJoinedRoute: getDistanceM(request.origin, toLatLon(geometry[0])) <= JOIN_DISTANCE_M,
    offRouteFixCount: 0,
    retryAtTs: null,
    lastPrompt: null,
  };
}

export function isGuiding(session: NavSession | null): boolean {
  return session !== null && ["navigating", "offRoute", "rerouting"].includes(session.state);
}

export function createSession(route: Route, startedAt: number): NavSession {
  return {
    id: `${startedAt}-${route.id}`,
    state: "previewing",
    startedAt,
    lastFix: null,
    firstFixTs: null,
    ts: startedAt,
    signal: "waiting",
    speedMps: 0,
    course: null,
    outlierRun: null,
    previousRoutesDistanceM: 0,
    ...getInitialRouteFields(route),
  };
}

export function startSession(session: NavSession, context: GuidanceContext): GuidanceResult {
  return addOpeningPrompt({ ...session, state: "navigating" }, context);
}

/**
 * Returns to the last observed progress and waits for a fix. It applies when fixes have stopped for
 * an unknown time: after process termination, or when permission is withdrawn.
 */
export function discardMotion(session: NavSession): NavSession {
  if (!isGuiding(session)) return session;
  const observedOffsetM = session.match?.hypotheses[0].offsetM ?? session.progressM;
  return {
    ...session,
    state: "navigating",
    progressM: Math.max(0, Math.min(session.progressM, observedOffsetM)),
    lastPrompt: session.match ? null : session.lastPrompt,
    signal: "waiting",
    speedMps: 0,
    course: null,
    outlierRun: null,
    match: null,
    offRouteFixCount: 0,
    retryAtTs: null,
  };
}

export function endSession(session: NavSession): NavSession {
  return { ...session, state: "ended" };
}

export function getRerouteRequest({ lastFix, course }: NavSession, route: Route): RouteRequest {
  const { origin, destination, mode } = route.request;
  const { lat, lon } = lastFix ?? origin;
  return { origin: { lat, lon, headingDegrees: course?.headingDegrees }, destination, mode };
}

/** `context` holds the new route. */
export function applyReroute(session: NavSession, context: GuidanceContext): GuidanceResult {
  return addOpeningPrompt(
    {
      ...session,
      ...getInitialRouteFields(context.measuredRoute.route),
      state: "navigating",
      previousRoutesDistanceM: session.previousRoutesDistanceM + session.progressM,
    },
    context,
  );
}

export function applyRerouteFailure(session: NavSession): GuidanceResult {
  const isFirstFailure = session.retryAtTs === null;
  return {
    session: { ...session, state: "offRoute", retryAtTs: session.ts + REROUTE_RETRY_INTERVAL_MS },
    prompts: isFirstFailure ? [{ text: VOICE_STRINGS.noConnection, interrupts: false }] : [],
  };
}

/** Starts the next reroute attempt, whether or not it is due. */
export function retryReroute(session: NavSession): NavSession {
  return session.state === "offRoute" ? { ...session, state: "rerouting" } : session;
}
