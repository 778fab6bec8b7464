import type { FeatureCollection } from "geojson";

import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from "@/src/features/map/utils/overlayData";
import {
  getChordBearing,
  getPositionAt,
  type MeasuredLine,
  sliceLine,
} from "@/src/utils/geo/measuredLine";

import type { MeasuredRoute } from "../types/guidance.types";

const ARROW_ARM_LENGTH_M = 30;
const ARROWHEAD_LENGTH_M = 5;

/** A part of a line that a later part of the same line covers again. */
export interface RepeatedRange {
  fromM: number;
  toM: number;
  /** Offset at which the last repetition starts. */
  repeatedAtM: number;
}

/** Returns the segments that `line` traverses again in either direction, in line order. */
export function findRepeatedRanges({ vertices, vertexOffsetsM }: MeasuredLine): RepeatedRange[] {
  const lastOffsetsM = new Map<string, number>();
  const ranges: RepeatedRange[] = [];
  for (let index = vertices.length - 2; index >= 0; index--) {
    const [start, end] = [vertices[index], vertices[index + 1]];
    const midpointKey = `${start.lat + end.lat},${start.lon + end.lon}`;
    const [fromM, toM] = [vertexOffsetsM[index], vertexOffsetsM[index + 1]];
    const repeatedAtM = lastOffsetsM.get(midpointKey);
    if (repeatedAtM === undefined) lastOffsetsM.set(midpointKey, fromM);
    else ranges.push({ fromM, toM, repeatedAtM });
  }
  return ranges.reverse();
}

/** Covers `fromM` to `toM`, except the ranges that lie ahead of `toM` again. */
export function createTravelledOverlay(
  line: MeasuredLine,
  repeatedRanges: readonly RepeatedRange[],
  fromM: number,
  toM: number,
): FeatureCollection {
  const gaps = repeatedRanges.filter(
    (range) =>
      range.fromM < toM && range.toM > fromM && range.repeatedAtM + range.toM - range.fromM > toM,
  );
  const startsM = [fromM, ...gaps.map((gap) => gap.toM)];
  const endsM = [...gaps.map((gap) => gap.fromM), toM];
  return createFeatureCollection(
    startsM.flatMap((startM, index) =>
      startM < endsM[index] ? [createLineFeature(sliceLine(line, startM, endsM[index]))] : [],
    ),
  );
}

/** Returns the arrow through the step's maneuver, or null for the arrival. */
export function createManeuverOverlay(
  { route, line, stepOffsetsM }: MeasuredRoute,
  stepIndex: number,
): FeatureCollection | null {
  if (route.steps[stepIndex].maneuver === "arrive") return null;
  const offsetM = stepOffsetsM[stepIndex];
  const tipM = Math.min(line.lengthM, offsetM + ARROW_ARM_LENGTH_M);
  return createFeatureCollection([
    createLineFeature(sliceLine(line, offsetM - ARROW_ARM_LENGTH_M, tipM)),
    createPointFeature(getPositionAt(line, tipM), {
      bearing: getChordBearing(line, tipM - ARROWHEAD_LENGTH_M, tipM),
    }),
  ]);
}
