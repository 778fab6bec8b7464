import {
  MAX_EXTRAPOLATION_MS,
  TICK_INTERVAL_MS,
} from "@/src/features/navigation/constants/guidance";
import { applyFix, applyTick } from "@/src/features/navigation/guidance/guidance";
import { measureRoute } from "@/src/features/navigation/guidance/measuredRoute";
import {
  applyReroute,
  applyRerouteFailure,
  createSession,
  getRerouteRequest,
  startSession,
} from "@/src/features/navigation/guidance/session";
import type {
  GuidanceContext,
  GuidanceResult,
  NavSession,
} from "@/src/features/navigation/types/guidance.types";
import { cleanFixes } from "@/src/services/location/cleanFixes";
import type { Fix } from "@/src/services/types/location.types";
import type { Route, Router } from "@/src/services/types/router.types";
import type { Units } from "@/src/services/types/settings.types";

export interface TripReplay {
  /** The session after each fix, before any reroute that the fix starts has resolved. */
  sessions: NavSession[];
  /** A prompt that is due between two fixes has the index of the earlier one. */
  prompts: { fixIndex: number; text: string }[];
}

interface ReplayInput {
  route: Route;
  fixes: readonly Fix[];
  router: Router;
  units?: Units;
}

/** Runs guidance over `fixes` in simulated time. Each reroute resolves before the next fix. */
export async function replayTrip({
  route,
  fixes,
  router,
  units = "metric",
}: ReplayInput): Promise<TripReplay> {
  const replay: TripReplay = { sessions: [], prompts: [] };
  let context: GuidanceContext = { measuredRoute: measureRoute(route), units };
  let session = createSession(route, fixes[0]?.ts ?? 0);
  let lastTs = -Infinity;

  function recordResult(result: GuidanceResult): void {
    session = result.session;
    const fixIndex = Math.max(0, replay.sessions.length - 1);
    replay.prompts.push(...result.prompts.map(({ text }) => ({ fixIndex, text })));
  }

  function tickUntil(ts: number): void {
    const endTs = Math.min(ts, lastTs + MAX_EXTRAPOLATION_MS);
    for (let tickTs = lastTs + TICK_INTERVAL_MS; tickTs < endTs; tickTs += TICK_INTERVAL_MS) {
      recordResult(applyTick(session, tickTs, context));
    }
  }

  async function resolveReroute(): Promise<void> {
    const request = getRerouteRequest(session, route);
    const routes = await router.findRoutes(request, { maxRouteCount: 1 }).catch(() => null);
    if (!routes) return recordResult(applyRerouteFailure(session));
    context = { measuredRoute: measureRoute(routes[0]), units };
    recordResult(applyReroute(session, context));
  }

  recordResult(startSession(session, context));
  for (const rawFix of fixes) {
    const [fix] = cleanFixes([rawFix], lastTs);
    if (!fix) {
      replay.sessions.push(session);
      continue;
    }
    tickUntil(fix.ts);
    lastTs = fix.ts;
    const result = applyFix(session, fix, context);
    replay.sessions.push(result.session);
    recordResult(result);
    if (session.state === "rerouting") await resolveReroute();
  }
  return replay;
}
