import fc from "fast-check";

import { replayTrip } from "@/dev/location/replayTrip";
import {
  CORNER,
  CORNER_ROUTE,
  createFixes,
  createRoute,
  samplePath,
} from "@/test/support/navigationFixtures";

import { formatSpokenDistance } from "./formatSpokenDistance";
import { getStepLabel } from "../utils/tripProgress";

async function getPrompts(route, positions, units) {
  const { prompts } = await replayTrip({ route, fixes: createFixes(positions), units });
  return prompts;
}

async function getTexts(route, positions, units) {
  return (await getPrompts(route, positions, units)).map((prompt) => prompt.text);
}

describe("prompts", () => {
  it("gives the opening, prepare, now and arrival prompts once each", async () => {
    expect(await getTexts(CORNER_ROUTE, samplePath(CORNER, 10))).toEqual([
      "Head north. In 1 kilometre, turn right onto Hill Road.",
      "In 300 metres, turn right onto Hill Road.",
      "Turn right onto Hill Road.",
      "In 300 metres, you will arrive at your destination.",
      "You have arrived.",
    ]);
  });

  it("does not repeat the opening prompt when the first turn is near", async () => {
    // prettier-ignore
    const points = [[0, 0], [0, 200], [600, 200]];
    const route = createRoute(points, { turns: [{ pointIndex: 1 }] });

    expect((await getTexts(route, samplePath(points, 10))).slice(0, 2)).toEqual([
      "Head north. In 200 metres, turn right onto Hill Road.",
      "Turn right onto Hill Road.",
    ]);
  });

  it("uses imperial units", async () => {
    const texts = await getTexts(CORNER_ROUTE, samplePath(CORNER, 10), "imperial");

    expect(texts.slice(0, 2)).toEqual([
      "Head north. In half a mile, turn right onto Hill Road.",
      "In 1000 feet, turn right onto Hill Road.",
    ]);
  });

  it("lengthens the lead distance from crawling traffic to motorway speed", async () => {
    // prettier-ignore
    const points = [[0, 0], [0, 400], [3000, 400], [3000, 0]];
    const route = createRoute(points, { turns: [{ pointIndex: 1 }, { pointIndex: 2 }] });
    const positions = [...samplePath(points.slice(0, 2), 2), ...samplePath(points.slice(1, 3), 30)];

    const texts = await getTexts(route, positions);

    expect(texts.filter((text) => text.startsWith("In") && text.includes("turn"))).toEqual([
      "In 150 metres, turn right onto Hill Road.",
      "In 900 metres, turn right onto Hill Road.",
    ]);
  });

  it("names a turn that follows closely", async () => {
    // prettier-ignore
    const points = [[0, 0], [0, 500], [50, 500], [50, 900]];
    const turns = [{ pointIndex: 1 }, { pointIndex: 2, instruction: "Turn left" }];

    const texts = await getTexts(createRoute(points, { turns }), samplePath(points, 10));

    expect(texts).toContain("Turn right onto Hill Road, then turn left.");
  });

  it("gives the distance of a long stretch after a turn", async () => {
    // prettier-ignore
    const points = [[0, 0], [0, 200], [5000, 200]];
    const route = createRoute(points, { turns: [{ pointIndex: 1 }] });

    expect(await getTexts(route, samplePath(points, 15))).toContain("Continue for 5 kilometres.");
  });

  it("gives the same roundabout exit as the banner", async () => {
    const instruction = "At the roundabout, take the second exit onto Hill Road";
    const turns = [{ pointIndex: 1, maneuver: "roundabout", roundaboutExit: 2, instruction }];
    const route = createRoute(CORNER, { turns });

    expect(await getTexts(route, samplePath(CORNER, 10))).toContain(`${instruction}.`);
    expect(getStepLabel(route.steps[1], "")).toBe("Exit 2 · Hill Road");
  });
});

describe("formatSpokenDistance", () => {
  it.each([
    [3, "metric", "10 metres"],
    [64, "metric", "60 metres"],
    [237, "metric", "250 metres"],
    [960, "metric", "1 kilometre"],
    [1400, "metric", "1.5 kilometres"],
    [12_400, "metric", "12 kilometres"],
    [152, "imperial", "500 feet"],
    [400, "imperial", "a quarter of a mile"],
    [805, "imperial", "half a mile"],
    [1448, "imperial", "1 mile"],
    [8000, "imperial", "5 miles"],
  ])("formats %d m in %s units as %s", (distanceM, units, expectedText) => {
    expect(formatSpokenDistance(distanceM, units)).toBe(expectedText);
  });

  it("never uses tenths of a mile", () => {
    const pattern = /^(\d+0 feet|(a quarter of|half|three quarters of) a mile|\d+(\.5)? miles?)$/;

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000 }), (distanceM) =>
        pattern.test(formatSpokenDistance(distanceM, "imperial")),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
