import type { LatLon } from "@/src/types/geo.types";
import { findProjections, type MeasuredLine } from "@/src/utils/geo/measuredLine";
import { offsetPosition } from "@/src/utils/geo/spherical";

const BEARING_COUNT = 16;
const MAX_DISTANCE_M = 2000;

/**
 * Returns the shortest straight path from `start`, in steps of `stepM`, whose last `clearCount`
 * positions are more than `clearanceM` from every part of `line`.
 */
export function findDeparturePath(
  line: MeasuredLine,
  start: LatLon,
  { stepM, clearanceM, clearCount }: { stepM: number; clearanceM: number; clearCount: number },
): LatLon[] {
  const isClear = (position: LatLon) => findProjections(line, position, clearanceM).length === 0;

  for (let stepCount = clearCount; stepCount * stepM <= MAX_DISTANCE_M; stepCount++) {
    for (let bearingIndex = 0; bearingIndex < BEARING_COUNT; bearingIndex++) {
      const path = Array.from({ length: stepCount }, (_, index) =>
        offsetPosition(start, (360 * bearingIndex) / BEARING_COUNT, (index + 1) * stepM),
      );
      if (path.slice(-clearCount).every(isClear)) return path;
    }
  }
  throw new Error(`No position within ${MAX_DISTANCE_M} m is ${clearanceM} m from the line`);
}
