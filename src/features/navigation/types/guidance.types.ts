import type { Fix } from "@/src/services/types/location.types";
import type { Route } from "@/src/services/types/router.types";
import type { Units } from "@/src/services/types/settings.types";
import type { LatLon } from "@/src/types/geo.types";
import type { MeasuredLine } from "@/src/utils/geo/measuredLine";

/** "offRoute" means that a reroute has failed and waits for its retry. */
export type NavState =
  "idle" | "previewing" | "navigating" | "offRoute" | "rerouting" | "arrived" | "ended";

/** A route with the measurements that guidance reads on every fix. */
export interface MeasuredRoute {
  route: Route;
  line: MeasuredLine;
  /** Offset of each step's maneuver along `line`. */
  stepOffsetsM: readonly number[];
  /** Travel time from each step's maneuver to the destination. */
  remainingDurationsS: readonly number[];
}

/** A Kalman filter state along the route, with the covariance of its offset and speed. */
export interface Hypothesis {
  offsetM: number;
  speedMps: number;
  offsetVariance: number;
  covariance: number;
  speedVariance: number;
  /** How far it has recently moved backwards, net of its forward movement. */
  regressionM: number;
  /** Chi-squared cost relative to the best hypothesis. */
  cost: number;
  /** False when this hypothesis treats the latest fix as an outlier. */
  explainsFix: boolean;
}

export interface RouteMatch {
  /** Timestamp of the latest fix near the route. */
  ts: number;
  /** Non-empty, best first. */
  hypotheses: readonly Hypothesis[];
}

export type PromptStage = "continue" | "prepare" | "now";

export interface PromptMark {
  stepIndex: number;
  stage: PromptStage;
}

/** Consecutive fixes that agree with each other but not with the last accepted fix. */
export interface OutlierRun {
  lastFix: Fix;
  fixCount: number;
}

export interface Course {
  /** Where `headingDegrees` was last derived. */
  anchor: LatLon;
  headingDegrees?: number;
}

/** All timestamps except `startedAt` are on the clock of the fixes. */
export interface NavSession {
  id: string;
  routeId: string;
  state: NavState;
  startedAt: number;
  /** The latest accepted fix. */
  lastFix: Fix | null;
  firstFixTs: number | null;
  /** Timestamp of the latest fix or tick. */
  ts: number;
  signal: "waiting" | "good" | "weak";
  speedMps: number;
  course: Course | null;
  outlierRun: OutlierRun | null;
  /** Distance covered on the routes that reroutes have replaced. */
  previousRoutesDistanceM: number;

  match: RouteMatch | null;
  /** Offset along the route. */
  progressM: number;
  /** False while the user is still between an off-road origin and the route's first point. */
  hasJoinedRoute: boolean;
  offRouteFixCount: number;
  /** Set from the first failed reroute until the user is on a route again. */
  retryAtTs: number | null;
  lastPrompt: PromptMark | null;
}

export interface Prompt {
  text: string;
  /** True when it makes every earlier prompt stale. */
  interrupts: boolean;
}

export interface GuidanceContext {
  measuredRoute: MeasuredRoute;
  units: Units;
}

export interface GuidanceResult {
  session: NavSession;
  prompts: Prompt[];
}
