import type { Side } from "@/src/services/types/router.types";

import { NODE_FLAGS } from "../format/flags";
import { ROAD_CLASSES } from "../format/roadType";
import { createCostModel } from "../graph/costModel";
import type { QueryTask } from "../QueryTask";
import { classifyJunction } from "./classifyJunction";
import { describeJunction } from "./describeJunction";
import type { Action, Branch, Junction, Leg, TracedRoute } from "./guidance.types";

/** An unnamed connector up to this length takes the name of the street that it leads to. */
const MAX_CONNECTOR_LENGTH_M = 30;
const JUNCTIONS_PER_CHECKPOINT = 32;

type Target = Pick<Action, "streetName" | "isStreetAhead" | "exit">;

export function getDrivingSide({ nodeFlags }: Junction): Side {
  return nodeFlags & NODE_FLAGS.hasLeftHandTraffic ? "left" : "right";
}

/** Names the street that `legs[legIndex]` is, or that it leads to as a link or a connector. */
function findTarget(legs: Leg[], legIndex: number): Target {
  const exit = legs[legIndex];
  let distanceM = 0;
  for (let index = legIndex; index < legs.length; index++) {
    const { name, roadType } = legs[index];
    const isStreetAhead = distanceM > MAX_CONNECTOR_LENGTH_M;
    if (name !== "") return { exit, streetName: name, isStreetAhead };
    distanceM += legs[index].distanceM;
    if (distanceM > MAX_CONNECTOR_LENGTH_M && !roadType.isLink) break;
  }
  return { exit, streetName: "", isStreetAhead: false };
}

/** A person counts the roads that leave a roundabout, but no private drives, tracks or paths. */
function isCountedExit({ roadType, isPrivate }: Branch): boolean {
  const isRoad = ROAD_CLASSES.indexOf(roadType.roadClass) <= ROAD_CLASSES.indexOf("service");
  return isRoad && !roadType.isRoundabout && !isPrivate;
}

/** The exits that the route passes at a junction are the branches on its curb side. */
function countPassedExits(junction: Junction): number {
  const isEntry = junction.exit.roadType.isRoundabout && !junction.entry.roadType.isRoundabout;
  if (isEntry) return 0;
  const sign = getDrivingSide(junction) === "right" ? 1 : -1;
  return junction.branches.filter((branch) => {
    return sign * branch.angle > sign * junction.angle && isCountedExit(branch);
  }).length;
}

function isOnRoundabout({ entry, exit, branches, nodeFlags }: Junction): boolean {
  const isMiniRoundabout = (nodeFlags & NODE_FLAGS.isMiniRoundabout) !== 0 && branches.length > 0;
  return isMiniRoundabout || entry.roadType.isRoundabout || exit.roadType.isRoundabout;
}

/** `junctions` runs from the entry, or the first junction of a route that starts on the ring. */
function createRoundaboutAction(junctions: Junction[], legs: Leg[]): Action | null {
  const first = junctions[0];
  const last = junctions[junctions.length - 1];
  const endsOnRing = last.exit.roadType.isRoundabout;
  if (endsOnRing && first.entry.roadType.isRoundabout) return null;

  const passedExitCount = junctions.reduce((sum, junction) => sum + countPassedExits(junction), 0);
  return {
    maneuver: "roundabout",
    junction: first,
    angle: first.angle,
    ...findTarget(legs, last.legIndex),
    drivingSide: getDrivingSide(first),
    ...(!endsOnRing && { roundaboutExit: passedExitCount + 1 }),
  };
}

function createTurnAction(junction: Junction, { legs, request }: TracedRoute): Action | null {
  const maneuver = classifyJunction(junction, request.mode);
  if (!maneuver) return null;
  const { exit, angle, legIndex } = junction;
  const isSignposted =
    exit.signpost !== "" && (exit.roadType.isLink || maneuver.startsWith("fork"));
  return {
    maneuver,
    junction,
    angle,
    ...findTarget(maneuver === "ferry" ? legs.slice(0, legIndex + 1) : legs, legIndex),
    ...(maneuver === "uTurn" && { drivingSide: getDrivingSide(junction) }),
    ...(isSignposted && { signpost: exit.signpost }),
  };
}

/** Returns the actions at the junctions of a route, in travel order. */
export async function findActions(route: TracedRoute, task: QueryTask): Promise<Action[]> {
  const { graph, legs } = route;
  const { mode } = route.request;
  const context = { graph, mode, costModel: createCostModel(graph, mode) };
  const actions: (Action | null)[] = [];
  let ringJunctions: Junction[] = [];

  for (let legIndex = 1; legIndex < legs.length; legIndex++) {
    if (legIndex % JUNCTIONS_PER_CHECKPOINT === 0) await task.runCheckpoint();
    const junction = describeJunction(context, legs, legIndex);
    // Walkers may go either way around a roundabout, so they get plain turns.
    if (mode === "walk" || !isOnRoundabout(junction)) {
      actions.push(createTurnAction(junction, route));
      continue;
    }
    ringJunctions.push(junction);
    if (!junction.exit.roadType.isRoundabout || legIndex === legs.length - 1) {
      actions.push(createRoundaboutAction(ringJunctions, legs));
      ringJunctions = [];
    }
  }
  return actions.filter((action) => action !== null);
}
