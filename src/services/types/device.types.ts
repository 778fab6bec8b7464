import type { ReadableStore } from "@/src/utils/store";

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
}

export interface DeviceStatus {
  isOnline: ReadableStore<boolean>;
  isForeground: ReadableStore<boolean>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
