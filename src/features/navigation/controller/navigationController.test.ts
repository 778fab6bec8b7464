import { createSimulatedLocation } from "@/dev/location/createSimulatedLocation";
import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";
import { createLocationPipeline } from "@/src/services/location/locationPipeline";
import { RouteError } from "@/src/services/routeError";
import { createStore } from "@/src/utils/store";
import {
  createDestination,
  createFixes,
  createRoute,
  samplePath,
  START_TS,
  toPosition,
} from "@/test/support/navigationFixtures";

import { createNavigationController } from "./navigationController";

// prettier-ignore
const CORNER = [[0, 0], [0, 1000], [600, 1000]];
const ROUTE = createRoute(CORNER, { turns: [{ pointIndex: 1 }] });
// prettier-ignore
const DETOUR = createRoute([[60, 0], [600, 0], [600, 1000]], { id: "detour" });
const INSTANT = { timeScale: Infinity };

beforeEach(() => jest.useFakeTimers({ now: START_TS }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(database = createDatabase(openNodeConnection), position = [0, 0]) {
  const clock = { getTime: Date.now };
  const location = createSimulatedLocation({
    clock,
    permission: "granted",
    position: toPosition(position),
  });
  const reroutes = [];
  const services = {
    clock,
    location,
    database,
    deviceStatus: { isOnline: createStore(true), isForeground: createStore(true) },
    settings: createStore({ voice: true, units: "metric" }),
    speech: { speak: jest.fn(), stop: jest.fn() },
    router: {
      findRoutes: () => new Promise((resolve, reject) => reroutes.push({ resolve, reject })),
    },
  };
  const pipeline = createLocationPipeline(services);
  const controller = createNavigationController(services, pipeline);
  const eventTypes = [];
  controller.addEventListener(({ type }) => void eventTypes.push(type));
  await advanceTime();

  return {
    ...services,
    controller,
    eventTypes,
    reroutes,
    getState: () => controller.session.getState()?.state ?? "idle",
    leaveRoute: () => location.leaveLine(ROUTE.geometry, INSTANT),
    travelRoute: (distanceM) =>
      location.travelLine(ROUTE.geometry, { speedMps: 10, distanceM, ...INSTANT }),
    async failReroute() {
      reroutes.at(-1).reject(new RouteError("noConnection", "Offline"));
      await advanceTime();
    },
  };
}

async function createFixture(route = ROUTE) {
  const fixture = await launchApp();
  fixture.controller.startNavigation(route, createDestination(route));
  await advanceTime();
  return fixture;
}

/** Simulates process termination by clearing the timers, and launches on the same database. */
function relaunchApp({ database }, position, downtimeMs = 60_000) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + downtimeMs);
  return launchApp(database, position);
}

async function countStoredRows({ database }) {
  const rows = await database.queryRows(
    "SELECT id FROM navigation_trip UNION ALL SELECT trip_id FROM navigation_session",
  );
  return rows.length;
}

describe("startNavigation", () => {
  it("speaks the first maneuver", async () => {
    const { speech } = await createFixture();

    expect(speech.speak.mock.calls).toEqual([
      ["Head north. In 1 kilometre, turn right onto Hill Road."],
    ]);
  });

  it("ignores a second call with the same route", async () => {
    const { controller, speech } = await createFixture();

    controller.startNavigation(ROUTE, createDestination(ROUTE));

    expect(speech.speak).toHaveBeenCalledTimes(1);
  });

  it("requests navigation accuracy, also in the background", async () => {
    const { location } = await createFixture();

    expect(location.state.getState().updateOptions).toEqual({
      accuracy: "navigation",
      continuesInBackground: true,
    });
  });

  it("does not arrive early on a second route after an arrival", async () => {
    const { controller, travelRoute, getState } = await createFixture();
    await travelRoute();
    const returnRoute = createRoute(CORNER.toReversed(), { id: "return" });

    controller.startNavigation(returnRoute, createDestination(returnRoute));
    await advanceTime(3000);

    expect(getState()).toBe("navigating");
  });
});

describe("location updates", () => {
  it("stop on arrival", async () => {
    const { location, travelRoute, getState } = await createFixture();

    await travelRoute();
    await advanceTime();

    expect(getState()).toBe("arrived");
    expect(location.state.getState().updateOptions).toBeNull();
  });

  it("stop on End, together with the tick timer", async () => {
    const { controller, location } = await createFixture();

    controller.endNavigation();
    await advanceTime();

    expect(location.state.getState().updateOptions).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it("that cease make the signal weak and the progress extrapolated", async () => {
    const { controller, travelRoute } = await createFixture();
    await travelRoute(300);

    await advanceTime(10_000);

    expect(controller.session.getState().signal).toBe("weak");
    expect(controller.session.getState().progressM).toBeCloseTo(400, -1);
  });
});

describe("withdrawn permission", () => {
  it("is detected without a change of app state, and stops extrapolation", async () => {
    const { controller, location, travelRoute } = await createFixture();
    await travelRoute(300);

    location.configure({ permission: "denied" });
    await advanceTime(60_000);

    expect(controller.session.getState().progressM).toBeCloseTo(300, -1);
  });

  it("lets guidance continue once it is granted again", async () => {
    const { location, travelRoute, getState } = await createFixture();
    location.configure({ permission: "denied" });
    await advanceTime(10_000);

    location.configure({ permission: "granted" });
    await advanceTime(5000);
    await travelRoute();

    expect(getState()).toBe("arrived");
  });
});

describe("events", () => {
  it("report one start and one arrival", async () => {
    const { controller, eventTypes, travelRoute } = await createFixture();

    await travelRoute();
    controller.endNavigation();

    expect(eventTypes).toEqual(["started", "arrived"]);
  });

  it("report no arrival on End", async () => {
    const { controller, eventTypes } = await createFixture();

    controller.endNavigation();

    expect(eventTypes).toEqual(["started"]);
  });

  it("report no start on a resume", async () => {
    const { eventTypes } = await relaunchApp(await createFixture());

    expect(eventTypes).toEqual([]);
  });
});

describe("resume", () => {
  it("continues the same session to its arrival without the router", async () => {
    const fixture = await createFixture();
    const { id } = fixture.controller.session.getState();

    const { controller, reroutes, travelRoute } = await relaunchApp(fixture, [0, 600]);
    await travelRoute();

    expect(controller.session.getState()).toMatchObject({ id, state: "arrived" });
    expect(reroutes).toEqual([]);
  });

  it("does not arrive where the route passes its destination early", async () => {
    // prettier-ignore
    const route = createRoute([[0, 0], [0, 600], [200, 600], [200, 300], [15, 300]]);
    const fixture = await createFixture(route);
    await fixture.location.travelLine(route.geometry, { speedMps: 10, distanceM: 200, ...INSTANT });
    fixture.location.configure({ hasSignal: false });
    await advanceTime(120_000);

    const { controller } = await relaunchApp(fixture, [10, 300]);

    expect(controller.session.getState().state).toBe("navigating");
    expect(controller.session.getState().progressM).toBeCloseTo(300, 0);
  });

  it("uses the route of the last reroute", async () => {
    const fixture = await createFixture();
    await fixture.leaveRoute();
    fixture.reroutes[0].resolve([DETOUR]);
    await advanceTime();

    const { controller } = await relaunchApp(fixture, [60, 0]);

    expect(controller.trip.getState().route).toEqual(DETOUR);
  });

  it("deletes a trip that is more than three hours old", async () => {
    const fixture = await relaunchApp(await createFixture(), [0, 0], 3.1 * 3_600_000);

    expect(fixture.getState()).toBe("idle");
    expect(await countStoredRows(fixture)).toBe(0);
  });

  it("deletes a trip of another format version", async () => {
    const fixture = await createFixture();
    await fixture.database.executeStatement("UPDATE navigation_trip SET format_version = 2");

    expect((await relaunchApp(fixture)).getState()).toBe("idle");
  });

  it("stores the trip after a failed write", async () => {
    const fixture = await launchApp();
    jest.spyOn(fixture.database, "runTransaction").mockRejectedValueOnce(new Error("Disk full"));
    fixture.controller.startNavigation(ROUTE, createDestination(ROUTE));
    await advanceTime(5000);

    expect((await relaunchApp(fixture)).getState()).toBe("navigating");
  });

  it.each([
    ["End", ({ controller }) => controller.endNavigation()],
    ["arrival", ({ travelRoute }) => travelRoute()],
    ["eraseStoredTrip", ({ controller }) => controller.eraseStoredTrip()],
  ])("has no stored rows after %s", async (_, finishTrip) => {
    const fixture = await createFixture();

    await finishTrip(fixture);

    expect(await countStoredRows(fixture)).toBe(0);
  });
});

describe("rerouting", () => {
  it("keeps the background task pending until the router answers", async () => {
    const { deviceStatus, reroutes, leaveRoute } = await createFixture();
    const finishTask = jest.fn();
    deviceStatus.isForeground.setState(false);

    void leaveRoute().then(finishTask);
    await advanceTime();
    expect(finishTask).not.toHaveBeenCalled();
    reroutes[0].resolve([DETOUR]);
    await advanceTime();
    expect(finishTask).toHaveBeenCalled();
  });

  it("replaces the route", async () => {
    const { controller, reroutes, leaveRoute, getState } = await createFixture();
    await leaveRoute();

    reroutes[0].resolve([DETOUR]);
    await advanceTime();

    expect(controller.trip.getState().route).toBe(DETOUR);
    expect(getState()).toBe("navigating");
  });

  it("drops an answer that comes after End", async () => {
    const { controller, reroutes, leaveRoute } = await createFixture();
    await leaveRoute();
    controller.endNavigation();

    reroutes[0].resolve([DETOUR]);
    await advanceTime();

    expect(controller.trip.getState()).toBeNull();
  });

  it("drops an answer that comes after a newer request", async () => {
    const { controller, location, reroutes, leaveRoute, getState } = await createFixture();
    await leaveRoute();
    await location.setPosition(toPosition([0, 0]));
    await leaveRoute();

    reroutes[0].resolve([DETOUR]);
    await advanceTime();

    expect(controller.trip.getState().route).toBe(ROUTE);
    expect(getState()).toBe("rerouting");
  });

  it("retries 30 s after a failure", async () => {
    const { reroutes, leaveRoute, failReroute } = await createFixture();
    await leaveRoute();
    await failReroute();

    await advanceTime(29_000);
    expect(reroutes).toHaveLength(1);
    await advanceTime(1000);
    expect(reroutes).toHaveLength(2);
  });

  it("retries as soon as the connection returns", async () => {
    const { deviceStatus, reroutes, leaveRoute, failReroute } = await createFixture();
    deviceStatus.isOnline.setState(false);
    await leaveRoute();
    await failReroute();

    deviceStatus.isOnline.setState(true);

    expect(reroutes).toHaveLength(2);
  });
});

describe("voice", () => {
  it("stops at once when muted", async () => {
    const { settings, speech } = await createFixture();
    speech.stop.mockClear();

    settings.setState({ voice: false, units: "metric" });

    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  it("speaks nothing while muted", async () => {
    const { settings, speech, travelRoute } = await createFixture();
    settings.setState({ voice: false, units: "metric" });
    speech.speak.mockClear();

    await travelRoute();

    expect(speech.speak).not.toHaveBeenCalled();
  });

  it("speaks only the newest prompt of a batch", async () => {
    const { location, speech } = await createFixture();
    speech.speak.mockClear();

    // prettier-ignore
    await location.emitFixes(createFixes(samplePath([[0, 0], [0, 980]], 10), START_TS + 1000));

    expect(speech.speak.mock.calls).toEqual([["Turn right onto Hill Road."]]);
  });
});
