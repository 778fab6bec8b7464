import type { TravelMode } from "@/src/services/types/router.types";
import type { Coordinate } from "@/src/types/geo.types";

import { RoadTypeTable } from "./RoadTypeTable";
import { mapTravelModes, type RoadType, type Traversal } from "../format/roadType";
import { BEARING_STEP_COUNT, LENGTH_UNITS_PER_METER, UNITS_PER_DEGREE } from "../format/units";

/**
 * In place of a node or an arc: there is none, or its tile is not loaded. Hot loops test the sign
 * instead, because a bundler turns each use of an import into a property lookup.
 */
export const NONE = -1;

/** Two arc indices below this limit fit in one exact double. */
export const ARC_LIMIT = 2 ** 26;

export function getTurnKey(entryArc: number, exitArc: number): number {
  return entryArc * ARC_LIMIT + exitArc;
}

/**
 * A road graph in flat typed arrays, shared by the build and the app.
 *
 * Edge `e` has two arcs: `2e` along its stored direction and `2e + 1` against it. So `arc ^ 1` is
 * the reverse of `arc`, and `arc >> 1` is its edge. An arc leaves its tail and reaches its head.
 * The arcs that leave a node form a linked list: `nodeFirstArcs[node]`, then `arcNexts[arc]`.
 */
export class RoadNetwork {
  nodeCount = 0;
  edgeCount = 0;
  readonly nodeLons: Int32Array;
  readonly nodeLats: Int32Array;
  readonly nodeFlags: Uint8Array;
  readonly nodeFirstArcs: Int32Array;
  readonly arcTails: Int32Array;
  readonly arcNexts: Int32Array;
  /** The direction in which each arc leaves its tail. */
  readonly arcBearings: Uint8Array;
  /** `2 * typeIndex + direction`, the index into the cost columns of `roadTypes`. */
  readonly arcTypes: Int32Array;
  readonly edgeLengths: Int32Array;
  readonly edgeLevels: Record<TravelMode, Uint8Array>;
  /** Turn rule flags by `getTurnKey`. */
  readonly turnRules = new Map<number, number>();
  readonly roadTypes: RoadTypeTable;

  constructor(nodeCapacity: number, edgeCapacity: number, roadTypes = new RoadTypeTable()) {
    this.nodeLons = new Int32Array(nodeCapacity);
    this.nodeLats = new Int32Array(nodeCapacity);
    this.nodeFlags = new Uint8Array(nodeCapacity);
    this.nodeFirstArcs = new Int32Array(nodeCapacity);
    this.arcTails = new Int32Array(2 * edgeCapacity);
    this.arcNexts = new Int32Array(2 * edgeCapacity);
    this.arcBearings = new Uint8Array(2 * edgeCapacity);
    this.arcTypes = new Int32Array(2 * edgeCapacity);
    this.edgeLengths = new Int32Array(edgeCapacity);
    this.edgeLevels = mapTravelModes(() => new Uint8Array(edgeCapacity));
    this.roadTypes = roadTypes;
  }

  /** Appends nodes without arcs, and returns the index of the first. */
  appendNodes(lons: Int32Array, lats: Int32Array, flags: Uint8Array): number {
    const firstNode = this.nodeCount;
    this.nodeCount += flags.length;
    this.nodeLons.set(lons, firstNode);
    this.nodeLats.set(lats, firstNode);
    this.nodeFlags.set(flags, firstNode);
    this.nodeFirstArcs.fill(NONE, firstNode, this.nodeCount);
    return firstNode;
  }

  attachArc(arc: number, tail: number, typeIndex: number): void {
    this.arcTails[arc] = tail;
    this.arcNexts[arc] = this.nodeFirstArcs[tail];
    this.nodeFirstArcs[tail] = arc;
    this.arcTypes[arc] = 2 * typeIndex + (arc & 1);
    this.arcTypes[arc ^ 1] = this.arcTypes[arc] ^ 1;
  }

  getArcsFrom(node: number): number[] {
    const arcs: number[] = [];
    for (let arc = this.nodeFirstArcs[node]; arc !== NONE; arc = this.arcNexts[arc]) arcs.push(arc);
    return arcs;
  }

  getHead(arc: number): number {
    return this.arcTails[arc ^ 1];
  }

  getCoordinate(node: number): Coordinate {
    return [this.nodeLons[node] / UNITS_PER_DEGREE, this.nodeLats[node] / UNITS_PER_DEGREE];
  }

  getLengthM(arc: number): number {
    return this.edgeLengths[arc >> 1] / LENGTH_UNITS_PER_METER;
  }

  getBearingDegrees(arc: number): number {
    return (this.arcBearings[arc] * 360) / BEARING_STEP_COUNT;
  }

  getRoadType(arc: number): RoadType {
    return this.roadTypes.types[this.arcTypes[arc] >> 1];
  }

  /** Returns null when `mode` may not travel along `arc`. */
  getTraversal(arc: number, mode: TravelMode): Traversal | null {
    return this.getRoadType(arc).traversals[arc & 1][mode];
  }
}
