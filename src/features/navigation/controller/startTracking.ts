import type { LocationPipeline } from "@/src/services/location/locationPipeline.types";
import type { Clock } from "@/src/services/types/device.types";
import type { Fix } from "@/src/services/types/location.types";
import type { Unsubscribe } from "@/src/utils/emitter";

import { TICK_INTERVAL_MS } from "../constants/guidance";

const PERMISSION_CHECK_TICK_COUNT = 5;

interface TrackingListener {
  handleFixes: (fixes: readonly Fix[]) => Promise<void>;
  /** `ts` is on the clock of the fixes, which may differ from the device's. */
  handleTick: (ts: number) => void;
}

/** Delivers high-accuracy fixes and one tick per second until the returned function is called. */
export function startTracking(
  pipeline: LocationPipeline,
  clock: Clock,
  { handleFixes, handleTick }: TrackingListener,
): Unsubscribe {
  let fixClockOffsetMs = 0;
  let tickCountSinceFix = 0;

  const removeConsumer = pipeline.addConsumer({
    accuracy: "navigation",
    continuesInBackground: true,
    handleFixes(fixes) {
      fixClockOffsetMs = fixes[fixes.length - 1].ts - clock.getTime();
      tickCountSinceFix = 0;
      return handleFixes(fixes);
    },
  });
  const tickTimer = setInterval(() => {
    tickCountSinceFix++;
    // Android's quick settings switch location off and on without backgrounding the app.
    if (tickCountSinceFix % PERMISSION_CHECK_TICK_COUNT === 0) void pipeline.refreshPermissions();
    handleTick(clock.getTime() + fixClockOffsetMs);
  }, TICK_INTERVAL_MS);

  return () => {
    removeConsumer();
    clearInterval(tickTimer);
  };
}
