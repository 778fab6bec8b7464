import type { Side, Step } from "@/src/services/types/router.types";
import { getBearingDegrees, getDistanceM, toLatLon, wrapDegrees } from "@/src/utils/geo/spherical";

import type { QueryTask } from "../QueryTask";
import { findActions } from "./findActions";
import type { Action, Leg, TracedRoute } from "./guidance.types";
import { formatAction, formatArrival, formatDeparture } from "./instructions";
import { mergeActions } from "./mergeActions";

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

function measureStep(stepLegs: Leg[]) {
  return {
    distanceM: stepLegs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: stepLegs.reduce((sum, leg) => sum + leg.durationS, 0),
    pointIndex: stepLegs[0].pointIndex,
  };
}

function createActionStep(action: Action, stepLegs: Leg[]): Step {
  const { junction, exit, angle, isStreetAhead, ...stepFields } = action;
  // A connector takes the name of the next street, which may start only at the next step.
  const reachesStreet = stepLegs.some(({ name }) => name === action.streetName);
  const startsLater = action.streetName !== "" && !reachesStreet;
  return {
    instruction: formatAction({ ...action, isStreetAhead: isStreetAhead || startsLater }),
    ...stepFields,
    ...measureStep(stepLegs),
  };
}

export async function createSteps(route: TracedRoute, task: QueryTask): Promise<Step[]> {
  const { geometry, legs } = route;
  const actions = mergeActions(await findActions(route, task), legs);
  const arrivalSide = getArrivalSide(route);

  const getStepLegs = (legIndex: number, nextAction: Action | undefined) =>
    legs.slice(legIndex, nextAction?.junction.legIndex);

  const bearingDegrees = getBearingDegrees(toLatLon(geometry[0]), toLatLon(geometry[1]));
  return [
    {
      instruction: formatDeparture(bearingDegrees, legs[0].name),
      maneuver: "depart",
      streetName: legs[0].name,
      ...measureStep(getStepLegs(0, actions[0])),
    },
    ...actions.map((action, index) =>
      createActionStep(action, getStepLegs(action.junction.legIndex, actions[index + 1])),
    ),
    {
      instruction: formatArrival(arrivalSide),
      maneuver: "arrive",
      streetName: legs[legs.length - 1].name,
      ...(arrivalSide && { arrivalSide }),
      distanceM: 0,
      durationS: 0,
      pointIndex: geometry.length - 1,
    },
  ];
}
