import { createSimulatedLocation } from "@/dev/location/createSimulatedLocation";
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

async function createFixture() {
  const clock = { getTime: Date.now };
  const location = createSimulatedLocation({
    clock,
    permission: "granted",
    position: toPosition([0, 0]),
  });
  const reroutes = [];
  const services = {
    clock,
    location,
    deviceStatus: { isOnline: createStore(true), isForeground: createStore(true) },
    settings: createStore({ voice: true, units: "metric" }),
    speech: { speak: jest.fn(), stop: jest.fn() },
    router: {
      findRoutes: () => new Promise((resolve, reject) => reroutes.push({ resolve, reject })),
    },
  };
  const controller = createNavigationController(services, createLocationPipeline(services));
  controller.startNavigation(ROUTE, createDestination(ROUTE));
  await advanceTime();

  return {
    ...services,
    controller,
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

describe("rerouting", () => {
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
