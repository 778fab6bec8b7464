import { wrapDegrees } from "@/src/utils/geo/spherical";

import { getTurnManeuver, isSameRoad } from "./classifyJunction";
import { getDrivingSide } from "./findActions";
import type { Action, Leg } from "./guidance.types";

/** Two turns this close together are one movement. */
const MAX_MERGE_DISTANCE_M = 12;
/** The widest central reservation that a single U-turn crosses. */
const MAX_U_TURN_WIDTH_M = 35;
const MIN_U_TURN_ANGLE = 150;

function isTurn({ maneuver }: Action): boolean {
  return /left|right|straight/i.test(maneuver) && !maneuver.startsWith("ramp");
}

/** Returns the actions that replace two consecutive ones; both of them when they stay separate. */
function mergePair(first: Action, second: Action, legs: Leg[]): Action[] {
  const { junction } = first;
  if (!isTurn(first) || !isTurn(second) || junction.entry.roadType.roadClass === "ferry") {
    return [first, second];
  }
  const gapM = legs
    .slice(junction.legIndex, second.junction.legIndex)
    .reduce((sum, { distanceM }) => sum + distanceM, 0);
  const angle = first.angle + second.angle;
  const merged = { ...second, junction, angle };

  const isReversal = Math.abs(angle) >= MIN_U_TURN_ANGLE;
  if (isReversal && gapM <= MAX_U_TURN_WIDTH_M && isSameRoad(junction.entry, second.exit)) {
    return [{ ...merged, maneuver: "uTurn", drivingSide: getDrivingSide(junction) }];
  }
  if (isReversal || gapM > MAX_MERGE_DISTANCE_M) return [first, second];
  if (first.maneuver === second.maneuver && first.maneuver.startsWith("fork")) return [merged];

  // A sidestep at a staggered crossing needs no step when the street stays the same.
  const maneuver = getTurnManeuver(wrapDegrees(angle));
  if (maneuver !== "straight") return [{ ...merged, maneuver }];
  return isSameRoad(junction.entry, second.exit) ? [] : [first, second];
}

/** Combines turns that a traveler experiences as one. */
export function mergeActions(actions: Action[], legs: Leg[]): Action[] {
  const mergedActions: Action[] = [];
  for (const action of actions) {
    const previous = mergedActions.pop();
    mergedActions.push(...(previous ? mergePair(previous, action, legs) : [action]));
  }
  return mergedActions;
}
