import type { LatLon, TileId } from "@/src/types/geo.types";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/src/utils/geo/spherical";

import { MAX_EDGE_LENGTH_M } from "../format/hierarchy";
import { UNITS_PER_DEGREE } from "../format/units";
import type { NodeRange, TileGraph } from "../graph/TileGraph";
import type { QueryTask } from "../QueryTask";

const NODES_PER_CHECKPOINT = 2_048;

interface Circle {
  position: LatLon;
  radiusM: number;
}

/** Returns the edges at `nodes` that are long enough to pass within `radiusM` of `position`. */
function findEdgesInReach(graph: TileGraph, nodes: NodeRange, { position, radiusM }: Circle) {
  const { nodeLats, nodeLons } = graph;
  const unitsPerMeter = UNITS_PER_DEGREE / METERS_PER_DEGREE;
  const fullCircle = 360 * UNITS_PER_DEGREE;
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const lat = Math.round(position.lat * UNITS_PER_DEGREE);
  const lon = Math.round(position.lon * UNITS_PER_DEGREE);
  const reach = Math.ceil((radiusM + MAX_EDGE_LENGTH_M / 2) * unitsPerMeter);

  const edges: number[] = [];
  const endNode = nodes.firstNode + nodes.nodeCount;
  for (let node = nodes.firstNode; node < endNode; node++) {
    const north = nodeLats[node] - lat;
    if (north < -reach || north > reach) continue;
    const lonSpan = Math.abs(nodeLons[node] - lon);
    const east = Math.min(lonSpan, fullCircle - lonSpan) * lonScale;
    if (east > reach) continue;
    const minLengthM = 2 * (Math.sqrt(east * east + north * north) / unitsPerMeter - radiusM);
    for (let arc = graph.nodeFirstArcs[node]; arc >= 0; arc = graph.arcNexts[arc]) {
      if (graph.getLengthM(arc) >= minLengthM && graph.getHead(arc) >= 0) edges.push(arc >> 1);
    }
  }
  return edges;
}

/** Cuts a tile's nodes into ranges that are short enough to scan between two checkpoints. */
function splitNodeRange({ firstNode, nodeCount }: NodeRange): NodeRange[] {
  return Array.from({ length: Math.ceil(nodeCount / NODES_PER_CHECKPOINT) }, (_, index) => {
    const offset = index * NODES_PER_CHECKPOINT;
    return {
      firstNode: firstNode + offset,
      nodeCount: Math.min(NODES_PER_CHECKPOINT, nodeCount - offset),
    };
  });
}

/** Returns the edges of the loaded `tiles` that may pass through `circle`, judged by their nodes. */
export async function findNearbyEdges(
  graph: TileGraph,
  tiles: TileId[],
  circle: Circle,
  task: QueryTask,
): Promise<Set<number>> {
  const edges = new Set<number>();
  for (const nodes of tiles.flatMap((id) => graph.getNodeRange(id) ?? []).flatMap(splitNodeRange)) {
    for (const edge of findEdgesInReach(graph, nodes, circle)) edges.add(edge);
    await task.runCheckpoint();
  }
  return edges;
}
