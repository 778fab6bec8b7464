import FlatQueue from "flatqueue";

import {
  FRAGMENT_LEVEL,
  HIERARCHY_LEVELS,
  LOCAL_LEVEL,
} from "@/src/features/routing/engine/format/hierarchy";
import type { RoadClass } from "@/src/features/routing/engine/format/roadType";
import { createCostModel } from "@/src/features/routing/engine/graph/costModel";
import { MODE_PROFILES } from "@/src/features/routing/engine/graph/modeProfiles";
import { NONE, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import { LABEL_STATES, SearchLabels } from "@/src/features/routing/engine/search/SearchLabels";
import type { TravelMode } from "@/src/services/types/router.types";

import { selectHubs, type HubNeighbors } from "./selectHubs";

const { SETTLED, UNSEEN } = LABEL_STATES;

/** Each hub is connected to this many nearest hubs, as well as to all of its neighbors. */
const NEAREST_HUB_COUNT = 16;
/** Ends the search from a hub that cannot reach one of its neighbors. */
const MAX_LABEL_COUNT = 200_000;

/** For drivers, these classes reach at least this level, whether or not hub paths use them. */
const DRIVE_CLASS_LEVELS: Partial<Record<RoadClass, number>> = {
  motorway: 4,
  trunk: 4,
  primary: 3,
  secondary: 2,
  tertiary: 2,
};

/** Raises the shortest paths from each hub to the hubs around it, within `level`, by one level. */
function promoteHubPaths(
  network: RoadNetwork,
  mode: TravelMode,
  level: number,
  hubs: HubNeighbors,
): void {
  const { arcNexts, nodeFirstArcs } = network;
  const { getArcCost, getTurnCost } = createCostModel(network, mode);
  const edgeLevels = network.edgeLevels[mode];
  const labels = new SearchLabels(network);
  const { states, costs, labeledArcs } = labels;
  const queue = new FlatQueue<number>();

  function relaxArcs(node: number, parent: number): void {
    for (let arc = nodeFirstArcs[node]; arc >= 0; arc = arcNexts[arc]) {
      if (edgeLevels[arc >> 1] < level || states[arc] === SETTLED) continue;
      const arcCost = getArcCost(arc);
      const turnCost = parent < 0 ? 0 : getTurnCost(node, parent ^ 1, arc);
      if (arcCost < 0 || turnCost < 0) continue;
      const cost = (parent < 0 ? 0 : costs[parent]) + turnCost + arcCost;
      if (states[arc] !== UNSEEN && cost >= costs[arc]) continue;
      labels.setLabel(arc, cost, parent);
      queue.push(arc, cost);
    }
  }

  for (const [hub, neighbors] of hubs) {
    const pendingNeighbors = new Set(neighbors);
    const reachedHubs = new Set([hub]);
    relaxArcs(hub, NONE);
    while (pendingNeighbors.size > 0 || reachedHubs.size <= NEAREST_HUB_COUNT) {
      const arc = queue.pop();
      if (arc === undefined || labeledArcs.length > MAX_LABEL_COUNT) break;
      if (states[arc] === SETTLED) continue;
      states[arc] = SETTLED;
      const head = network.getHead(arc);
      if (hubs.has(head) && !reachedHubs.has(head)) {
        reachedHubs.add(head);
        if (pendingNeighbors.delete(head) || reachedHubs.size <= NEAREST_HUB_COUNT + 1) {
          for (const pathArc of labels.traceToRoot(arc)) edgeLevels[pathArc >> 1] = level + 1;
        }
      }
      relaxArcs(head, arc);
    }
    queue.clear();
    labels.clear();
  }
}

function promoteMajorRoads(network: RoadNetwork, level: number): void {
  const edgeLevels = network.edgeLevels.drive;
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const classLevel = DRIVE_CLASS_LEVELS[network.getRoadType(2 * edge).roadClass] ?? 0;
    if (edgeLevels[edge] === level && classLevel > level) edgeLevels[edge]++;
  }
}

/** A restriction redirects travelers from an edge to its copy, so both need the same level. */
function equalizeCopies(edgeLevels: Uint8Array, originalEdges: ReadonlyMap<number, number>): void {
  for (const [copy, original] of originalEdges) {
    edgeLevels[original] = Math.max(edgeLevels[original], edgeLevels[copy]);
  }
  for (const [copy, original] of originalEdges) {
    if (edgeLevels[copy] !== FRAGMENT_LEVEL) edgeLevels[copy] = edgeLevels[original];
  }
}

/**
 * Assigns each connected edge its hierarchy level for `mode`. Each level is a spanner of the one
 * below: the shortest paths between nearby hubs. So it is connected, and it contains the ferries,
 * tracks and cycleways that long routes need, whatever their road class.
 */
export function buildHierarchy(
  network: RoadNetwork,
  mode: TravelMode,
  originalEdges: ReadonlyMap<number, number>,
): void {
  for (let level = LOCAL_LEVEL; level < MODE_PROFILES[mode].topLevel; level++) {
    const hubs = selectHubs(network, mode, level, HIERARCHY_LEVELS[level + 1].hubSpacingM);
    promoteHubPaths(network, mode, level, hubs);
    if (mode === "drive") promoteMajorRoads(network, level);
    equalizeCopies(network.edgeLevels[mode], originalEdges);
  }
}
