import type { Side, Step } from "@/src/services/types/router.types";
import { getBearingDegrees, getDistanceM, toLatLon, wrapDegrees } from "@/src/utils/geo/spherical";

import type { QueryTask } from "../QueryTask";
import { findActions } from "./findActions";
import { formatInstruction } from "./formatInstruction";
import type { Action, TracedRoute } from "./guidance.types";

/** A destination nearer than this to the route's end lies on the route. */
const MIN_SIDE_DISTANCE_M = 3;
/** A destination within this angle of the last segment lies ahead or behind, on neither side. */
const MIN_SIDE_ANGLE = 25;

function getArrivalSide({ geometry, request }: TracedRoute): Side | undefined {
  const [previous, end] = geometry.slice(-2).map(toLatLon);
  if (getDistanceM(end, request.destination) < MIN_SIDE_DISTANCE_M) return undefined;
  const bearing = getBearingDegrees(end, request.destination);
  const angle = wrapDegrees(bearing - getBearingDegrees(previous, end));
  if (Math.abs(angle) < MIN_SIDE_ANGLE || Math.abs(angle) > 180 - MIN_SIDE_ANGLE) return undefined;
  return angle < 0 ? "left" : "right";
}

export async function createSteps(route: TracedRoute, task: QueryTask): Promise<Step[]> {
  const { geometry, legs } = route;
  const lastLeg = legs[legs.length - 1];
  const arrivalSide = getArrivalSide(route);
  const actions: Action[] = [
    {
      maneuver: "depart",
      legIndex: 0,
      angle: getBearingDegrees(toLatLon(geometry[0]), toLatLon(geometry[1])),
      previousLeg: null,
      streetName: legs[0].name,
    },
    ...(await findActions(route, task)),
    {
      maneuver: "arrive",
      legIndex: legs.length,
      angle: 0,
      previousLeg: lastLeg,
      streetName: lastLeg.name,
      ...(arrivalSide && { arrivalSide }),
    },
  ];

  return actions.map((action, index) => {
    const { legIndex, angle, previousLeg, ...stepFields } = action;
    const stepLegs = legs.slice(legIndex, actions[index + 1]?.legIndex);
    return {
      instruction: formatInstruction(action),
      ...stepFields,
      distanceM: stepLegs.reduce((sum, leg) => sum + leg.distanceM, 0),
      durationS: stepLegs.reduce((sum, leg) => sum + leg.durationS, 0),
      pointIndex: legs[legIndex]?.pointIndex ?? geometry.length - 1,
    };
  });
}
