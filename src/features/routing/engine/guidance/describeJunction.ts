import type { TravelMode } from "@/src/services/types/router.types";
import { wrapDegrees } from "@/src/utils/geo/spherical";

import type { Branch, Junction, Leg } from "./guidance.types";
import { FORBIDDEN, type CostModel } from "../graph/costModel";
import type { TileGraph } from "../graph/TileGraph";

interface JunctionContext {
  graph: TileGraph;
  costModel: CostModel;
  mode: TravelMode;
}

function getTurnAngle(graph: TileGraph, entryArc: number, exitArc: number): number {
  return wrapDegrees(graph.getBearingDegrees(exitArc) - graph.getBearingDegrees(entryArc) - 180);
}

/** Describes the junction at the start of `legs[legIndex]`. */
export function describeJunction(
  { graph, costModel, mode }: JunctionContext,
  legs: Leg[],
  legIndex: number,
): Junction {
  const entry = legs[legIndex - 1];
  const exit = legs[legIndex];
  const entryArc = entry.arc ^ 1;
  const node = graph.arcTails[entryArc];

  const branches: Branch[] = [];
  let hasOtherRoads = false;
  for (let arc = graph.nodeFirstArcs[node]; arc >= 0; arc = graph.arcNexts[arc]) {
    if (arc === entryArc || arc === exit.arc) continue;
    const traversal = graph.getTraversal(arc, mode);
    hasOtherRoads ||= (traversal ?? graph.getTraversal(arc ^ 1, mode)) !== null;
    if (traversal && costModel.getTurnCost(node, entryArc, arc) !== FORBIDDEN) {
      branches.push({
        angle: getTurnAngle(graph, entryArc, arc),
        roadType: graph.getRoadType(arc),
        isPrivate: traversal.access === "private",
      });
    }
  }
  return {
    legIndex,
    entry,
    exit,
    angle: getTurnAngle(graph, entryArc, exit.arc),
    branches,
    hasOtherRoads,
    nodeFlags: graph.nodeFlags[node],
  };
}
