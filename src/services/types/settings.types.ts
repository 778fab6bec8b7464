import type { ReadableStore } from "@/src/utils/store";

export type Units = "metric" | "imperial";

export interface Settings {
  activeSkinId: string;
  activeLookId: string;
  units: Units;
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
