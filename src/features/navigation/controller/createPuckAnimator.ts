import type { MeasuredLine } from "@/src/utils/geo/measuredLine";

import { interpolatePose, type PuckPose } from "../utils/puckPose";

/** Each frame replaces a GeoJSON source, so the rate is lower than the display's. */
const FRAME_INTERVAL_MS = 50;

interface PuckAnimator {
  getPose: () => PuckPose | null;
  /** Continues from the pose on screen. A `durationMs` of 0 jumps. */
  animateTo: (line: MeasuredLine, target: PuckPose, durationMs: number) => void;
  stopAnimation: () => void;
}

export function createPuckAnimator(drawPose: (pose: PuckPose) => void): PuckAnimator {
  let pose: PuckPose | null = null;
  let poseLine: MeasuredLine | null = null;
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function setPose(nextPose: PuckPose): void {
    pose = nextPose;
    drawPose(nextPose);
  }

  function stopAnimation(): void {
    clearInterval(frameTimer);
  }

  return {
    getPose: () => pose,
    stopAnimation,
    animateTo(line, target, durationMs) {
      stopAnimation();
      // An offset along a replaced route means nothing on the new one.
      if (pose && line !== poseLine) pose = { ...pose, offsetM: undefined };
      poseLine = line;
      if (!pose || durationMs === 0) return setPose(target);

      const startPose = pose;
      const startTime = performance.now();
      frameTimer = setInterval(() => {
        const fraction = (performance.now() - startTime) / durationMs;
        if (fraction >= 1) stopAnimation();
        setPose(interpolatePose(line, startPose, target, fraction));
      }, FRAME_INTERVAL_MS);
    },
  };
}
