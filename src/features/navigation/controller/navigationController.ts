import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { LocationPipeline } from "@/src/services/location/locationPipeline.types";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Fix } from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";
import { createStore, type Unsubscribe } from "@/src/utils/store";

import { TICK_INTERVAL_MS } from "../constants/guidance";
import { applyFix, applyTick } from "../guidance/guidance";
import { measureRoute } from "../guidance/measuredRoute";
import {
  applyReroute,
  applyRerouteFailure,
  createSession,
  endSession,
  getRerouteRequest,
  isGuiding,
  retryReroute,
  startSession,
} from "../guidance/session";
import type { GuidanceContext, GuidanceResult, NavSession, Prompt } from "../types/guidance.types";
import type { NavigationController, Trip } from "../types/navigation.types";

type Dependencies = Pick<Services, "clock" | "deviceStatus" | "router" | "settings" | "speech">;
type Transition = (session: NavSession, context: GuidanceContext) => GuidanceResult;

export function createNavigationController(
  { clock, deviceStatus, router, settings, speech }: Dependencies,
  pipeline: LocationPipeline,
): NavigationController {
  const trip = createStore<Trip | null>(null);
  const session = createStore<NavSession | null>(null);
  const lastPrompt = createStore<Prompt | null>(null);
  let stopTracking: Unsubscribe | undefined;
  let pendingReroute: AbortController | undefined;
  /** The clock of the fixes minus the device's clock. */
  let fixClockOffsetMs = 0;

  function speakPrompts(prompts: readonly Prompt[]): void {
    if (!settings.getState().voice) return;
    // A batch can yield several prompts, and those before an interrupting one are stale.
    const interruptionIndex = prompts.findLastIndex((prompt) => prompt.interrupts);
    if (interruptionIndex >= 0) speech.stop();
    for (const prompt of prompts.slice(Math.max(0, interruptionIndex))) speech.speak(prompt.text);
  }

  function handleFixes(fixes: readonly Fix[]): void {
    fixClockOffsetMs = fixes[fixes.length - 1].ts - clock.getTime();
    applyTransition((currentSession, context) => {
      const result: GuidanceResult = { session: currentSession, prompts: [] };
      for (const fix of fixes) {
        const { session: nextSession, prompts } = applyFix(result.session, fix, context);
        result.session = nextSession;
        result.prompts.push(...prompts);
      }
      return result;
    });
  }

  function startTracking(): Unsubscribe {
    const removeConsumer = pipeline.addConsumer({
      accuracy: "navigation",
      continuesInBackground: true,
      handleFixes,
    });
    const tickTimer = setInterval(() => {
      const ts = clock.getTime() + fixClockOffsetMs;
      applyTransition((currentSession, context) => applyTick(currentSession, ts, context));
    }, TICK_INTERVAL_MS);

    return () => {
      removeConsumer();
      clearInterval(tickTimer);
    };
  }

  async function requestReroute(fromSession: NavSession, fromTrip: Trip): Promise<void> {
    pendingReroute = new AbortController();
    const { signal } = pendingReroute;
    const request = getRerouteRequest(fromSession, fromTrip.route);
    const routes = await router.findRoutes(request, { signal, maxRouteCount: 1 }).catch(() => null);
    if (signal.aborted) return;

    if (routes) trip.setState({ ...fromTrip, ...measureRoute(routes[0]) });
    applyTransition(routes ? applyReroute : applyRerouteFailure);
  }

  function cancelReroute(): void {
    pendingReroute?.abort();
    pendingReroute = undefined;
  }

  /** Stores the next session, and starts or stops the effects that its state calls for. */
  function applyTransition(transition: Transition): void {
    const currentTrip = trip.getState();
    const currentSession = session.getState();
    if (!currentTrip || !currentSession) return;
    const context = { measuredRoute: currentTrip, units: settings.getState().units };
    const { session: nextSession, prompts } = transition(currentSession, context);

    if (nextSession.state !== "rerouting") cancelReroute();
    else if (!pendingReroute) void requestReroute(nextSession, currentTrip);

    if (isGuiding(nextSession)) {
      stopTracking ??= startTracking();
    } else {
      stopTracking?.();
      stopTracking = undefined;
    }
    speakPrompts(prompts);
    session.setState(nextSession);
    lastPrompt.setState(prompts.at(-1) ?? lastPrompt.getState());
  }

  function endNavigation(): void {
    applyTransition((currentSession) => ({ session: endSession(currentSession), prompts: [] }));
    speech.stop();
    session.setState(null);
    trip.setState(null);
  }

  settings.subscribe(() => {
    if (!settings.getState().voice) speech.stop();
  });
  deviceStatus.isOnline.subscribe(() => {
    if (!deviceStatus.isOnline.getState()) return;
    applyTransition((currentSession) => ({ session: retryReroute(currentSession), prompts: [] }));
  });

  return {
    trip,
    session,
    lastPrompt,
    endNavigation,
    startNavigation(route, destination) {
      // A double tap on Start must not restart the prompt.
      if (isGuiding(session.getState()) && trip.getState()?.route === route) return;
      endNavigation();
      trip.setState({ ...measureRoute(route), destination, originName: route.steps[0].streetName });
      session.setState(createSession(route, clock.getTime()));
      applyTransition(startSession);
    },
  };
}

export const getNavigationController = memoizePerServices((services) =>
  createNavigationController(services, getLocationPipeline(services)),
);
