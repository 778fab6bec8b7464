import { driveNorth, repeatValue, replayPositions } from "@/test/support/guidanceReplay";
import { createRoute, samplePath, toPosition } from "@/test/support/navigationFixtures";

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
    const { states } = await replayPositions(
      createRoute(STRAIGHT, { mode }),
      samplePath(STRAIGHT, 4),
    );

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
