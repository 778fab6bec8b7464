import {
  advanceTimers,
  DETOUR,
  relaunchApp,
  startNavigationFixture,
} from "@/test/support/navigationControllerFixture";
import {
  CORNER,
  CORNER_ROUTE,
  createDestination,
  createFixes,
  createRoute,
  samplePath,
  START_TS,
  toPosition,
} from "@/test/support/navigationFixtures";

beforeEach(() => jest.useFakeTimers({ now: START_TS }));
afterEach(() => jest.useRealTimers());

describe("startNavigation", () => {
  it("speaks the first maneuver", async () => {
    const { speech } = await startNavigationFixture();

    expect(speech.speakText.mock.calls).toEqual([
      ["Head north. In 1 kilometre, turn right onto Hill Road."],
    ]);
  });

  it("ignores a second call with the same route", async () => {
    const { controller, speech } = await startNavigationFixture();

    controller.startNavigation(CORNER_ROUTE, createDestination(CORNER_ROUTE));

    expect(speech.speakText).toHaveBeenCalledTimes(1);
  });

  it("requests navigation accuracy, also in the background", async () => {
    const { location } = await startNavigationFixture();

    expect(location.state.getState().updateOptions).toEqual({
      accuracy: "navigation",
      continuesInBackground: true,
    });
  });

  it("does not arrive early on a second route after an arrival", async () => {
    const { controller, travelRoute, getState } = await startNavigationFixture();
    await travelRoute();
    const returnRoute = createRoute(CORNER.toReversed(), { id: "return" });

    controller.startNavigation(returnRoute, createDestination(returnRoute));
    await advanceTimers(3000);

    expect(getState()).toBe("navigating");
  });
});

describe("location updates", () => {
  it("stop on arrival", async () => {
    const { location, travelRoute, getState } = await startNavigationFixture();

    await travelRoute();
    await advanceTimers();

    expect(getState()).toBe("arrived");
    expect(location.state.getState().updateOptions).toBeNull();
  });

  it("stop on End", async () => {
    const { controller, location } = await startNavigationFixture();

    controller.endNavigation();
    await advanceTimers();

    expect(location.state.getState().updateOptions).toBeNull();
  });

  it("leave no tick timer after End", async () => {
    const { controller } = await startNavigationFixture();

    controller.endNavigation();
    await advanceTimers();

    expect(jest.getTimerCount()).toBe(0);
  });

  it("that cease make the signal weak and the progress extrapolated", async () => {
    const { controller, travelRoute } = await startNavigationFixture();
    await travelRoute(300);

    await advanceTimers(10_000);

    expect(controller.session.getState().signal).toBe("weak");
    expect(controller.session.getState().progressM).toBeCloseTo(400, -1);
  });
});

describe("withdrawn permission", () => {
  it("is detected without a change of app state, and stops extrapolation", async () => {
    const { controller, location, travelRoute } = await startNavigationFixture();
    await travelRoute(300);

    location.setConditions({ permission: "denied" });
    await advanceTimers(60_000);

    expect(controller.session.getState().progressM).toBeCloseTo(300, -1);
  });

  it("lets guidance continue once it is granted again", async () => {
    const { location, travelRoute, getState } = await startNavigationFixture();
    location.setConditions({ permission: "denied" });
    await advanceTimers(10_000);

    location.setConditions({ permission: "granted" });
    await advanceTimers(5000);
    await travelRoute();

    expect(getState()).toBe("arrived");
  });
});

describe("events", () => {
  it("report one start and one arrival", async () => {
    const { controller, eventTypes, travelRoute } = await startNavigationFixture();

    await travelRoute();
    controller.endNavigation();

    expect(eventTypes).toEqual(["started", "arrived"]);
  });

  it("report no arrival on End", async () => {
    const { controller, eventTypes } = await startNavigationFixture();

    controller.endNavigation();

    expect(eventTypes).toEqual(["started"]);
  });

  it("report no start on a resume", async () => {
    const { eventTypes } = await relaunchApp(await startNavigationFixture());

    expect(eventTypes).toEqual([]);
  });
});

describe("rerouting", () => {
  it("keeps the background task pending until the router answers", async () => {
    const { deviceStatus, reroutes, leaveRoute } = await startNavigationFixture();
    const finishTask = jest.fn();
    deviceStatus.isForeground.setState(false);

    void leaveRoute().then(finishTask);
    await advanceTimers();
    expect(finishTask).not.toHaveBeenCalled();
    reroutes[0].resolve([DETOUR]);
    await advanceTimers();
    expect(finishTask).toHaveBeenCalled();
  });

  it("replaces the route", async () => {
    const { controller, reroutes, leaveRoute, getState } = await startNavigationFixture();
    await leaveRoute();

    reroutes[0].resolve([DETOUR]);
    await advanceTimers();

    expect(controller.trip.getState().route).toBe(DETOUR);
    expect(getState()).toBe("navigating");
  });

  it("drops an answer that comes after End", async () => {
    const { controller, reroutes, leaveRoute } = await startNavigationFixture();
    await leaveRoute();
    controller.endNavigation();

    reroutes[0].resolve([DETOUR]);
    await advanceTimers();

    expect(controller.trip.getState()).toBeNull();
  });

  it("drops an answer that comes after a newer request", async () => {
    const { controller, location, reroutes, leaveRoute, getState } = await startNavigationFixture();
    await leaveRoute();
    await location.setPosition(toPosition([0, 0]));
    await leaveRoute();

    reroutes[0].resolve([DETOUR]);
    await advanceTimers();

    expect(controller.trip.getState().route).toBe(CORNER_ROUTE);
    expect(getState()).toBe("rerouting");
  });

  it("retries 30 s after a failure", async () => {
    const { reroutes, leaveRoute, failReroute } = await startNavigationFixture();
    await leaveRoute();
    await failReroute();

    await advanceTimers(29_000);
    expect(reroutes).toHaveLength(1);
    await advanceTimers(1000);
    expect(reroutes).toHaveLength(2);
  });

  it("retries as soon as the connection returns", async () => {
    const { deviceStatus, reroutes, leaveRoute, failReroute } = await startNavigationFixture();
    deviceStatus.isOnline.setState(false);
    await leaveRoute();
    await failReroute();

    deviceStatus.isOnline.setState(true);

    expect(reroutes).toHaveLength(2);
  });
});

describe("voice", () => {
  it("stops at once when muted", async () => {
    const { settings, speech } = await startNavigationFixture();
    speech.stopSpeaking.mockClear();

    settings.setState({ voice: false, units: "metric" });

    expect(speech.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it("speaks nothing while muted", async () => {
    const { settings, speech, travelRoute } = await startNavigationFixture();
    settings.setState({ voice: false, units: "metric" });
    speech.speakText.mockClear();

    await travelRoute();

    expect(speech.speakText).not.toHaveBeenCalled();
  });

  it("speaks only the newest prompt of a batch", async () => {
    const { location, speech } = await startNavigationFixture();
    speech.speakText.mockClear();

    // prettier-ignore
    await location.emitFixes(createFixes(samplePath([[0, 0], [0, 980]], 10), START_TS + 1000));

    expect(speech.speakText.mock.calls).toEqual([["Turn right onto Hill Road."]]);
  });
});
