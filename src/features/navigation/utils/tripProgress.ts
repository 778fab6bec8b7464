import type { Step } from "@/src/services/types/router.types";

import { NAVIGATION_STRINGS } from "../constants/strings";
import { getUpcomingStepIndex } from "../guidance/measuredRoute";
import { getPrepareDistanceM } from "../guidance/prompts";
import type { MeasuredRoute, NavSession } from "../types/guidance.types";

interface UpcomingSteps {
  step: Step;
  distanceToStepM: number;
  /** The step after `step`, when it follows closely. */
  followingStep: Step | null;
}

export function getUpcomingSteps(session: NavSession, measuredRoute: MeasuredRoute): UpcomingSteps {
  const { route, stepOffsetsM } = measuredRoute;
  const { progressM, speedMps } = session;
  const stepIndex = getUpcomingStepIndex(measuredRoute, progressM);
  const step = route.steps[stepIndex];
  const distanceToStepM = Math.max(0, stepOffsetsM[stepIndex] - progressM);
  // The route's speed on the step, unlike the measured speed, is constant from fix to fix.
  const stepSpeedMps = step.durationS > 0 ? step.distanceM / step.durationS : speedMps;
  const isFollowedClosely = step.distanceM <= getPrepareDistanceM(route.request.mode, stepSpeedMps);

  return {
    step,
    distanceToStepM,
    followingStep: isFollowedClosely ? (route.steps.at(stepIndex + 1) ?? null) : null,
  };
}

/** Returns "" when the street has no name, or the user is not on the route. */
export function getCurrentStreetName(session: NavSession, { route, line }: MeasuredRoute): string {
  if (session.state !== "navigating" || !session.hasJoinedRoute) return "";
  const street = route.streetNames.findLast(
    ({ pointIndex }) => line.vertexOffsetsM[pointIndex] <= session.progressM,
  );
  return street?.name ?? "";
}

/** Returns the words beside a step's arrow: where it leads, or its instruction without a name. */
export function getStepLabel(step: Step, destinationName: string): string {
  if (step.maneuver === "arrive") return destinationName;
  const name = step.signpost || step.streetName;
  if (!name) return step.instruction;
  return step.roundaboutExit
    ? NAVIGATION_STRINGS.formatRoundaboutExit(step.roundaboutExit, name)
    : name;
}

export function getTripTotals(session: NavSession): { distanceM: number; durationS: number } {
  const { previousRoutesDistanceM, progressM, firstFixTs, ts } = session;
  return {
    distanceM: previousRoutesDistanceM + progressM,
    durationS: (ts - (firstFixTs ?? ts)) / 1000,
  };
}
