import type { ReadableStore } from "@/src/utils/store";

import type { TravelMode } from "./router.types";

export type Units = "metric" | "imperial";

export interface Settings {
  activeSkinId: string;
  activeLookId: string;
  units: Units;
  travelMode: TravelMode;
  voice: boolean;
  fogEnabled: boolean;
  recordJourney: boolean;
  analytics: boolean;
  hasCompletedOnboarding: boolean;
  hasAskedBackgroundLocation: boolean;
}

export interface SettingsStore extends ReadableStore<Settings> {
  /** Resolves once the stored values have replaced the defaults. */
  waitUntilLoaded: () => Promise<void>;
  /** Applies `changes` synchronously, and resolves once they are stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}
