import FlatQueue from "flatqueue";

import { NODE_FLAGS } from "@/src/features/routing/engine/format/flags";
import { ROAD_CLASSES } from "@/src/features/routing/engine/format/roadType";
import { LENGTH_UNITS_PER_METER } from "@/src/features/routing/engine/format/units";
import { NONE, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { TravelMode } from "@/src/services/types/router.types";

import { groupIndices } from "./groupIndices";

/** For each hub node, the hubs whose Voronoi cells touch its own. */
export type HubNeighbors = Map<number, Set<number>>;

/** True for a road that costs a penalty to enter, such as a private road or a driver's track. */
function isPenalized(network: RoadNetwork, mode: TravelMode, edge: number): boolean {
  const penalties = network.roadTypes.entryPenalties[mode];
  const hasPenalty = [2 * edge, 2 * edge + 1].some((arc) => penalties[network.arcTypes[arc]] > 0);
  return hasPenalty && network.getRoadType(2 * edge).roadClass !== "ferry";
}

/** Returns the edges of `level` or above, those of important roads first. */
function sortEdgesByImportance(network: RoadNetwork, mode: TravelMode, level: number): Int32Array {
  const lastRank = ROAD_CLASSES.length;
  const { indices } = groupIndices(network.edgeCount, lastRank + 1, (edge) => {
    if (network.edgeLevels[mode][edge] < level) return [];
    const hasTurnRules = network.nodeFlags[network.arcTails[2 * edge]] & NODE_FLAGS.hasTurnRules;
    if (hasTurnRules || isPenalized(network, mode, edge)) return [lastRank];
    return [ROAD_CLASSES.indexOf(network.getRoadType(2 * edge).roadClass)];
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

  // Reaching a penalized hub takes a wide search, and its own search finds the same connection.
  const penalizedHubs = new Set<number>();
  function addNeighbor(hub: number, neighbor: number): void {
    if (hub !== neighbor && (penalizedHubs.has(hub) || !penalizedHubs.has(neighbor))) {
      neighbors.get(hub)?.add(neighbor);
    }
  }

  const edges = sortEdgesByImportance(network, mode, level);
  for (const edge of edges) {
    for (const node of [arcTails[2 * edge], arcTails[2 * edge + 1]]) {
      if (nearestHubs[node] !== NONE) continue;
      addHub(node);
      if (isPenalized(network, mode, edge)) penalizedHubs.add(node);
    }
  }
  for (const edge of edges) {
    const fromHub = nearestHubs[arcTails[2 * edge]];
    const toHub = nearestHubs[arcTails[2 * edge + 1]];
    addNeighbor(fromHub, toHub);
    addNeighbor(toHub, fromHub);
  }
  return neighbors;
}
