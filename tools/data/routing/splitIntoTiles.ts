import { createBlobColumn } from "@/src/features/routing/engine/format/columns";
import { HIERARCHY_LEVELS } from "@/src/features/routing/engine/format/hierarchy";
import { mapTravelModes, TRAVEL_MODES } from "@/src/features/routing/engine/format/roadType";
import type { RoutingTile, TurnRule } from "@/src/features/routing/engine/format/routingTile";
import { ARC_LIMIT, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { TileId } from "@/src/types/geo.types";
import { toLatLon } from "@/src/utils/geo/spherical";
import { getTileAt, getTileKey } from "@/src/utils/geo/tiles";

import type { RoadGraph } from "./buildRoadGraph";
import { groupIndices } from "./groupIndices";

const EMPTY_SHAPE = new Uint8Array(0);
const EMPTY_LABEL = 0;

/** Numbers values in order of their first appearance. */
class Numbering<Value> {
  readonly values: Value[] = [];
  private readonly indices = new Map<Value, number>();

  getIndex(value: Value): number {
    const index = this.indices.get(value) ?? this.values.push(value) - 1;
    this.indices.set(value, index);
    return index;
  }
}

interface TileAssignment {
  tileIds: TileId[];
  /** Index into `tileIds` for each node. */
  nodeTiles: Int32Array;
}

/** Puts each node into the tile for the highest level that any mode gives any of its edges. */
function assignNodesToTiles(network: RoadNetwork): TileAssignment {
  const nodeLevels = new Uint8Array(network.nodeCount);
  for (const mode of TRAVEL_MODES) {
    network.arcTails.forEach((node, arc) => {
      nodeLevels[node] = Math.max(nodeLevels[node], network.edgeLevels[mode][arc >> 1]);
    });
  }

  const tileIds: TileId[] = [];
  const tileKeys = new Numbering<string>();
  const nodeTiles = new Int32Array(network.nodeCount).map((_, node) => {
    const { zoom } = HIERARCHY_LEVELS[nodeLevels[node]];
    const id = getTileAt(toLatLon(network.getCoordinate(node)), zoom);
    const tile = tileKeys.getIndex(getTileKey(id));
    tileIds[tile] = id;
    return tile;
  });
  return { tileIds, nodeTiles };
}

function createTile(
  graph: RoadGraph,
  { tileIds, nodeTiles }: TileAssignment,
  tile: number,
  edges: Int32Array,
  turnRules: TurnRule[],
): RoutingTile {
  const { network } = graph;
  const getTailTile = (arc: number) => nodeTiles[network.arcTails[arc]];
  // The finer tile holds the full record, which keeps the tiles of long routes small.
  const isStub = (edge: number) => {
    const [fromTile, toTile] = [getTailTile(2 * edge), getTailTile(2 * edge + 1)];
    return tile !== (tileIds[toTile].zoom > tileIds[fromTile].zoom ? toTile : fromTile);
  };

  const nodes = new Numbering<number>();
  const neighbors = new Numbering<number>();
  const types = new Numbering<number>();
  const labels = new Numbering<number>();
  const arcs = new Int32Array(2 * edges.length).map(
    (_, index) => 2 * edges[index >> 1] + (index & 1),
  );
  const arcTails = arcs.map((arc) => {
    const tailTile = getTailTile(arc);
    return tailTile === tile
      ? nodes.getIndex(network.arcTails[arc])
      : ~neighbors.getIndex(tailTile);
  });
  const edgeTypes = edges.map((edge) => types.getIndex(network.arcTypes[2 * edge] >> 1));
  const edgeLabels = edges.map((edge) => {
    return labels.getIndex(isStub(edge) ? EMPTY_LABEL : graph.edgeLabels[edge]);
  });
  const records = new Map(Array.from(edges, (edge, record) => [edge, record]));
  const getTileArc = (arc: number) => 2 * (records.get(arc >> 1) ?? 0) + (arc & 1);

  return {
    id: tileIds[tile],
    neighbors: neighbors.values.map((neighbor) => tileIds[neighbor]),
    roadTypes: types.values.map((typeIndex) => network.roadTypes.types[typeIndex]),
    labels: createBlobColumn(labels.values.map((label) => graph.labels.get(label))),
    nodeLons: Int32Array.from(nodes.values, (node) => network.nodeLons[node]),
    nodeLats: Int32Array.from(nodes.values, (node) => network.nodeLats[node]),
    nodeFlags: Uint8Array.from(nodes.values, (node) => network.nodeFlags[node]),
    arcTails,
    arcBearings: Uint8Array.from(arcs, (arc) =>
      getTailTile(arc) === tile ? network.arcBearings[arc] : 0,
    ),
    edgeTypes,
    edgeLabels,
    edgeLengths: edges.map((edge) => (isStub(edge) ? 0 : network.edgeLengths[edge])),
    edgeLevels: mapTravelModes((mode) =>
      Uint8Array.from(edges, (edge) => network.edgeLevels[mode][edge]),
    ),
    edgeShapes: createBlobColumn(
      Array.from(edges, (edge) => (isStub(edge) ? EMPTY_SHAPE : graph.edgeShapes.get(edge))),
    ),
    turnRules: turnRules.map(({ entryArc, exitArc, flags }) => {
      return { entryArc: getTileArc(entryArc), exitArc: getTileArc(exitArc), flags };
    }),
  };
}

/** Yields the tiles of `graph` one at a time. Its edges must have their hierarchy levels. */
export function* splitIntoTiles(graph: RoadGraph): Generator<RoutingTile> {
  const { network } = graph;
  const assignment = assignNodesToTiles(network);
  const { tileIds, nodeTiles } = assignment;
  const getTailTile = (arc: number) => nodeTiles[network.arcTails[arc]];

  const edgesByTile = groupIndices(network.edgeCount, tileIds.length, (edge) => {
    const [fromTile, toTile] = [getTailTile(2 * edge), getTailTile(2 * edge + 1)];
    return fromTile === toTile ? [fromTile] : [fromTile, toTile];
  });
  const turnRulesByTile = tileIds.map((): TurnRule[] => []);
  for (const [key, flags] of network.turnRules) {
    const [entryArc, exitArc] = [Math.floor(key / ARC_LIMIT), key % ARC_LIMIT];
    turnRulesByTile[getTailTile(exitArc)].push({ entryArc, exitArc, flags });
  }

  for (let tile = 0; tile < tileIds.length; tile++) {
    yield createTile(graph, assignment, tile, edgesByTile.getGroup(tile), turnRulesByTile[tile]);
  }
}
