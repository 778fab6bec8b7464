import { createAnalyticsLog } from "@/dev/fakes/createAnalyticsLog";
import { createMemoryStorage } from "@/test/support/createMemoryStorage";

import { createCrashReport } from "./createCrashReport";
import { withConsent } from "./withConsent";
import { createDefaultSettings, createSettingsStore } from "../createSettingsStore";

const EVENT = { name: "navigationStarted", mode: "walk" };

function createFixture(storage = createMemoryStorage()) {
  const log = createAnalyticsLog();
  const settings = createSettingsStore(storage, createDefaultSettings("metric"));
  async function getEntries() {
    await new Promise(setImmediate);
    return log.entries.getState();
  }
  return { analytics: withConsent(log, settings), settings, getEntries };
}

test("withConsent delivers an event while analytics is on", async () => {
  const { analytics, getEntries } = createFixture();

  analytics.trackEvent(EVENT);

  expect(await getEntries()).toEqual([EVENT]);
});

test("withConsent drops pending events and crash reports once analytics is off", async () => {
  const { analytics, settings, getEntries } = createFixture();
  analytics.trackEvent(EVENT);

  void settings.updateSettings({ analytics: false });
  analytics.reportCrash({ kind: "Error", stackFrames: [] });

  expect(await getEntries()).toEqual([]);
});

test("withConsent respects a stored opt-out that has not loaded yet", async () => {
  const storage = createMemoryStorage();
  await createFixture(storage).settings.updateSettings({ analytics: false });
  const { analytics, getEntries } = createFixture(storage);

  analytics.trackEvent(EVENT);

  expect(await getEntries()).toEqual([]);
});

test("createCrashReport keeps the error's kind and stack", () => {
  expect(createCrashReport(new TypeError("failed"))).toEqual({
    kind: "TypeError",
    stackFrames: expect.arrayContaining([expect.stringContaining("analytics.test.ts")]),
  });
});

test.each([
  ["its message", new Error("No route to Casino")],
  ["a message line that looks like a frame", new Error("No route\n    at Casino")],
  ["its name", Object.assign(new Error("failed"), { name: "Casino 43.7" })],
  ["a thrown string", "Casino"],
])("createCrashReport omits a place name in %s", (_, error) => {
  expect(JSON.stringify(createCrashReport(error))).not.toContain("Casino");
});
