import { createMemoryStorage } from "@/test/support/createMemoryStorage";

import { createDefaultSettings, createSettingsStore } from "./createSettingsStore";

const DEFAULTS = createDefaultSettings("metric");

async function loadSettings(storage) {
  const settings = createSettingsStore(storage, DEFAULTS);
  await settings.waitUntilLoaded();
  return settings.getState();
}

test("updateSettings applies a change before it is stored", () => {
  const settings = createSettingsStore(createMemoryStorage(), DEFAULTS);

  void settings.updateSettings({ voice: false });

  expect(settings.getState().voice).toBe(false);
});

test("an update before loading keeps the other stored values", async () => {
  const storage = createMemoryStorage();
  await createSettingsStore(storage, DEFAULTS).updateSettings({ units: "imperial" });

  await createSettingsStore(storage, DEFAULTS).updateSettings({ voice: false });

  expect(await loadSettings(storage)).toEqual({ ...DEFAULTS, units: "imperial", voice: false });
});

test("an invalid stored value takes its default and keeps the others", async () => {
  const storage = createMemoryStorage();
  await storage.setItem("settings.v1", JSON.stringify({ units: "furlongs", voice: false }));

  expect(await loadSettings(storage)).toEqual({ ...DEFAULTS, voice: false });
});
