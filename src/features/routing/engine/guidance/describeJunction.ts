import type { TravelMode } from "@/src/services/types/router.types";
import { wrapDegrees } from "@/src/utils/geo/spherical";

import type { Branch, Junction, Leg } from "./guidance.types";
import { FORBIDDEN, type CostModel } from "../graph/costModel";
import type { TileGraph } from "../graph/TileGraph";

export interface JunctionContext {
  graph: TileGraph;
  costModel: CostModel;
  mode: TravelMode;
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
  const arrivalBearing = graph.getBearingDegrees(entryArc) + 180;
  const getAngle = (arc: number) => wrapDegrees(graph.getBearingDegrees(arc) - arrivalBearing);
  const otherArcs = graph.getArcsFrom(node).filter((arc) => arc !== entryArc && arc !== exit.arc);

  const branches: Branch[] = [];
  for (const arc of otherArcs) {
    const traversal = graph.getTraversal(arc, mode);
    if (traversal && costModel.getTurnCost(node, entryArc, arc) !== FORBIDDEN) {
      const isPrivate = traversal.access === "private";
      branches.push({ angle: getAngle(arc), roadType: graph.getRoadType(arc), isPrivate });
    }
  }
  return {
    legIndex,
    entry,
    exit,
    angle: getAngle(exit.arc),
    branches,
    hasOtherRoads: otherArcs.some((arc) => {
      return graph.getTraversal(arc, mode) ?? graph.getTraversal(arc ^ 1, mode);
    }),
    nodeFlags: graph.nodeFlags[node],
  };
}
