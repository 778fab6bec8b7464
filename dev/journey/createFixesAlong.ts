import type { Fix } from "@/src/services/types/location.types";
import type { Coordinate } from "@/src/types/geo.types";
import { getPositionAt, measureLine } from "@/src/utils/geo/measuredLine";

export const WALKING_SPEED_MPS = 1.4;

interface Options {
  startTs: number;
  speedMps?: number;
  intervalMs?: number;
}

/** Returns the accurate fixes of a phone that travels `coordinates` from end to end. */
export function createFixesAlong(
  coordinates: readonly Coordinate[],
  { startTs, speedMps = WALKING_SPEED_MPS, intervalMs = 4000 }: Options,
): Fix[] {
  const line = measureLine(coordinates);
  const stepM = (speedMps * intervalMs) / 1000;
  return Array.from({ length: Math.ceil(line.lengthM / stepM) + 1 }, (_, index) => ({
    ...getPositionAt(line, Math.min(line.lengthM, index * stepM)),
    accuracyM: 10,
    ts: startTs + index * intervalMs,
  }));
}
