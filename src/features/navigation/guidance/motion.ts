import type { Fix } from "@/src/services/types/location.types";
import { getBearingDegrees, getDistanceM } from "@/src/utils/geo/spherical";

import type { Course, OutlierRun } from "../types/guidance.types";

const MAX_SPEED_MPS = 70;
/** A jump below this distance is position error, whatever speed it implies. */
const JUMP_TOLERANCE_M = 150;
const MIN_HEADING_SPEED_MPS = 1;
const MIN_HEADING_BASELINE_M = 20;

export function isReachable(from: Fix, to: Fix): boolean {
  const elapsedS = Math.max(0, to.ts - from.ts) / 1000;
  return getDistanceM(from, to) <= JUMP_TOLERANCE_M + MAX_SPEED_MPS * elapsedS;
}

export function extendOutlierRun(run: OutlierRun | null, fix: Fix): OutlierRun {
  return { lastFix: fix, fixCount: run && isReachable(run.lastFix, fix) ? run.fixCount + 1 : 1 };
}

/** Uses the receiver's heading while moving, and otherwise derives one from the positions. */
export function updateCourse(course: Course | null, fix: Fix): Course {
  if (fix.headingDegrees !== undefined && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS) {
    return { anchor: fix, headingDegrees: fix.headingDegrees };
  }
  if (!course) return { anchor: fix };
  return getDistanceM(course.anchor, fix) < MIN_HEADING_BASELINE_M
    ? course
    : { anchor: fix, headingDegrees: getBearingDegrees(course.anchor, fix) };
}
