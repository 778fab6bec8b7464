import { RouteError } from "@/src/services/routeError";
import type { Coordinate, TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";

import { getTurnKey, NONE, RoadNetwork } from "./RoadNetwork";
import { assertValid, getBlob, type BlobColumn, type Checkpoint } from "../format/columns";
import { decodeEdgeShape } from "../format/edgeShape";
import { decodeRoadLabel, type RoadLabel } from "../format/roadLabel";
import { TRAVEL_MODES } from "../format/roadType";
import type { RoutingTile } from "../format/routingTile";

const EDGES_PER_CHECKPOINT = 1_024;

export interface NodeRange {
  firstNode: number;
  nodeCount: number;
}

/** What remains of a tile once its columns are part of the graph. */
interface LoadedTile extends NodeRange {
  edgeShapes: BlobColumn;
  edgeLabels: Int32Array;
  labels: BlobColumn;
  decodedLabels: RoadLabel[];
  neighbors: TileId[];
  /** For each neighbor, the edges shared with it, in the order that both tiles use. */
  boundaryEdges: number[][];
}

/** The cache of decoded tiles of one build, merged into one network of fixed capacity. */
export class TileGraph extends RoadNetwork {
  private readonly tiles: LoadedTile[] = [];
  private readonly tilesByKey = new Map<string, LoadedTile>();
  /** For each edge, the tile and the record in it that has the edge's shape and label. */
  private readonly edgeTiles: Int32Array;
  private readonly edgeRecords: Int32Array;

  constructor(edgeCapacity: number) {
    super(edgeCapacity, edgeCapacity);
    this.edgeTiles = new Int32Array(edgeCapacity);
    this.edgeRecords = new Int32Array(edgeCapacity);
  }

  clear(): void {
    this.nodeCount = 0;
    this.edgeCount = 0;
    this.tiles.length = 0;
    this.tilesByKey.clear();
    this.turnRules.clear();
  }

  /** Returns undefined when the tile is not loaded. */
  getNodeRange(id: TileId): NodeRange | undefined {
    return this.tilesByKey.get(getTileKey(id));
  }

  canFitTile(tile: RoutingTile): boolean {
    return (
      this.nodeCount + tile.nodeFlags.length <= this.nodeFlags.length &&
      this.edgeCount + tile.edgeTypes.length <= this.edgeLengths.length
    );
  }

  /** Awaits `runCheckpoint` at intervals. After a rejection the graph must be cleared. */
  async addTile(tile: RoutingTile, runCheckpoint: Checkpoint): Promise<void> {
    const recordCount = tile.edgeTypes.length;
    const firstEdge = this.edgeCount;
    const firstNode = this.appendNodes(tile.nodeLons, tile.nodeLats, tile.nodeFlags);
    this.appendEdgeColumns(tile);

    const { edgeShapes, edgeLabels, labels, neighbors, arcTails, edgeTypes } = tile;
    const typeIndices = tile.roadTypes.map((type) => this.roadTypes.addType(type));
    const loadedEdgesByNeighbor = neighbors.map((id) => this.getBoundaryEdges(id, tile.id));
    const boundaryEdges = neighbors.map((): number[] => []);
    const edgesByRecord = new Int32Array(recordCount);

    for (let record = 0; record < recordCount; record++) {
      if (record % EDGES_PER_CHECKPOINT === 0) await runCheckpoint();
      const from = arcTails[2 * record];
      const to = arcTails[2 * record + 1];
      let edge = firstEdge + record;
      this.edgeRecords[edge] = record;

      if (from < 0 || to < 0) {
        const neighborIndex = ~(from < 0 ? from : to);
        const direction = from < 0 ? 1 : 0;
        const loadedEdges = loadedEdgesByNeighbor[neighborIndex];
        if (loadedEdges) {
          const loadedEdge = loadedEdges[boundaryEdges[neighborIndex].length];
          this.mergeRecord(2 * edge + direction, 2 * loadedEdge + direction);
          edge = loadedEdge;
        } else {
          const remoteArc = (2 * edge + direction) ^ 1;
          this.arcTails[remoteArc] = NONE;
          this.arcNexts[remoteArc] = neighborIndex;
        }
        boundaryEdges[neighborIndex].push(edge);
      }
      if (from >= 0) this.attachArc(2 * edge, firstNode + from, typeIndices[edgeTypes[record]]);
      if (to >= 0) this.attachArc(2 * edge + 1, firstNode + to, typeIndices[edgeTypes[record]]);
      edgesByRecord[record] = edge;
    }

    const getArc = (tileArc: number) => 2 * edgesByRecord[tileArc >> 1] + (tileArc & 1);
    for (const { entryArc, exitArc, flags } of tile.turnRules) {
      this.turnRules.set(getTurnKey(getArc(entryArc), getArc(exitArc)), flags);
    }

    const loadedTile: LoadedTile = {
      firstNode,
      nodeCount: tile.nodeFlags.length,
      edgeShapes,
      edgeLabels,
      labels,
      decodedLabels: [],
      neighbors,
      boundaryEdges,
    };
    this.tiles.push(loadedTile);
    this.tilesByKey.set(getTileKey(tile.id), loadedTile);
  }

  /** Returns the tile that holds the head of `arc`, whose head must be `NONE`. */
  getHeadTile(arc: number): TileId {
    // An arc without a tail is in no list, so its `arcNexts` entry holds the neighbor's index.
    return this.tiles[this.edgeTiles[arc >> 1]].neighbors[this.arcNexts[arc ^ 1]];
  }

  /** Returns the points of `arc` in travel order. Both of its nodes must be loaded. */
  getLine(arc: number): Coordinate[] {
    const edge = arc >> 1;
    const shape = getBlob(this.tiles[this.edgeTiles[edge]].edgeShapes, this.edgeRecords[edge]);
    const start = this.getCoordinate(this.arcTails[2 * edge]);
    const end = this.getCoordinate(this.arcTails[2 * edge + 1]);
    try {
      const line = decodeEdgeShape(shape, start, end);
      return arc & 1 ? line.reverse() : line;
    } catch (cause) {
      throw new RouteError("invalidMapData", "a routing tile has a malformed shape", { cause });
    }
  }

  /** Both nodes of `arc` must be loaded. */
  getLabel(arc: number): RoadLabel {
    const { edgeLabels, labels, decodedLabels } = this.tiles[this.edgeTiles[arc >> 1]];
    const labelIndex = edgeLabels[this.edgeRecords[arc >> 1]];
    try {
      return (decodedLabels[labelIndex] ??= decodeRoadLabel(getBlob(labels, labelIndex)));
    } catch (cause) {
      throw new RouteError("invalidMapData", "a routing tile has a malformed label", { cause });
    }
  }

  private appendEdgeColumns(tile: RoutingTile): void {
    const firstEdge = this.edgeCount;
    this.edgeCount += tile.edgeTypes.length;
    this.arcBearings.set(tile.arcBearings, 2 * firstEdge);
    this.edgeLengths.set(tile.edgeLengths, firstEdge);
    for (const mode of TRAVEL_MODES) this.edgeLevels[mode].set(tile.edgeLevels[mode], firstEdge);
    this.edgeTiles.fill(this.tiles.length, firstEdge, this.edgeCount);
  }

  /** Returns the edges that tile `id` shares with `neighborId`; undefined when it is not loaded. */
  private getBoundaryEdges(id: TileId, neighborId: TileId): number[] | undefined {
    const tile = this.tilesByKey.get(getTileKey(id));
    const { zoom, x, y } = neighborId;
    const index = tile?.neighbors.findIndex((n) => n.zoom === zoom && n.x === x && n.y === y) ?? -1;
    return tile && (tile.boundaryEdges[index] ?? []);
  }

  /** Completes an edge that a neighbor has loaded with the second record, whose slot stays unused. */
  private mergeRecord(recordArc: number, loadedArc: number): void {
    assertValid(this.arcTails[loadedArc] === NONE, "an edge does not match the neighbor tile");
    this.arcBearings[loadedArc] = this.arcBearings[recordArc];
    const recordEdge = recordArc >> 1;
    const loadedEdge = loadedArc >> 1;
    const isStub = this.edgeLengths[recordEdge] === 0;
    if (isStub) return;
    this.edgeLengths[loadedEdge] = this.edgeLengths[recordEdge];
    this.edgeTiles[loadedEdge] = this.edgeTiles[recordEdge];
    this.edgeRecords[loadedEdge] = this.edgeRecords[recordEdge];
  }
}
