import { replayTrip } from "@/dev/location/replayTrip";
import { RouteError } from "@/src/services/routeError";
import { getDistanceM, offsetPosition } from "@/src/utils/geo/spherical";
import {
  createFixes,
  createRoute,
  samplePath,
  toPosition,
} from "@/test/support/navigationFixtures";

import { measureRoute } from "./measuredRoute";
import { getPuckPose } from "../utils/puckPose";

// prettier-ignore
const CORNER = [[0, 0], [0, 1000], [600, 1000]];
const CORNER_ROUTE = createRoute(CORNER, { turns: [{ pointIndex: 1 }] });

function createFailingRouter() {
  return { findRoutes: jest.fn().mockRejectedValue(new RouteError("noConnection", "Offline")) };
}

function createFixedRouter(route) {
  return { findRoutes: jest.fn().mockResolvedValue([route]) };
}

async function replayFixes(route, fixes, router = createFailingRouter()) {
  const { sessions, prompts } = await replayTrip({ route, fixes, router });
  const states = sessions.map((session) => session.state);
  return { sessions, states, prompts, texts: prompts.map((prompt) => prompt.text) };
}

function replayPositions(route, positions, router) {
  return replayFixes(route, createFixes(positions), router);
}

/** Returns positions at 10 m/s from `fromM` to `toM` north, at `eastM` from the first leg. */
function driveNorth(fromM, toM, eastM = 0) {
  // prettier-ignore
  return samplePath([[eastM, fromM], [eastM, toM]], 10);
}

function repeatValue(value, count) {
  return Array(count).fill(value);
}

describe("off-route detection", () => {
  it("reroutes on the third consecutive fix more than 40 m from the line", async () => {
    const positions = [...driveNorth(0, 100), ...driveNorth(110, 130, 41)];

    const { states } = await replayPositions(CORNER_ROUTE, positions);

    expect(states.slice(-3)).toEqual(["navigating", "navigating", "rerouting"]);
  });

  it("keeps navigating 39 m from the line", async () => {
    const { states } = await replayPositions(CORNER_ROUTE, driveNorth(0, 300, 39));

    expect(new Set(states)).toEqual(new Set(["navigating"]));
  });

  it("restarts the count after a fix on the line", async () => {
    const positions = driveNorth(0, 300).map((position, index) =>
      index % 3 === 0 ? position : offsetPosition(position, 90, 50),
    );

    const { states } = await replayPositions(CORNER_ROUTE, positions);

    expect(new Set(states)).toEqual(new Set(["navigating"]));
  });

  it("keeps the puck on the line while two fixes jump 50 m sideways", async () => {
    const positions = [...driveNorth(0, 100), ...driveNorth(110, 120, 50)];

    const { sessions } = await replayPositions(CORNER_ROUTE, positions);

    const { position } = getPuckPose(sessions.at(-1), measureRoute(CORNER_ROUTE));
    expect(getDistanceM(position, toPosition([0, 120]))).toBeLessThan(3);
  });

  it("does not count fixes with an accuracy worse than 50 m", async () => {
    const fixes = createFixes([...driveNorth(0, 100), ...driveNorth(110, 200, 80)]).map(
      (fix, index) => (index > 10 ? { ...fix, accuracyM: 65 } : fix),
    );

    const { sessions } = await replayFixes(CORNER_ROUTE, fixes);

    expect(sessions.at(-1)).toMatchObject({ state: "navigating", signal: "weak" });
  });

  it("rejects one fix that is 900 km away", async () => {
    const fixes = createFixes([...driveNorth(0, 100), toPosition([900_000, 0])]);

    const { sessions } = await replayFixes(CORNER_ROUTE, fixes);

    expect(sessions.at(-1)).toMatchObject({ lastFix: fixes.at(-2), offRouteFixCount: 0 });
  });

  it("accepts three consistent fixes from a distant location", async () => {
    const fixes = createFixes([...driveNorth(0, 100), ...driveNorth(0, 20, 900_000)]);

    const { sessions } = await replayFixes(CORNER_ROUTE, fixes);

    expect(sessions.at(-1)).toMatchObject({ lastFix: fixes.at(-1), state: "rerouting" });
  });

  it("recovers from a first fix that is 900 km away", async () => {
    const positions = [toPosition([900_000, 0]), ...driveNorth(0, 100)];

    const { states, sessions } = await replayPositions(CORNER_ROUTE, positions);

    expect(states).not.toContain("rerouting");
    expect(sessions.at(-1).progressM).toBeCloseTo(100, -1);
  });

  it("does not reroute between an off-road origin and the route's start", async () => {
    const route = createRoute(CORNER, { origin: [0, -120] });

    const { states } = await replayPositions(route, driveNorth(-120, 100));

    expect(new Set(states)).toEqual(new Set(["navigating"]));
  });
});

describe("rerouting", () => {
  // prettier-ignore
  const MISSED_TURN = samplePath([[0, 0], [0, 1400]], 10);

  it.each(["drive", "cycle"])("requests a %s route along the heading", async (mode) => {
    const router = createFailingRouter();

    await replayPositions(createRoute(CORNER, { mode }), MISSED_TURN, router);

    expect(router.findRoutes.mock.calls[0][0].origin.headingDegrees).toBeCloseTo(0, 0);
  });

  it("requests a walking route without a heading", async () => {
    const router = createFailingRouter();

    await replayPositions(createRoute(CORNER, { mode: "walk" }), MISSED_TURN, router);

    expect(router.findRoutes.mock.calls[0][0].origin.headingDegrees).toBeUndefined();
  });

  it("follows the new route to its end", async () => {
    // prettier-ignore
    const detour = createRoute([[0, 1060], [0, 1400]], { id: "detour" });

    const { sessions } = await replayPositions(
      CORNER_ROUTE,
      MISSED_TURN,
      createFixedRouter(detour),
    );

    expect(sessions.at(-1)).toMatchObject({ state: "arrived", routeId: "detour" });
  });

  it("retries a failed reroute every 30 s", async () => {
    const { states } = await replayPositions(CORNER_ROUTE, driveNorth(0, 700, 60));

    const attemptIndexes = states.flatMap((state, index) => (state === "rerouting" ? [index] : []));
    expect(attemptIndexes).toEqual([2, 32, 62]);
  });

  it("gives no turn prompt while off the route with no way to reroute", async () => {
    const { texts } = await replayPositions(CORNER_ROUTE, driveNorth(0, 950, 60));

    expect(texts.slice(1)).toEqual(["Rerouting.", "No connection. Follow the line."]);
  });

  it("gives turn prompts again when back on the line", async () => {
    const positions = [...driveNorth(0, 700, 60), ...driveNorth(710, 990)];

    const { texts } = await replayPositions(CORNER_ROUTE, positions);

    expect(texts.at(-1)).toBe("Turn right onto Hill Road.");
  });
});

describe("progress", () => {
  // prettier-ignore
  it.each([
    ["an out-and-back route", [[0, 0], [0, 500], [0, 100], [300, 100]]],
    ["hairpins 12 m apart", [[0, 0], [0, 300], [12, 300], [12, 0], [24, 0], [24, 300]]],
    ["a route that crosses itself", [[0, 0], [0, 300], [150, 300], [150, 150], [-200, 150]]],
  ])("stays on the current part of %s with an 8 m bias", async (_, points) => {
    const positions = samplePath(points, 8).map((position) => offsetPosition(position, 90, 8));

    const { sessions } = await replayPositions(createRoute(points), positions.slice(0, -6));

    const errorsM = sessions.map((session, index) => Math.abs(session.progressM - index * 8));
    expect(Math.max(...errorsM)).toBeLessThan(20);
  });

  it("ignores two fixes that jump 80 m along the route", async () => {
    const positions = [...driveNorth(0, 200), ...driveNorth(290, 300)];

    const { sessions } = await replayPositions(CORNER_ROUTE, positions);

    expect(sessions.at(-1).progressM).toBeCloseTo(220, -1);
  });

  it("follows a shortcut to a later part of the route", async () => {
    // prettier-ignore
    const route = createRoute([[0, 0], [0, 1000], [30, 1000], [30, 0]], { mode: "walk" });
    // prettier-ignore
    const positions = samplePath([[0, 0], [0, 200], [30, 200], [30, 100]], 1.5);

    const { sessions } = await replayPositions(route, positions);

    expect(sessions.at(-1).progressM).toBeCloseTo(1930, -1);
  });

  it("follows a walker who turns back along the route", async () => {
    // prettier-ignore
    const positions = samplePath([[0, 0], [0, 300], [0, 100]], 1.5);

    const { sessions } = await replayPositions(createRoute(CORNER, { mode: "walk" }), positions);

    expect(sessions.at(-1).progressM).toBeCloseTo(100, -1.5);
  });

  it("moves to the return leg when a walker turns early on an out-and-back route", async () => {
    // prettier-ignore
    const route = createRoute([[0, 0], [0, 500], [0, 100], [300, 100]], { mode: "walk" });
    // prettier-ignore
    const positions = samplePath([[0, 0], [0, 400], [0, 340]], 1.5);

    const { sessions } = await replayPositions(route, positions);

    expect(sessions.at(-1).progressM).toBeCloseTo(660, -1);
  });

  it("starts in the middle of the route when the first fix is there", async () => {
    const { sessions } = await replayPositions(CORNER_ROUTE, [toPosition([0, 700])]);

    expect(sessions[0].progressM).toBeCloseTo(700, 0);
  });

  it("announces an exit in a tunnel without fixes", async () => {
    const positions = [...driveNorth(0, 400), ...repeatValue(null, 79), toPosition([200, 1000])];

    const { prompts } = await replayPositions(CORNER_ROUTE, positions);

    expect(prompts).toContainEqual({ fixIndex: 40, text: "Turn right onto Hill Road." });
  });

  it("follows coarse fixes instead of dead reckoning when the user stops", async () => {
    const positions = [...driveNorth(0, 400), ...repeatValue(toPosition([20, 400]), 90)];
    const fixes = createFixes(positions).map((fix, index) =>
      index > 40 ? { ...fix, accuracyM: 65 } : fix,
    );

    const { sessions } = await replayFixes(CORNER_ROUTE, fixes);

    expect(sessions.at(-1).progressM).toBeCloseTo(400, -2);
  });

  it("announces a turn again when extrapolation has overshot it", async () => {
    const positions = [...driveNorth(0, 400), ...repeatValue(null, 130), ...driveNorth(800, 990)];

    const { texts } = await replayPositions(CORNER_ROUTE, positions);

    expect(texts.at(-1)).toBe("Turn right onto Hill Road.");
  });
});

describe("arrival", () => {
  // prettier-ignore
  const STRAIGHT = [[0, 0], [0, 301]];
  // prettier-ignore
  const EARLY_PASS = [[0, 0], [0, 600], [200, 600], [200, 300], [15, 300]];

  it.each([
    ["drive", 272],
    ["cycle", 272],
    ["walk", 288],
  ])("happens on a %s route at the first fix within the radius", async (mode, expectedM) => {
    const { states } = await replayPositions(createRoute(STRAIGHT, { mode }), [
      ...samplePath(STRAIGHT, 4),
    ]);

    expect(states.indexOf("arrived") * 4).toBe(expectedM);
  });

  it("happens at the route's end when the destination is 80 m from the road", async () => {
    const route = createRoute(STRAIGHT, { destination: [80, 301] });

    const { states } = await replayPositions(route, samplePath(STRAIGHT, 10));

    expect(states.at(-1)).toBe("arrived");
  });

  it("happens when the user reaches the destination off the route", async () => {
    const route = createRoute(STRAIGHT, { destination: [80, 301], mode: "walk" });
    // prettier-ignore
    const positions = samplePath([[0, 0], [0, 200], [80, 301]], 1.5);

    const { states } = await replayPositions(route, positions);

    expect(states.at(-1)).toBe("arrived");
  });

  it("does not happen where the route passes its destination early", async () => {
    const positions = [...driveNorth(0, 300), ...repeatValue(toPosition([8, 300]), 120)];

    const { states } = await replayPositions(createRoute(EARLY_PASS), positions);

    expect(states).not.toContain("arrived");
  });

  it("does not happen at an early pass after ten minutes without fixes", async () => {
    const positions = [...driveNorth(0, 200), ...repeatValue(null, 600), toPosition([10, 300])];

    const { states } = await replayPositions(createRoute(EARLY_PASS), positions);

    expect(states).not.toContain("arrived");
  });

  it("does not happen at the start of a route that ends beside it", async () => {
    // prettier-ignore
    const loop = createRoute([[0, 0], [0, 200], [100, 200], [100, 0], [10, 0]]);

    const { states } = await replayPositions(loop, repeatValue(toPosition([8, 0]), 30));

    expect(states).not.toContain("arrived");
  });

  it("does not happen when two fixes jump to the destination", async () => {
    const positions = [...driveNorth(0, 200), ...repeatValue(toPosition([0, 300]), 2)];

    const { states } = await replayPositions(createRoute(STRAIGHT), positions);

    expect(states).not.toContain("arrived");
  });

  it("does not happen by extrapolation", async () => {
    const positions = [...driveNorth(0, 200), ...repeatValue(null, 60), toPosition([0, 220])];

    const { states } = await replayPositions(createRoute(STRAIGHT), positions);

    expect(states).not.toContain("arrived");
  });

  it("is final", async () => {
    const { states, texts } = await replayPositions(createRoute(STRAIGHT), driveNorth(0, 600));

    expect(states.at(-1)).toBe("arrived");
    expect(texts.at(-1)).toBe("You have arrived.");
  });
});
