import type { DeviceStorage } from "@/src/services/types/offline.types";
import { createStore, type Store } from "@/src/utils/store";

export const SIMULATED_FREE_SPACE = { normal: 21_400_000_000, low: 320_000_000 };

export interface SimulatedStorage extends DeviceStorage {
  /** Replaces the device's own figure while it is not null. */
  freeSpaceOverride: Store<number | null>;
}

export function createSimulatedStorage(deviceStorage?: DeviceStorage): SimulatedStorage {
  const freeSpaceOverride = createStore<number | null>(null);
  return {
    freeSpaceOverride,
    getFreeSpace: () =>
      freeSpaceOverride.getState() ?? deviceStorage?.getFreeSpace() ?? SIMULATED_FREE_SPACE.normal,
  };
}
