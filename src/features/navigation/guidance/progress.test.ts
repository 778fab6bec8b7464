import { offsetPosition } from "@/src/utils/geo/spherical";
import {
  driveNorth,
  repeatValue,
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
