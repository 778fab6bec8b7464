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

function getRank({ roadClass }: RoadType): number {
  return PROMINENCE_RANKS[roadClass];
}

/** Returns the branches that a traveler could mistake for the way on. */
function getCompetingBranches({ entry, exit, branches }: Junction): Branch[] {
  const routeRank = Math.max(getRank(entry.roadType), getRank(exit.roadType));
  const isOnMainLine = !entry.roadType.isLink && !exit.roadType.isLink;
  return branches.filter(({ roadType, isPrivate }) => {
    if (isPrivate || (roadType.isLink && isOnMainLine)) return false;
    return getRank(roadType) <= routeRank;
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

function isMerge({ entry, exit, angle }: Junction): boolean {
  const isJoining = entry.roadType.isLink && !exit.roadType.isLink;
  const isFastRoad = isHighway(entry.roadType) || isHighway(exit.roadType);
  return isJoining && isFastRoad && Math.abs(angle) <= SLIGHT_ANGLE;
}

/** True where the traveler gives way to a more important road, whatever its name. */
function isJoiningLargerRoad({ entry, exit }: Junction): boolean {
  return entry.roadType.isLink
    ? !exit.roadType.isLink
    : getRank(exit.roadType) < getRank(entry.roadType);
}

/** Classifies a junction at which the route goes roughly ahead. */
function classifyRoadAhead(junction: Junction): Maneuver | null {
  const { entry, exit, angle } = junction;
  const competingBranch = getStraightest(getCompetingBranches(junction));
  const isContinuation = isSameRoad(entry, exit) && !exit.roadType.isLink;
  const leadAngle = competingBranch ? Math.abs(competingBranch.angle) - Math.abs(angle) : Infinity;
  if (isContinuation && leadAngle >= STRAIGHT_ANGLE) return null;

  if (
    competingBranch &&
    leadAngle < SLIGHT_ANGLE &&
    Math.abs(competingBranch.angle - angle) < FORK_SPREAD
  ) {
    return angle < competingBranch.angle ? "forkLeft" : "forkRight";
  }
  const isNoticeable = leadAngle < SLIGHT_ANGLE || isJoiningLargerRoad(junction);
  return isNoticeable && Math.abs(angle) > STRAIGHT_ANGLE ? getTurnManeuver(angle) : null;
}

/** A street that turns a corner only bends, unless another road leads straight on or competes. */
function isBend(junction: Junction): boolean {
  const { entry, exit, branches } = junction;
  return (
    isSameRoad(entry, exit) &&
    !isJoiningLargerRoad(junction) &&
    !branches.some(({ angle }) => Math.abs(angle) <= STRAIGHT_ANGLE) &&
    getCompetingBranches(junction).length === 0
  );
}

/** Returns null where a traveler needs no instruction. Roundabouts are handled by the caller. */
export function classifyJunction(junction: Junction, mode: TravelMode): Maneuver | null {
  const { entry, exit, angle } = junction;
  const isOnFerry = entry.roadType.roadClass === "ferry";
  if (exit.roadType.roadClass === "ferry") return isOnFerry ? null : "ferry";
  if (isOnFerry) return "straight";
  if (entry.arc === (exit.arc ^ 1)) return "uTurn";
  if (!junction.hasOtherRoads) return null;

  if (mode === "drive") {
    const ramp = classifyRamp(junction);
    if (ramp) return ramp;
    if (isMerge(junction)) return "merge";
  }
  if (Math.abs(angle) <= SLIGHT_ANGLE) return classifyRoadAhead(junction);
  return isBend(junction) ? null : getTurnManeuver(angle);
}
