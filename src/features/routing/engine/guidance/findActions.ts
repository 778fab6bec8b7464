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
const MAX_LINK_LENGTH_M = 1_500;

export function getDrivingSide(nodeFlags: number): Side {
  return nodeFlags & NODE_FLAGS.hasLeftHandTraffic ? "left" : "right";
}

/** Returns the name of the street that `legs[legIndex]` is, or directly leads to. */
function findStreetName(legs: Leg[], legIndex: number): string {
  let distanceM = 0;
  for (let index = legIndex; index < legs.length; index++) {
    const { name, roadType } = legs[index];
    if (name !== "") return name;
    distanceM += legs[index].distanceM;
    if (distanceM > (roadType.isLink ? MAX_LINK_LENGTH_M : MAX_CONNECTOR_LENGTH_M)) break;
  }
  return "";
}

/** A person counts the roads that leave a roundabout, but no private drives, tracks or paths. */
function isCountedExit({ roadType, isPrivate }: Branch): boolean {
  const isRoad = ROAD_CLASSES.indexOf(roadType.roadClass) <= ROAD_CLASSES.indexOf("service");
  return isRoad && !roadType.isRoundabout && !isPrivate;
}

function getMiniRoundaboutExit({ angle, branches, nodeFlags }: Junction): number {
  const sign = getDrivingSide(nodeFlags) === "right" ? 1 : -1;
  const passedBranches = branches.filter((branch) => sign * branch.angle > sign * angle);
  return passedBranches.filter(isCountedExit).length + 1;
}

/** Returns the actions at the junctions of a route, without the departure and the arrival. */
export async function findActions(route: TracedRoute, task: QueryTask): Promise<Action[]> {
  const { graph, legs } = route;
  const { mode } = route.request;
  const context = { graph, mode, costModel: createCostModel(graph, mode) };
  const getJunction = (index: number) => describeJunction(context, legs[index - 1], legs[index]);
  const usesRoundabouts = mode !== "walk";
  const actions: Action[] = [];

  for (let legIndex = 1; legIndex < legs.length; legIndex++) {
    if (legIndex % 32 === 0) await task.checkpoint();
    const junction = getJunction(legIndex);
    const { entry, exit, angle, nodeFlags } = junction;
    const base = { legIndex, angle, previousLeg: entry };
    const drivingSide = getDrivingSide(nodeFlags);

    if (usesRoundabouts && (exit.roadType.isRoundabout || entry.roadType.isRoundabout)) {
      // The entry is on the ring only when the route starts there; its first exit then counts.
      let passedExitCount =
        entry.roadType.isRoundabout && exit.roadType.isRoundabout
          ? junction.branches.filter(isCountedExit).length
          : 0;
      while (legIndex < legs.length && legs[legIndex].roadType.isRoundabout) {
        legIndex++;
        if (legs[legIndex]?.roadType.isRoundabout) {
          passedExitCount += getJunction(legIndex).branches.filter(isCountedExit).length;
        }
      }
      const endsOnRing = legIndex === legs.length;
      if (endsOnRing && entry.roadType.isRoundabout) break;
      actions.push({
        ...base,
        maneuver: "roundabout",
        streetName: endsOnRing ? exit.name : findStreetName(legs, legIndex),
        drivingSide,
        ...(!endsOnRing && { roundaboutExit: passedExitCount + 1 }),
      });
      continue;
    }

    const isMiniRoundabout = (nodeFlags & NODE_FLAGS.isMiniRoundabout) !== 0;
    if (usesRoundabouts && isMiniRoundabout && junction.branches.length > 0) {
      const roundaboutExit = getMiniRoundaboutExit(junction);
      const streetName = findStreetName(legs, legIndex);
      actions.push({ ...base, maneuver: "roundabout", streetName, drivingSide, roundaboutExit });
      continue;
    }

    const maneuver = classifyJunction(junction, mode);
    if (!maneuver) continue;
    const isSignposted = /^(ramp|fork)/.test(maneuver) && exit.signpost !== "";
    actions.push({
      ...base,
      maneuver,
      streetName: maneuver === "ferry" ? exit.name : findStreetName(legs, legIndex),
      ...(maneuver === "uTurn" && { drivingSide }),
      ...(isSignposted && { signpost: exit.signpost }),
    });
  }
  return actions;
}
