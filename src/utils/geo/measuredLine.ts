import type { Coordinate, LatLon } from "@/src/types/geo.types";

import {
  getBearingDegrees,
  getDistanceM,
  interpolatePosition,
  projectOntoSegment,
  toCoordinate,
  toLatLon,
} from "./spherical";
import { clamp } from "../clamp";

/** A line with linear referencing: an offset is a distance along it from its first vertex. */
export interface MeasuredLine {
  vertices: readonly LatLon[];
  vertexOffsetsM: readonly number[];
  lengthM: number;
}

export interface LineProjection {
  offsetM: number;
  /** Distance from the projected position to the line. */
  distanceM: number;
}

export function measureLine(coordinates: readonly Coordinate[]): MeasuredLine {
  if (coordinates.length < 2) {
    throw new RangeError(`coordinates has ${coordinates.length} elements; expected at least 2`);
  }
  const vertices = coordinates.map(toLatLon);
  let lengthM = 0;
  const vertexOffsetsM = vertices.map((vertex, index) => {
    if (index > 0) lengthM += getDistanceM(vertices[index - 1], vertex);
    return lengthM;
  });
  return { vertices, vertexOffsetsM, lengthM };
}

/** Returns the index of the last segment that starts at or before `offsetM`, or 0. */
function findSegmentIndex({ vertexOffsetsM }: MeasuredLine, offsetM: number): number {
  let low = 0;
  let high = vertexOffsetsM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (vertexOffsetsM[middle] <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** An `offsetM` outside the line yields its nearer end. */
export function getPositionAt(line: MeasuredLine, offsetM: number): LatLon {
  const index = findSegmentIndex(line, offsetM);
  const startM = line.vertexOffsetsM[index];
  const segmentLengthM = line.vertexOffsetsM[index + 1] - startM;
  const fraction = segmentLengthM === 0 ? 0 : (offsetM - startM) / segmentLengthM;
  const clampedFraction = clamp(fraction, 0, 1);
  return interpolatePosition(line.vertices[index], line.vertices[index + 1], clampedFraction);
}

/** Returns the bearing of the chord from `fromM` to `toM`, which smooths short segments. */
export function getChordBearing(line: MeasuredLine, fromM: number, toM: number): number {
  return getBearingDegrees(getPositionAt(line, fromM), getPositionAt(line, toM));
}

/** Returns at least two coordinates; requires `fromM <= toM`. */
export function sliceLine(line: MeasuredLine, fromM: number, toM: number): Coordinate[] {
  const innerVertices = line.vertices.slice(
    findSegmentIndex(line, fromM) + 1,
    findSegmentIndex(line, toM) + 1,
  );
  return [getPositionAt(line, fromM), ...innerVertices, getPositionAt(line, toM)].map(toCoordinate);
}

/**
 * Returns each local minimum of the distance from `position` to `line` that is within `radiusM`,
 * in line order. A line that passes `position` several times yields several projections.
 */
export function findProjections(
  line: MeasuredLine,
  position: LatLon,
  radiusM: number,
): LineProjection[] {
  const { vertices, vertexOffsetsM } = line;
  const lastIndex = vertices.length - 2;
  const projections: LineProjection[] = [];
  let isApproaching = true;

  for (let index = 0; index <= lastIndex; index++) {
    const startM = vertexOffsetsM[index];
    const endM = vertexOffsetsM[index + 1];

    // By the triangle inequality, the line stays outside the radius for the next `clearanceM`.
    const clearanceM = getDistanceM(position, vertices[index]) - radiusM;
    if (startM + clearanceM > endM) {
      index = Math.max(index, findSegmentIndex(line, startM + clearanceM) - 1);
      isApproaching = true;
      continue;
    }
    if (startM === endM && index < lastIndex) continue;

    const { fraction, distanceM } = projectOntoSegment(
      position,
      vertices[index],
      vertices[index + 1],
    );
    const isMinimum = fraction === 0 ? isApproaching : fraction < 1 || index === lastIndex;
    if (isMinimum && distanceM <= radiusM) {
      projections.push({ offsetM: startM + (endM - startM) * fraction, distanceM });
    }
    isApproaching = fraction === 1;
  }
  return projections;
}
