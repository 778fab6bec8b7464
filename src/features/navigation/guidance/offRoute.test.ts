import { getDistanceM, offsetPosition } from "@/src/utils/geo/spherical";
import {
  createFailingRouter,
  createFixedRouter,
  driveNorth,
  replayFixes,
  replayPositions,
} from "@/test/support/guidanceReplay";
import {
  CORNER,
  CORNER_ROUTE,
  createFixes,
  createRoute,
  samplePath,
  toPosition,
} from "@/test/support/navigationFixtures";

import { measureRoute } from "./measuredRoute";
import { getPuckPose } from "../utils/puckPose";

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

  it.each(["drive", "cycle", "walk"])("requests a %s route with the heading", async (mode) => {
    const router = createFailingRouter();

    await replayPositions(createRoute(CORNER, { mode }), MISSED_TURN, router);

    expect(router.findRoutes.mock.calls[0][0].origin.headingDegrees).toBeCloseTo(0, 0);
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
