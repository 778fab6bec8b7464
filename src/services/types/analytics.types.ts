import type { Entitlement } from "./purchases.types";
import type { TravelMode } from "./router.types";
import type { Settings } from "./settings.types";

/** Every field is a union of literals, so no event can hold a coordinate, a name or free text. */
export type AnalyticsEvent =
  | { name: "navigationStarted" | "navigationArrived"; mode: TravelMode }
  | { name: "settingChanged"; setting: keyof Settings }
  | { name: "planChanged"; plan: Entitlement["plan"] };

/** An error's message is left out, because it may name a place or a position. */
export interface CrashReport {
  /** The error's class, e.g. "TypeError". */
  kind: string;
  stackFrames: string[];
}

export interface Analytics {
  trackEvent: (event: AnalyticsEvent) => void;
  reportCrash: (report: CrashReport) => void;
}
