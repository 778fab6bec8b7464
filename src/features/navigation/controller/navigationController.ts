import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { LocationPipeline } from "@/src/services/location/locationPipeline.types";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Fix } from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import { createStore } from "@/src/utils/store";

import { createPromptSpeaker } from "./createPromptSpeaker";
import { startTracking } from "./startTracking";
import { applyFixes, applyTick } from "../guidance/guidance";
import { measureRoute } from "../guidance/measuredRoute";
import {
  applyReroute,
  applyRerouteFailure,
  createSession,
  discardMotion,
  endSession,
  getRerouteRequest,
  isGuiding,
  retryReroute,
  startSession,
} from "../guidance/session";
import { createTripStorage } from "../storage/createTripStorage";
import type { GuidanceContext, GuidanceResult, NavSession, Prompt } from "../types/guidance.types";
import type {
  NavigationController,
  NavigationEvent,
  NavigationEventListener,
  Trip,
} from "../types/navigation.types";
import { getStartUnavailableReason } from "../utils/getStartUnavailableReason";

type Dependencies = Pick<
  Services,
  "clock" | "database" | "deviceStatus" | "router" | "settings" | "speech"
>;
type Transition = (session: NavSession, context: GuidanceContext) => GuidanceResult;

export function createNavigationController(
  dependencies: Dependencies,
  pipeline: LocationPipeline,
): NavigationController {
  const { clock, deviceStatus, router, settings, speech } = dependencies;
  const storage = createTripStorage(dependencies);
  const speakPrompts = createPromptSpeaker(dependencies);
  const trip = createStore<Trip | null>(null);
  const session = createStore<NavSession | null>(null);
  const isGuidanceActive = createStore(false);
  const lastPrompt = createStore<Prompt | null>(null);
  const eventListeners = new Set<NavigationEventListener>();
  let stopTracking: Unsubscribe | undefined;
  let reroute: { abortController: AbortController; completion: Promise<void> } | undefined;
  let canResume = true;

  /** A listener reports its own failures, which must not affect guidance. */
  function emitEvent(event: NavigationEvent): Promise<unknown> {
    return Promise.allSettled([...eventListeners].map(async (listener) => listener(event)));
  }

  async function findNewRoute(fromSession: NavSession, fromTrip: Trip, signal: AbortSignal) {
    const request = getRerouteRequest(fromSession, fromTrip.route);
    const routes = await router.findRoutes(request, { signal, maxRouteCount: 1 }).catch(() => null);
    if (signal.aborted) return;

    if (routes) trip.setState({ ...fromTrip, ...measureRoute(routes[0]) });
    await applyTransition(routes ? applyReroute : applyRerouteFailure);
  }

  function updateReroute(currentSession: NavSession, currentTrip: Trip): void {
    if (currentSession.state !== "rerouting") {
      reroute?.abortController.abort();
      reroute = undefined;
    } else if (!reroute) {
      const abortController = new AbortController();
      const completion = findNewRoute(currentSession, currentTrip, abortController.signal);
      reroute = { abortController, completion };
    }
  }

  async function handleFixes(fixes: readonly Fix[]): Promise<void> {
    await applyTransition((current, context) => applyFixes(current, fixes, context));
    // In Android's background, JS timers and so the router run only while this task is pending.
    if (!deviceStatus.isForeground.getState()) await reroute?.completion;
  }

  function handleTick(ts: number): void {
    void applyTransition((current, context) => applyTick(current, ts, context));
  }

  function updateTracking(isNeeded: boolean): void {
    if (isNeeded) {
      stopTracking ??= startTracking(pipeline, clock, { handleFixes, handleTick });
    } else {
      stopTracking?.();
      stopTracking = undefined;
    }
  }

  /**
   * Publishes the next session synchronously, and starts or stops the effects that its state calls
   * for. Resolves when the writes that it causes are done.
   */
  async function applyTransition(transition: Transition): Promise<void> {
    const currentTrip = trip.getState();
    const previousSession = session.getState();
    if (!currentTrip || !previousSession) return;
    const context = { measuredRoute: currentTrip, units: settings.getState().units };
    const { session: nextSession, prompts } = transition(previousSession, context);
    const isActive = isGuiding(nextSession);

    updateReroute(nextSession, currentTrip);
    updateTracking(isActive);
    speakPrompts(prompts);
    session.setState(nextSession);
    isGuidanceActive.setState(isActive);
    lastPrompt.setState(prompts.at(-1) ?? lastPrompt.getState());

    if (isActive) return storage.saveTrip(currentTrip, nextSession);
    if (!isGuiding(previousSession)) return;
    // A row that remains after a failed delete expires by its age.
    await Promise.allSettled([
      storage.deleteTrip(),
      nextSession.state === "arrived" &&
        emitEvent({ type: "arrived", session: nextSession, route: currentTrip.route }),
    ]);
  }

  function updateSession(update: (current: NavSession) => NavSession): void {
    void applyTransition((current) => ({ session: update(current), prompts: [] }));
  }

  function endNavigation(): void {
    canResume = false;
    updateSession(endSession);
    speech.stopSpeaking();
    session.setState(null);
    trip.setState(null);
    lastPrompt.setState(null);
  }

  async function resumeStoredTrip(): Promise<void> {
    const stored = await storage.loadTrip();
    if (!stored || !canResume) return;
    trip.setState(stored.trip);
    session.setState(stored.session);
    updateSession(discardMotion);
  }

  deviceStatus.isOnline.subscribe(() => {
    if (deviceStatus.isOnline.getState()) updateSession(retryReroute);
  });
  pipeline.permissions.subscribe(() => {
    if (getStartUnavailableReason(pipeline.permissions.getState())) updateSession(discardMotion);
  });
  pipeline.deferFixesUntil(resumeStoredTrip());

  return {
    trip,
    session,
    isGuidanceActive,
    lastPrompt,
    endNavigation,
    startNavigation(route, destination) {
      // A double tap on Start must not restart the prompt.
      if (isGuidanceActive.getState() && trip.getState()?.route === route) return;
      endNavigation();
      const newSession = createSession(route, clock.getTime());
      trip.setState({ ...measureRoute(route), destination, originName: route.steps[0].streetName });
      session.setState(newSession);
      void applyTransition(startSession);
      void emitEvent({ type: "started", session: newSession, route });
    },
    addEventListener(listener) {
      eventListeners.add(listener);
      return () => void eventListeners.delete(listener);
    },
    eraseStoredTrip() {
      endNavigation();
      return storage.deleteTrip();
    },
  };
}

export const getNavigationController = memoizePerServices((services) =>
  createNavigationController(services, getLocationPipeline(services)),
);
