import FlatQueue from "flatqueue";

import { NODE_FLAGS } from "@/src/features/routing/engine/format/flags";
import { ROAD_CLASSES } from "@/src/features/routing/engine/format/roadType";
import { LENGTH_UNITS_PER_METER } from "@/src/features/routing/engine/format/units";
import { NONE, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { TravelMode } from "@/src/services/types/router.types";

import { groupIndices } from "./groupIndices";

/** For each hub node, the hubs whose Voronoi cells touch its own. */
export type HubNeighbors = Map<number, Set<number>>;

/** Returns the edges of `level` or above, those of open and important roads first. */
function sortEdgesByImportance(network: RoadNetwork, mode: TravelMode, level: number): Int32Array {
  const { indices } = groupIndices(network.edgeCount, ROAD_CLASSES.length + 1, (edge) => {
    if (network.edgeLevels[mode][edge] < level) return [];
    const traversal =
      network.getTraversal(2 * edge, mode) ?? network.getTraversal(2 * edge + 1, mode);
    const isOpen =
      traversal?.access === "open" &&
      (network.nodeFlags[network.arcTails[2 * edge]] & NODE_FLAGS.hasTurnRules) === 0;
    return [
      isOpen ? ROAD_CLASSES.indexOf(network.getRoadType(2 * edge).roadClass) : ROAD_CLASSES.length,
    ];
  });
  return indices;
}

/** Greedily picks hubs until every node of `level` is within `spacingM` of one along the roads. */
export function selectHubs(
  network: RoadNetwork,
  mode: TravelMode,
  level: number,
  spacingM: number,
): HubNeighbors {
  const { arcTails, arcNexts, nodeFirstArcs, edgeLengths } = network;
  const edgeLevels = network.edgeLevels[mode];
  const nearestHubs = new Int32Array(network.nodeCount).fill(NONE);
  const hubDistances = new Int32Array(network.nodeCount).fill(spacingM * LENGTH_UNITS_PER_METER);
  const queue = new FlatQueue<number>();
  const neighbors: HubNeighbors = new Map();

  /** Dijkstra's algorithm, which stops where another hub is nearer. */
  function addHub(hub: number): void {
    neighbors.set(hub, new Set());
    nearestHubs[hub] = hub;
    hubDistances[hub] = 0;
    for (let node: number | undefined = hub; node !== undefined; node = queue.pop()) {
      for (let arc = nodeFirstArcs[node]; arc !== NONE; arc = arcNexts[arc]) {
        const head = arcTails[arc ^ 1];
        const distance = hubDistances[node] + edgeLengths[arc >> 1];
        if (edgeLevels[arc >> 1] < level || distance >= hubDistances[head]) continue;
        nearestHubs[head] = hub;
        hubDistances[head] = distance;
        queue.push(head, distance);
      }
    }
  }

  const edges = sortEdgesByImportance(network, mode, level);
  for (const edge of edges) {
    for (const node of [arcTails[2 * edge], arcTails[2 * edge + 1]]) {
      if (nearestHubs[node] === NONE) addHub(node);
    }
  }
  for (const edge of edges) {
    const fromHub = nearestHubs[arcTails[2 * edge]];
    const toHub = nearestHubs[arcTails[2 * edge + 1]];
    if (fromHub === toHub) continue;
    neighbors.get(fromHub)?.add(toHub);
    neighbors.get(toHub)?.add(fromHub);
  }
  return neighbors;
}
