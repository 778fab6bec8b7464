import type { Place } from "@/src/services/types/place.types";
import type { Route } from "@/src/services/types/router.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import type { ReadableStore } from "@/src/utils/store";

import type { MeasuredRoute, NavSession, Prompt } from "./guidance.types";

/** The part of a navigation that changes only on a reroute. */
export interface Trip extends MeasuredRoute {
  destination: Place;
  /** The street where the first route started; empty when it has no name. */
  originName: string;
}

/** Each type occurs at most once per `session.id`. A reroute or a resume is not a start. */
export interface NavigationEvent {
  type: "started" | "arrived";
  session: NavSession;
  route: Route;
}

/** The background task stays alive until the promise for an arrival settles. */
export type NavigationEventListener = (event: NavigationEvent) => void | Promise<void>;

export interface NavigationController {
  /** Null while idle. It is set before the `session` that refers to it. */
  trip: ReadableStore<Trip | null>;
  /** Null while idle. Changes on every fix and tick. */
  session: ReadableStore<NavSession | null>;
  /** True from Start until arrival or End. */
  isGuidanceActive: ReadableStore<boolean>;
  /** The latest prompt, whether or not it was spoken. */
  lastPrompt: ReadableStore<Prompt | null>;
  /** Replaces any current navigation. */
  startNavigation: (route: Route, destination: Place) => void;
  /** Ends guidance, or dismisses the arrival. */
  endNavigation: () => void;
  addEventListener: (listener: NavigationEventListener) => Unsubscribe;
  /** Ends any navigation, and rejects when the stored route and session cannot be deleted. */
  eraseStoredTrip: () => Promise<void>;
}
