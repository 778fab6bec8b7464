import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";
import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { createJourneyFixture, createWalk, getNoon } from "@/test/support/journeyFixtures";
import { createDestination, createRoute } from "@/test/support/navigationFixtures";

import { getRecordingFailure, startRecorder } from "./recorder";

beforeEach(() => jest.useFakeTimers({ now: getNoon(1) }));
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the recorder with no component, as a background launch does. */
async function launchRecorder(options = {}) {
  const fixture = createJourneyFixture(options);
  const { location, services } = fixture;

  /** Suppresses the fix that the simulator emits whenever updates start. */
  async function applyWithoutFix(change) {
    location.setConditions({ hasSignal: false });
    await change();
    await flushPromises();
    location.setConditions({ hasSignal: true });
  }

  await applyWithoutFix(() => startRecorder(services));
  return {
    ...fixture,
    updateSettings: (changes) => applyWithoutFix(() => services.settings.updateSettings(changes)),
    getUpdateOptions: () => location.state.getState().updateOptions,
  };
}

describe("settings", () => {
  test.each([
    { fogEnabled: true, recordJourney: true },
    { fogEnabled: true, recordJourney: false },
    { fogEnabled: false, recordJourney: true },
  ])("records what is switched on: %o", async (settings) => {
    const { location, getTotals } = await launchRecorder({ settings });

    await location.emitFixes(createWalk());

    const { exploredAreaKm2, distanceM } = await getTotals();
    expect({ fogEnabled: exploredAreaKm2 > 0, recordJourney: distanceM > 0 }).toEqual(settings);
  });

  test("location updates stop when both are switched off", async () => {
    const { updateSettings, getUpdateOptions } = await launchRecorder();
    expect(getUpdateOptions()).not.toBeNull();

    await updateSettings({ fogEnabled: false, recordJourney: false });

    expect(getUpdateOptions()).toBeNull();
  });

  test.each([true, false])(
    "no line joins the two sides of a pause in recording (fogEnabled: %s)",
    async (fogEnabled) => {
      const { updateSettings, location, journey } = await launchRecorder({
        settings: { fogEnabled },
      });
      const walk = createWalk();

      await location.emitFixes(walk.slice(0, 40));
      await updateSettings({ recordJourney: false });
      await location.emitFixes(walk.slice(40, 60));
      await updateSettings({ recordJourney: true });
      await location.emitFixes(walk.slice(60));

      expect(await journey.getDaySegments("2026-03-01")).toHaveLength(2);
    },
  );

  test("background updates start only once they are permitted", async () => {
    const { services, getUpdateOptions } = await launchRecorder();
    expect(getUpdateOptions().continuesInBackground).toBe(false);

    await getLocationPipeline(services).requestBackgroundPermission();
    await flushPromises();

    expect(getUpdateOptions().continuesInBackground).toBe(true);
  });
});

describe("transactions", () => {
  function failInserts({ database }, table) {
    return database.executeScript(
      `CREATE TRIGGER fail BEFORE INSERT ON ${table} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );
  }

  test("a segment continues after a restart", async () => {
    const walk = createWalk();
    const { services, location } = await launchRecorder();
    await location.emitFixes(walk.slice(0, 50));

    const restarted = await launchRecorder({ services: { database: services.database } });
    await restarted.location.emitFixes(walk.slice(50));

    expect(await restarted.journey.getDaySegments("2026-03-01")).toHaveLength(1);
    expect((await restarted.getTotals()).distanceM).toBeGreaterThan(580);
  });

  test.each(["track_points", "recorder_state", "journey_days", "earned_achievements"])(
    "a failed write to %s leaves nothing of the batch",
    async (table) => {
      const { services, location, journey } = await launchRecorder();
      const emptyOverview = await journey.getOverview();
      await failInserts(services, table);

      await location.emitFixes(createWalk());

      expect(await journey.getOverview()).toEqual(emptyOverview);
      expect(await journey.getDaySegments("2026-03-01")).toEqual([]);
    },
  );

  test("a failure is reported until a write succeeds", async () => {
    const { services, location } = await launchRecorder();
    const walk = createWalk();
    await failInserts(services, "recorder_state");

    await location.emitFixes(walk.slice(0, 50));
    expect(getRecordingFailure(services).getState()).toBe(true);

    await services.database.executeScript("DROP TRIGGER fail");
    await location.emitFixes(walk.slice(50));
    expect(getRecordingFailure(services).getState()).toBe(false);
  });

  test("the fog is notified only when a fix explores new cells", async () => {
    const { services, location } = await launchRecorder();
    const [fix] = createWalk();
    const listener = jest.fn();
    getExploredCells(services).subscribe(listener);

    await location.emitFixes([fix]);
    await location.emitFixes([{ ...fix, ts: fix.ts + 1000 }]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test("a launch and its fixes scan no table that grows with the journey", async () => {
  const connection = await openNodeConnection();
  const database = createDatabase(async () => connection);
  const walk = createWalk({ distanceM: 400 });
  await (await launchRecorder({ services: { database } })).location.emitFixes(walk.slice(0, 1));
  const spies = ["queryRows", "executeStatement"].map((method) => jest.spyOn(connection, method));

  await (await launchRecorder({ services: { database } })).location.emitFixes(walk.slice(1));

  const steps = [];
  for (const [sql, parameters] of spies.flatMap((spy) => [...spy.mock.calls])) {
    steps.push(...(await connection.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  const details = steps.map((step) => step.detail).join("\n");
  expect(details).toMatch(/^SEARCH track_segments/m);
  expect(details).not.toMatch(/^SCAN (track|explored|journey|country|completed)_/m);
});

describe("navigations", () => {
  // prettier-ignore
  const route = createRoute([[0, 0], [0, 300]]);

  async function simulateNavigation(distanceM, settings = {}) {
    const { services, location, journey } = await launchRecorder({ settings });
    const navigation = getNavigationController(services);
    await location.setPosition(route.request.origin);
    navigation.startNavigation(route, createDestination(route));
    await flushPromises();
    await location.travelLine(route.geometry, { speedMps: 10, distanceM, timeScale: Infinity });
    navigation.endNavigation();
    return journey.getOverview();
  }

  test("an arrival counts as a route and earns the first navigation", async () => {
    const { days, achievements } = await simulateNavigation(Infinity);

    expect(days[0].routeCount).toBe(1);
    expect(achievements[0]).toMatchObject({ id: "first-navigation", earnedAt: expect.any(Number) });
  });

  test("a navigation that is ended early does not count", async () => {
    expect((await simulateNavigation(100)).days[0].routeCount).toBe(0);
  });

  test("an arrival is not recorded while journey recording is off", async () => {
    expect((await simulateNavigation(Infinity, { recordJourney: false })).days).toEqual([]);
  });
});
