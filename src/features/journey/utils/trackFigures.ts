import { getDistanceM } from "@/src/utils/geo/spherical";

import type { TrackPoint } from "../types/journey.types";

/** A step between two points that is slower than this contains a stop. */
const MIN_MOVING_SPEED_MPS = 0.5;

/** Sums the time between the points of each segment. A stop counts only as a slow walk. */
export function getMovingDurationS(segments: TrackPoint[][]): number {
  let durationS = 0;
  for (const segment of segments) {
    for (let index = 1; index < segment.length; index++) {
      const [from, to] = [segment[index - 1], segment[index]];
      durationS += Math.min(
        (to.ts - from.ts) / 1000,
        getDistanceM(from, to) / MIN_MOVING_SPEED_MPS,
      );
    }
  }
  return durationS;
}
