import type { Maneuver, TravelMode } from "@/src/services/types/router.types";

import type { Branch, Junction, Leg } from "./guidance.types";
import type { RoadClass, RoadType } from "../format/roadType";

const STRAIGHT_ANGLE = 20;
const SLIGHT_ANGLE = 45;
const SHARP_ANGLE = 135;
/** Two roads ahead that are less than this far apart form a fork. */
const FORK_SPREAD = 50;

/** How prominent a road looks from a junction; lower is more prominent. */
const PROMINENCE_RANKS: Record<RoadClass, number> = {
  motorway: 0,
  trunk: 0,
  primary: 1,
  secondary: 1,
  tertiary: 1,
  unclassified: 2,
  residential: 2,
  livingStreet: 2,
  service: 3,
  track: 3,
  cycleway: 3,
  path: 3,
  footway: 3,
  steps: 4,
  ferry: 4,
};

export function isHighway({ roadClass }: RoadType): boolean {
  return roadClass === "motorway" || roadClass === "trunk";
}

export function isSameRoad(first: Leg, second: Leg): boolean {
  return (
    (first.name !== "" && first.name === second.name) ||
    (first.ref !== "" && first.ref === second.ref)
  );
}

export function getTurnManeuver(angle: number): Maneuver {
  const size = Math.abs(angle);
  if (size <= STRAIGHT_ANGLE) return "straight";
  if (size <= SLIGHT_ANGLE) return angle < 0 ? "slightLeft" : "slightRight";
  if (size <= SHARP_ANGLE) return angle < 0 ? "left" : "right";
  return angle < 0 ? "sharpLeft" : "sharpRight";
}

/** Returns the branches that a traveler could mistake for the way on. */
function getRivals({ entry, exit, branches }: Junction): Branch[] {
  const routeRank = Math.max(
    PROMINENCE_RANKS[entry.roadType.roadClass],
    PROMINENCE_RANKS[exit.roadType.roadClass],
  );
  const isOnMainLine = !entry.roadType.isLink && !exit.roadType.isLink;
  return branches.filter(({ roadType, isPrivate }) => {
    if (isPrivate || (roadType.isLink && isOnMainLine)) return false;
    return PROMINENCE_RANKS[roadType.roadClass] <= routeRank;
  });
}

function getStraightest(branches: Branch[]): Branch | undefined {
  return branches.reduce<Branch | undefined>((best, branch) => {
    return best && Math.abs(best.angle) <= Math.abs(branch.angle) ? best : branch;
  }, undefined);
}

function classifyRamp({ entry, exit, angle, branches }: Junction): Maneuver | null {
  const isLeavingHighway = isHighway(entry.roadType);
  const isRamp = isLeavingHighway || exit.roadType.roadClass === "motorway";
  if (entry.roadType.isLink || !exit.roadType.isLink || !isRamp) return null;
  const mainLine = getStraightest(branches.filter(({ roadType }) => !roadType.isLink));
  if (!mainLine) return null;
  const isLeft = Math.abs(angle) > SLIGHT_ANGLE ? angle < 0 : angle < mainLine.angle;
  return isLeft ? "rampLeft" : "rampRight";
}

function isMerge({ entry, exit, angle, hasOtherRoads }: Junction): boolean {
  const isJoining = entry.roadType.isLink && !exit.roadType.isLink && isHighway(exit.roadType);
  return isJoining && hasOtherRoads && Math.abs(angle) <= SLIGHT_ANGLE;
}

function classifyRoadAhead(junction: Junction): Maneuver | null {
  const { entry, exit, angle } = junction;
  const rival = getStraightest(getRivals(junction));
  if (!rival || Math.abs(rival.angle) >= Math.abs(angle) + SLIGHT_ANGLE) return null;

  const isClearlyStraighter = Math.abs(rival.angle) >= Math.abs(angle) + STRAIGHT_ANGLE;
  const isContinuation = isSameRoad(entry, exit) && !exit.roadType.isLink;
  if (isContinuation && isClearlyStraighter) return null;
  if (Math.abs(rival.angle - angle) < FORK_SPREAD) {
    return angle < rival.angle ? "forkLeft" : "forkRight";
  }
  return Math.abs(angle) <= STRAIGHT_ANGLE ? null : getTurnManeuver(angle);
}

function classifyTurn(junction: Junction): Maneuver | null {
  const { entry, exit, angle, branches, hasOtherRoads } = junction;
  if (!hasOtherRoads) return null;
  const isContinuation = isSameRoad(entry, exit) || (entry.name === "" && exit.name === "");
  // A street that turns a corner is a bend, unless another road leads straight on or competes.
  const hasRoadAhead = branches.some((branch) => Math.abs(branch.angle) <= STRAIGHT_ANGLE);
  const isBend = isContinuation && !hasRoadAhead && getRivals(junction).length === 0;
  return isBend && !entry.roadType.isLink ? null : getTurnManeuver(angle);
}

/** Returns null where a traveler needs no instruction. Roundabouts are handled by the caller. */
export function classifyJunction(junction: Junction, mode: TravelMode): Maneuver | null {
  const { entry, exit, angle } = junction;
  const isOnFerry = entry.roadType.roadClass === "ferry";
  if (exit.roadType.roadClass === "ferry") return isOnFerry ? null : "ferry";
  if (isOnFerry) return "straight";
  if (entry.arc === (exit.arc ^ 1)) return "uTurn";

  if (mode === "drive") {
    const ramp = classifyRamp(junction);
    if (ramp) return ramp;
    if (isMerge(junction)) return "merge";
  }
  return Math.abs(angle) <= SLIGHT_ANGLE ? classifyRoadAhead(junction) : classifyTurn(junction);
}
