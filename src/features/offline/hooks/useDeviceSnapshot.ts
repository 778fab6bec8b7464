import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "@/src/services/ServicesContext";

const REFRESH_INTERVAL_MS = 2_000;

/** Returns the time and the free space in bytes, which have no change events, while focused. */
export function useDeviceSnapshot(): { now: number; freeSpace: number } {
  const { clock, deviceStorage } = useServices();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(clock.getTime);
  const [freeSpace, setFreeSpace] = useState(deviceStorage.getFreeSpace);

  useEffect(() => {
    if (!isFocused) return;
    function refreshSnapshot() {
      setNow(clock.getTime());
      setFreeSpace(deviceStorage.getFreeSpace());
    }
    refreshSnapshot();
    const timer = setInterval(refreshSnapshot, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, deviceStorage, isFocused]);

  return { now, freeSpace };
}
