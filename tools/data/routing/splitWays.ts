import { NODE_FLAGS } from "@/src/features/routing/engine/format/flags";
import { MAX_EDGE_LENGTH_M } from "@/src/features/routing/engine/format/hierarchy";
import { NONE } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { Coordinate } from "@/src/types/geo.types";
import {
  getDistanceM,
  interpolatePosition,
  toCoordinate,
  toLatLon,
} from "@/src/utils/geo/spherical";

import { EdgeList } from "./EdgeList";
import type { RoadSource } from "./readRoadSource";
import { classifyWay } from "./rules/classifyWay";
import { getDurationS } from "./rules/speedTags";

const MAX_FERRY_SPEED_KMH = 100;

interface Vertex {
  /** `NONE` for a vertex that was interpolated into a long segment. */
  point: number;
  coordinate: Coordinate;
  /** From the previous vertex. */
  segmentM: number;
}

export interface SplitWays {
  edgeList: EdgeList;
  /** The graph node of each point; `NONE` for a point inside an edge. */
  pointNodes: Int32Array;
}

/** Returns the runs of a way's points that have coordinates; a missing node interrupts the way. */
function getVertexRuns(source: RoadSource, way: number, maxSegmentM: number): Vertex[][] {
  const runs: Vertex[][] = [[]];
  for (const point of source.wayPoints.subarray(
    source.wayOffsets[way],
    source.wayOffsets[way + 1],
  )) {
    const coordinate = source.points.getCoordinateAt(point);
    const run = runs[runs.length - 1];
    const previous = run.at(-1);
    if (!coordinate) runs.push([]);
    else if (!previous) run.push({ point, coordinate, segmentM: 0 });
    else if (point !== previous.point) {
      const [start, end] = [toLatLon(previous.coordinate), toLatLon(coordinate)];
      const distanceM = getDistanceM(start, end);
      const partCount = Math.max(1, Math.ceil(distanceM / maxSegmentM));
      const segmentM = distanceM / partCount;
      for (let part = 1; part < partCount; part++) {
        const position = interpolatePosition(start, end, part / partCount);
        run.push({ point: NONE, coordinate: toCoordinate(position), segmentM });
      }
      run.push({ point, coordinate, segmentM });
    }
  }
  return runs.filter((run) => run.length > 1);
}

/** Returns the way's type; a ferry with a `duration` gets one with the speed that this implies. */
function getTypeIndex(source: RoadSource, way: number, runs: Vertex[][]): number {
  const tags = source.ferryTags.get(way);
  const durationS = tags && getDurationS(tags);
  if (!tags || !durationS) return source.wayTypes[way];
  const lengthM = runs.flat().reduce((sum, { segmentM }) => sum + segmentM, 0);
  const roadType = classifyWay(tags, Math.min(MAX_FERRY_SPEED_KMH, (3.6 * lengthM) / durationS));
  return roadType ? source.roadTypes.addType(roadType) : source.wayTypes[way];
}

/** Cuts ways into edges at junctions, barriers and signals, and at `MAX_EDGE_LENGTH_M`. */
export function splitWays(source: RoadSource): SplitWays {
  const { pointFlags, pointBarriers } = source;
  const edgeList = new EdgeList();
  const pointNodes = new Int32Array(source.points.size).fill(NONE);
  const useCounts = new Uint8ClampedArray(source.points.size);
  for (const point of source.wayPoints) useCounts[point]++;

  function getNode({ point, coordinate }: Vertex): number {
    if (point === NONE) return edgeList.addNode(coordinate, NODE_FLAGS.isInterpolated);
    if (pointNodes[point] === NONE)
      pointNodes[point] = edgeList.addNode(coordinate, pointFlags[point]);
    return pointNodes[point];
  }

  function addRun(run: Vertex[], way: number, typeIndex: number, maxLengthM: number): void {
    let startIndex = 0;
    let from = getNode(run[0]);
    let lengthM = 0;
    for (let index = 1; index < run.length; index++) {
      const { point, segmentM } = run[index];
      const next = run[index + 1];
      lengthM += segmentM;
      const isEdgeEnd =
        !next ||
        point === NONE ||
        useCounts[point] > 1 ||
        (pointFlags[point] | pointBarriers[point]) !== 0 ||
        lengthM + next.segmentM > maxLengthM ||
        // An edge never returns to its own start.
        (next.point !== NONE && next.point === run[startIndex].point);
      if (!isEdgeEnd) continue;

      const to = getNode(run[index]);
      const line = run.slice(startIndex, index + 1).map(({ coordinate }) => coordinate);
      edgeList.addEdge({ from, to, line, lengthM, way, typeIndex });
      [startIndex, from, lengthM] = [index, to, 0];
    }
  }

  for (let way = 0; way < source.wayIds.length; way++) {
    const maxLengthM = source.ferryTags.has(way) ? Infinity : MAX_EDGE_LENGTH_M;
    const runs = getVertexRuns(source, way, maxLengthM);
    const typeIndex = getTypeIndex(source, way, runs);
    for (const run of runs) addRun(run, way, typeIndex, maxLengthM);
  }
  return { edgeList, pointNodes };
}
