import {
  advanceTimers,
  countStoredRows,
  DETOUR,
  INSTANT,
  launchApp,
  relaunchApp,
  startNavigationFixture,
} from "@/test/support/navigationControllerFixture";
import {
  CORNER_ROUTE,
  createDestination,
  createRoute,
  START_TS,
} from "@/test/support/navigationFixtures";

beforeEach(() => jest.useFakeTimers({ now: START_TS }));
afterEach(() => jest.useRealTimers());

describe("resume", () => {
  it("continues the same session to its arrival without the router", async () => {
    const fixture = await startNavigationFixture();
    const { id } = fixture.controller.session.getState();

    const { controller, reroutes, travelRoute } = await relaunchApp(fixture, [0, 600]);
    await travelRoute();

    expect(controller.session.getState()).toMatchObject({ id, state: "arrived" });
    expect(reroutes).toEqual([]);
  });

  it("does not arrive where the route passes its destination early", async () => {
    // prettier-ignore
    const route = createRoute([[0, 0], [0, 600], [200, 600], [200, 300], [15, 300]]);
    const fixture = await startNavigationFixture(route);
    await fixture.location.travelLine(route.geometry, { speedMps: 10, distanceM: 200, ...INSTANT });
    fixture.location.setConditions({ hasSignal: false });
    await advanceTimers(120_000);

    const { controller } = await relaunchApp(fixture, [10, 300]);

    expect(controller.session.getState().state).toBe("navigating");
    expect(controller.session.getState().progressM).toBeCloseTo(300, 0);
  });

  it("uses the route of the last reroute", async () => {
    const fixture = await startNavigationFixture();
    await fixture.leaveRoute();
    fixture.reroutes[0].resolve([DETOUR]);
    await advanceTimers();

    const { controller } = await relaunchApp(fixture, [60, 0]);

    expect(controller.trip.getState().route).toEqual(DETOUR);
  });

  it("deletes a trip that is more than three hours old", async () => {
    const fixture = await relaunchApp(await startNavigationFixture(), [0, 0], 3.1 * 3_600_000);

    expect(fixture.getState()).toBe("idle");
    expect(await countStoredRows(fixture)).toBe(0);
  });

  it("deletes a trip of another format version", async () => {
    const fixture = await startNavigationFixture();
    await fixture.database.executeStatement("UPDATE navigation_trip SET format_version = 2");

    expect((await relaunchApp(fixture)).getState()).toBe("idle");
  });

  it("stores the trip after a failed write", async () => {
    const fixture = await launchApp();
    jest.spyOn(fixture.database, "runTransaction").mockRejectedValueOnce(new Error("Disk full"));
    fixture.controller.startNavigation(CORNER_ROUTE, createDestination(CORNER_ROUTE));
    await advanceTimers(5000);

    expect((await relaunchApp(fixture)).getState()).toBe("navigating");
  });

  it.each([
    ["End", ({ controller }) => controller.endNavigation()],
    ["arrival", ({ travelRoute }) => travelRoute()],
    ["eraseStoredTrip", ({ controller }) => controller.eraseStoredTrip()],
  ])("has no stored rows after %s", async (_, finishTrip) => {
    const fixture = await startNavigationFixture();

    await finishTrip(fixture);

    expect(await countStoredRows(fixture)).toBe(0);
  });
});
