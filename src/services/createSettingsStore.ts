import { z } from "zod";

import { createSerialQueue } from "@/src/utils/serialQueue";
import { createStore } from "@/src/utils/store";

import type { KeyValueStorage } from "./types/device.types";
import type { Settings, SettingsStore, Units } from "./types/settings.types";

const STORAGE_KEY = "settings.v1";

export function createDefaultSettings(units: Units): Settings {
  return {
    activeSkinId: "coast",
    activeLookId: "coast-daytime",
    units,
    travelMode: "drive",
    voice: true,
    fogEnabled: true,
    recordJourney: true,
    analytics: true,
    hasCompletedOnboarding: false,
    hasAskedBackgroundLocation: false,
  };
}

/** A field that is missing or invalid takes its default, so one bad value discards no other. */
function createSettingsSchema(defaults: Settings) {
  return z.object({
    activeSkinId: z.string().catch(defaults.activeSkinId),
    activeLookId: z.string().catch(defaults.activeLookId),
    units: z.enum(["metric", "imperial"]).catch(defaults.units),
    travelMode: z.enum(["drive", "walk", "cycle"]).catch(defaults.travelMode),
    voice: z.boolean().catch(defaults.voice),
    fogEnabled: z.boolean().catch(defaults.fogEnabled),
    recordJourney: z.boolean().catch(defaults.recordJourney),
    analytics: z.boolean().catch(defaults.analytics),
    hasCompletedOnboarding: z.boolean().catch(defaults.hasCompletedOnboarding),
    hasAskedBackgroundLocation: z.boolean().catch(defaults.hasAskedBackgroundLocation),
  });
}

export function createSettingsStore(storage: KeyValueStorage, defaults: Settings): SettingsStore {
  const store = createStore(defaults);
  const enqueueTask = createSerialQueue();
  let isLoaded = false;
  let changesBeforeLoad: Partial<Settings> = {};

  async function loadSettings(): Promise<void> {
    if (isLoaded) return;
    const json = await storage.getItem(STORAGE_KEY);
    const storedSettings = createSettingsSchema(defaults).parse(JSON.parse(json ?? "{}"));
    isLoaded = true;
    store.setState({ ...storedSettings, ...changesBeforeLoad });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    waitUntilLoaded: () => enqueueTask(loadSettings),
    updateSettings(changes) {
      if (!isLoaded) changesBeforeLoad = { ...changesBeforeLoad, ...changes };
      store.setState({ ...store.getState(), ...changes });
      return enqueueTask(async () => {
        await loadSettings();
        await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
      });
    },
  };
}
