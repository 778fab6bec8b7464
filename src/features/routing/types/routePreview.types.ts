import type { RouteErrorCode } from "@/src/services/routeError";
import type { Place } from "@/src/services/types/place.types";
import type { Route } from "@/src/services/types/router.types";

export type PreviewErrorCode = RouteErrorCode | "unexpected";

export type PreviewState =
  | { status: "waitingForFix" }
  | { status: "choosingOrigin" }
  | { status: "loading" }
  | { status: "failed"; errorCode: PreviewErrorCode }
  | { status: "ready"; routes: readonly Route[] };

/** What the route file supplies from the navigation feature, which this one may not import. */
export interface NavigationProps {
  /** The sentence that explains a disabled Start button, or null when Start is available. */
  startUnavailableReason: string | null;
  onStart: (route: Route, destination: Place) => void;
}
