import { LOCAL_LEVEL } from "@/src/features/routing/engine/format/hierarchy";
import { createCostModel, FORBIDDEN } from "@/src/features/routing/engine/graph/costModel";
import { NONE, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { TravelMode } from "@/src/services/types/router.types";

/** A smaller component is a fragment, unless it is the largest of the extract. */
const MIN_COMPONENT_ARC_COUNT = 1_000;
const UNVISITED = 0;
const COMPLETED = 2 ** 31 - 1;

/** Calls `onComponent` with the arcs of each strongly connected component (iterative Tarjan). */
function findComponents(
  network: RoadNetwork,
  mode: TravelMode,
  onComponent: (arcs: Int32Array) => void,
): void {
  const { getArcCost, getTurnCost } = createCostModel(network, mode);
  const arcCount = 2 * network.edgeCount;
  const visitOrders = new Int32Array(arcCount);
  const lowLinks = new Int32Array(arcCount);
  const nextSuccessors = new Int32Array(arcCount);
  const callStack = new Int32Array(arcCount);
  const openArcs = new Int32Array(arcCount);
  let [visitCount, callDepth, openCount] = [0, 0, 0];

  function visitArc(arc: number): void {
    visitOrders[arc] = lowLinks[arc] = ++visitCount;
    nextSuccessors[arc] = network.nodeFirstArcs[network.getHead(arc)];
    callStack[callDepth++] = arc;
    openArcs[openCount++] = arc;
  }

  function finishArc(arc: number): void {
    callDepth--;
    if (lowLinks[arc] < visitOrders[arc]) {
      const caller = callStack[callDepth - 1];
      lowLinks[caller] = Math.min(lowLinks[caller], lowLinks[arc]);
      return;
    }
    const component = openArcs.subarray(openArcs.lastIndexOf(arc, openCount - 1), openCount);
    openCount -= component.length;
    for (const member of component) visitOrders[member] = COMPLETED;
    onComponent(component);
  }

  for (let rootArc = 0; rootArc < arcCount; rootArc++) {
    if (visitOrders[rootArc] === UNVISITED && getArcCost(rootArc) !== FORBIDDEN) visitArc(rootArc);
    while (callDepth > 0) {
      const arc = callStack[callDepth - 1];
      const successor = nextSuccessors[arc];
      if (successor === NONE) {
        finishArc(arc);
        continue;
      }
      nextSuccessors[arc] = network.arcNexts[successor];
      const turnCost = getTurnCost(network.getHead(arc), arc ^ 1, successor);
      if (turnCost === FORBIDDEN || getArcCost(successor) === FORBIDDEN) continue;
      if (visitOrders[successor] === UNVISITED) visitArc(successor);
      else lowLinks[arc] = Math.min(lowLinks[arc], visitOrders[successor]);
    }
  }
}

/** Raises the edges of each large component to `LOCAL_LEVEL`. Fragments keep `FRAGMENT_LEVEL`. */
export function markConnectedEdges(network: RoadNetwork, mode: TravelMode): void {
  const markArcs = (arcs: Int32Array) => {
    for (const arc of arcs) network.edgeLevels[mode][arc >> 1] = LOCAL_LEVEL;
  };
  let largestArcs = new Int32Array(0);
  findComponents(network, mode, (arcs) => {
    if (arcs.length >= MIN_COMPONENT_ARC_COUNT) markArcs(arcs);
    if (arcs.length > largestArcs.length) largestArcs = arcs.slice();
  });
  if (largestArcs.length > 1) markArcs(largestArcs);
}
