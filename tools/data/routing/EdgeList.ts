import { encodeEdgeShape } from "@/src/features/routing/engine/format/edgeShape";
import {
  BEARING_STEP_COUNT,
  LENGTH_UNITS_PER_METER,
  UNITS_PER_DEGREE,
} from "@/src/features/routing/engine/format/units";
import { ARC_LIMIT, RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { RoadTypeTable } from "@/src/features/routing/engine/graph/RoadTypeTable";
import type { Coordinate } from "@/src/types/geo.types";
import {
  getBearingDegrees,
  getDistanceM,
  interpolatePosition,
  toLatLon,
} from "@/src/utils/geo/spherical";

import { BlobColumnBuilder } from "./BlobColumnBuilder";
import { GrowableArray } from "../osm/GrowableArray";

/** A bearing is measured to the point this far along the edge, which smooths mapping noise. */
const BEARING_DISTANCE_M = 15;

function measureBearing(line: readonly Coordinate[]): number {
  const start = toLatLon(line[0]);
  let target = start;
  let remainingM = BEARING_DISTANCE_M;
  for (let index = 1; index < line.length && remainingM > 0; index++) {
    const point = toLatLon(line[index]);
    const segmentM = getDistanceM(target, point);
    target =
      segmentM > remainingM ? interpolatePosition(target, point, remainingM / segmentM) : point;
    remainingM -= segmentM;
  }
  const stepCount = Math.round((getBearingDegrees(start, target) * BEARING_STEP_COUNT) / 360);
  return stepCount % BEARING_STEP_COUNT;
}

interface NewEdge {
  from: number;
  to: number;
  line: Coordinate[];
  lengthM: number;
  way: number;
  typeIndex: number;
}

/** The nodes and edges of a network under construction. Arcs are numbered as in `RoadNetwork`. */
export class EdgeList {
  readonly arcTails = new GrowableArray(Int32Array);
  readonly edgeWays = new GrowableArray(Int32Array);
  readonly edgeTypes = new GrowableArray(Int32Array);
  readonly edgeShapes = new BlobColumnBuilder();
  /** For each copy that `copyEdge` made, the edge that it copies. */
  readonly originalEdges = new Map<number, number>();
  private readonly nodeLons = new GrowableArray(Int32Array);
  private readonly nodeLats = new GrowableArray(Int32Array);
  private readonly nodeFlags = new GrowableArray(Uint8Array);
  private readonly arcBearings = new GrowableArray(Uint8Array);
  private readonly edgeLengths = new GrowableArray(Int32Array);

  addNode([lon, lat]: Coordinate, flags: number): number {
    this.nodeLons.push(Math.round(lon * UNITS_PER_DEGREE));
    this.nodeLats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.nodeFlags.push(flags);
    return this.nodeFlags.length - 1;
  }

  addEdge({ from, to, line, lengthM, way, typeIndex }: NewEdge): void {
    this.arcTails.push(from);
    this.arcTails.push(to);
    this.arcBearings.push(measureBearing(line));
    this.arcBearings.push(measureBearing([...line].reverse()));
    this.edgeLengths.push(Math.max(1, Math.round(lengthM * LENGTH_UNITS_PER_METER)));
    this.edgeWays.push(way);
    this.edgeTypes.push(typeIndex);
    this.edgeShapes.push(encodeEdgeShape(line));
  }

  /** Adds an edge that differs from `edge` only in its type, and returns its index. */
  copyEdge(edge: number, typeIndex: number): number {
    for (const arc of [2 * edge, 2 * edge + 1]) {
      this.arcTails.push(this.arcTails.get(arc));
      this.arcBearings.push(this.arcBearings.get(arc));
    }
    this.edgeLengths.push(this.edgeLengths.get(edge));
    this.edgeWays.push(this.edgeWays.get(edge));
    this.edgeTypes.push(typeIndex);
    const copy = this.edgeShapes.push(this.edgeShapes.get(edge));
    this.originalEdges.set(copy, edge);
    return copy;
  }

  createNetwork(roadTypes: RoadTypeTable): RoadNetwork {
    const edgeCount = this.edgeTypes.length;
    if (2 * edgeCount > ARC_LIMIT) {
      throw new Error(`the extract has ${edgeCount} road edges; the limit is ${ARC_LIMIT / 2}`);
    }
    const network = new RoadNetwork(this.nodeFlags.length, edgeCount, roadTypes);
    network.appendNodes(this.nodeLons.toArray(), this.nodeLats.toArray(), this.nodeFlags.toArray());
    network.edgeCount = edgeCount;
    network.arcBearings.set(this.arcBearings.toArray());
    network.edgeLengths.set(this.edgeLengths.toArray());
    for (let arc = 0; arc < 2 * edgeCount; arc++) {
      network.attachArc(arc, this.arcTails.get(arc), this.edgeTypes.get(arc >> 1));
    }
    return network;
  }
}
