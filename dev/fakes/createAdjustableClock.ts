import type { Clock } from "@/src/services/types/device.types";

export interface AdjustableClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

/** Returns a clock that runs at the real rate, from an offset that can be moved. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
