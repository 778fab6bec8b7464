import type { Route, Step } from "@/src/services/types/router.types";
import { measureLine } from "@/src/utils/geo/measuredLine";

import type { MeasuredRoute } from "../types/guidance.types";

// A maneuver stays current for this distance past its position, until it has been carried out.
const TURN_LENGTH_M = 10;
const ROUNDABOUT_LENGTH_M = 40;

export function measureRoute(route: Route): MeasuredRoute {
  const line = measureLine(route.geometry);
  let remainingDurationS = route.steps.reduce((sum, step) => sum + step.durationS, 0);
  return {
    route,
    line,
    stepOffsetsM: route.steps.map((step) => line.vertexOffsetsM[step.pointIndex]),
    remainingDurationsS: route.steps.map((step) => {
      const durationS = remainingDurationS;
      remainingDurationS -= step.durationS;
      return durationS;
    }),
  };
}

function getManeuverLengthM({ maneuver, distanceM }: Step): number {
  return Math.min(maneuver === "roundabout" ? ROUNDABOUT_LENGTH_M : TURN_LENGTH_M, distanceM / 2);
}

/** Returns the index of the first step after "depart" that is not complete at `progressM`. */
export function getUpcomingStepIndex(
  { route: { steps }, stepOffsetsM }: MeasuredRoute,
  progressM: number,
): number {
  let low = 1;
  let high = steps.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stepOffsetsM[middle] + getManeuverLengthM(steps[middle]) > progressM) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function getRemainingDurationS(measuredRoute: MeasuredRoute, progressM: number): number {
  const { route, stepOffsetsM, remainingDurationsS } = measuredRoute;
  const stepIndex = getUpcomingStepIndex(measuredRoute, progressM);
  const legLengthM = stepOffsetsM[stepIndex] - stepOffsetsM[stepIndex - 1];
  const distanceM = Math.max(0, stepOffsetsM[stepIndex] - progressM);
  const legFraction = legLengthM === 0 ? 0 : distanceM / legLengthM;
  return remainingDurationsS[stepIndex] + legFraction * route.steps[stepIndex - 1].durationS;
}
