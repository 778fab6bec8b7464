import type { Place } from "@/src/services/types/place.types";
import type { Route } from "@/src/services/types/router.types";
import type { ReadableStore } from "@/src/utils/store";

import type { MeasuredRoute, NavSession, Prompt } from "./guidance.types";

/** The part of a navigation that changes only on a reroute. */
export interface Trip extends MeasuredRoute {
  destination: Place;
  /** The street where the first route started; empty when it has no name. */
  originName: string;
}

export interface NavigationController {
  /** Null while idle. It is set before the `session` that refers to it. */
  trip: ReadableStore<Trip | null>;
  /** Null while idle. Changes on every fix and tick. */
  session: ReadableStore<NavSession | null>;
  /** The latest prompt, whether or not it was spoken. */
  lastPrompt: ReadableStore<Prompt | null>;
  /** Replaces any current navigation. */
  startNavigation: (route: Route, destination: Place) => void;
  /** Ends guidance, or dismisses the arrival. */
  endNavigation: () => void;
}
