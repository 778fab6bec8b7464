import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";

import { createFixesAlong } from "@/dev/journey/createFixesAlong";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { getCellAt } from "@/src/features/fog/data/cellGrid";
import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { getDistanceM, offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";
import { createWalk, getNoon, LONDON, PARIS, recordBatches } from "@/test/support/journeyFixtures";
import { createSeededRandom } from "@/test/support/seededRandom";

async function measureDistanceM(fixes) {
  return (await (await recordBatches(fixes)).getTotals()).distanceM;
}

async function isExplored({ services }, position) {
  const window = { ...getCellAt(position), level: 0, width: 1, height: 1 };
  return (await getExploredCells(services).readGrid(window))[0] === 1;
}

function addScatter(fixes, radiusM, seed = 1) {
  const getRandom = createSeededRandom(seed);
  return fixes.map((fix) => ({
    ...fix,
    ...offsetPosition(fix, 360 * getRandom(), radiusM * Math.sqrt(getRandom())),
  }));
}

function createRest({ at = SAMPLE_POSITION, startTs, durationMs, intervalMs = 5000 }) {
  return Array.from({ length: durationMs / intervalMs }, (_, index) => ({
    lat: at.lat,
    lon: at.lon,
    accuracyM: 10,
    ts: startTs + (index + 1) * intervalMs,
  }));
}

describe("track points", () => {
  test("a straight walk is measured to within one point spacing", async () => {
    expect(Math.abs((await measureDistanceM(createWalk())) - 590)).toBeLessThanOrEqual(10);
  });

  test.each([
    ["out and back", [0, 180]],
    ["around a block", [0, 90, 180, 270]],
    ["through hairpins", [0, 170, 10, 160, 20]],
  ])("a walk %s is measured to within 10%", async (_shape, bearings) => {
    const corners = [SAMPLE_POSITION];
    for (const bearing of bearings) corners.push(offsetPosition(corners.at(-1), bearing, 250));
    const fixes = createFixesAlong(corners.map(toCoordinate), { startTs: getNoon(1) });

    expect((await measureDistanceM(fixes)) / (250 * bearings.length)).toBeGreaterThan(0.9);
  });

  test("points are at least 20 m apart", async () => {
    const { journey } = await recordBatches(addScatter(createWalk({ distanceM: 3000 }), 15));

    const [points] = await journey.getDaySegments("2026-03-01");

    const spacings = points.slice(1).map((point, index) => getDistanceM(points[index], point));
    expect(Math.min(...spacings)).toBeGreaterThanOrEqual(20);
  });

  test.each([
    [50, 9],
    [50.1, 0],
  ])("a fix with an accuracy of %d m explores %d cells", async (accuracyM, cellCount) => {
    const { getCellCount } = await recordBatches([{ ...PARIS, accuracyM, ts: getNoon(1) }]);

    expect(await getCellCount()).toBe(cellCount);
  });

  test("inaccurate fixes record no day", async () => {
    const { journey } = await recordBatches(createWalk().map((fix) => ({ ...fix, accuracyM: 51 })));

    expect((await journey.getOverview()).days).toEqual([]);
  });

  test.each([
    [69, true],
    [71, false],
  ])("travel at %d m/s counts: %s", async (speedMps, isCounted) => {
    const fixes = createWalk({ distanceM: speedMps * 200, speedMps }).slice(0, -1);

    expect((await measureDistanceM(fixes)) > 0).toBe(isCounted);
  });

  test("one fix 900 km away changes nothing", async () => {
    const walk = createWalk();
    const fixes = walk.map((fix, index) => (index === 41 ? { ...fix, ...LONDON } : fix));

    const fixture = await recordBatches(...fixes.map((fix) => [fix]));

    expect((await fixture.getTotals()).distanceM).toBeCloseTo(await measureDistanceM(walk));
    expect(await isExplored(fixture, LONDON)).toBe(false);
    expect(await fixture.getCountryCodes()).toEqual(["MC"]);
  });

  test("consistent fixes from a distant position start a segment at the first of them", async () => {
    const walk = createWalk();
    const distantWalk = createWalk({ from: PARIS, startTs: walk.at(-1).ts + 1000 });

    const { journey } = await recordBatches(walk, distantWalk.slice(0, 1), distantWalk.slice(1));

    const segments = await journey.getDaySegments("2026-03-01");
    expect(segments.map((points) => points[0].ts)).toEqual([walk[0].ts, distantWalk[0].ts]);
  });

  test("the stored points do not depend on how fixes are batched", async () => {
    const fixes = addScatter(createWalk({ distanceM: 1500 }), 20);
    const getSegments = async (...batches) =>
      (await recordBatches(...batches)).journey.getDaySegments("2026-03-01");
    const expectedSegments = await getSegments(fixes);
    const splitsArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: fixes.length - 1 }));

    const property = fc.asyncProperty(splitsArbitrary, async (splits) => {
      const starts = [0, ...splits.sort((first, second) => first - second)];
      const batches = starts.map((start, index) => fixes.slice(start, starts[index + 1]));
      expect(await getSegments(...batches)).toEqual(expectedSegments);
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test("a batch that is delivered twice counts once", async () => {
    const { getTotals } = await recordBatches(createWalk(), createWalk());

    expect((await getTotals()).distanceM).toBe(await measureDistanceM(createWalk()));
  });

  test("recording continues after the clock is set back", async () => {
    const { getTotals } = await recordBatches(createWalk({ startTs: getNoon(2) }), createWalk());

    expect((await getTotals()).longestStreak).toBe(2);
  });

  test("a walk past midnight is split between both days", async () => {
    const startTs = new Date(2026, 2, 1, 23, 50).getTime();
    const { journey } = await recordBatches(createWalk({ distanceM: 1680, startTs }));

    const { days } = await journey.getOverview();

    expect(days.map((day) => Math.round(day.distanceM / 100))).toEqual([8, 8]);
  });

  test("a border crossing is found within 10 km", async () => {
    const drive = createWalk({ bearingDegrees: 80, distanceM: 21_000, speedMps: 25 });

    expect(await (await recordBatches(drive)).getCountryCodes()).toEqual(["MC", "IT"]);
  });
});

describe("the signal is lost for minutes", () => {
  const walk = createWalk({ distanceM: 3000 });
  const fixes = walk.filter((fix) => Math.abs(getDistanceM(SAMPLE_POSITION, fix) - 1500) > 700);

  test("a new segment starts", async () => {
    const { journey } = await recordBatches(fixes);

    expect(await journey.getDaySegments("2026-03-01")).toHaveLength(2);
  });

  test("the gap adds no distance", async () => {
    expect(Math.round((await measureDistanceM(fixes)) / 100)).toBe(16);
  });

  test("the gap stays fogged", async () => {
    const fixture = await recordBatches(fixes);

    expect(await isExplored(fixture, offsetPosition(SAMPLE_POSITION, 0, 1500))).toBe(false);
  });

  test("a wait at a crossing without fixes is not a gap", async () => {
    const delayedFixes = walk.map((fix, index) => ({
      ...fix,
      ts: fix.ts + (index > 99 ? 4 * millisecondsInMinute : 0),
    }));
    const { journey } = await recordBatches(delayedFixes);

    expect(await journey.getDaySegments("2026-03-01")).toHaveLength(1);
  });
});

describe("the phone lies still while fixes scatter by 30 m", () => {
  const startTs = new Date(2026, 2, 1).getTime();

  test.each([2000, 30_000, 5 * millisecondsInMinute])(
    "a day with a fix every %d ms earns no distance and no streak",
    async (intervalMs) => {
      const rest = createRest({ startTs, durationMs: 23 * millisecondsInHour, intervalMs });

      const { getTotals } = await recordBatches(addScatter(rest, 30));

      expect(await getTotals()).toMatchObject({ distanceM: 0, longestStreak: 0 });
    },
  );

  test.each([1, 2, 3])("a rest after a walk adds under 100 m (seed %d)", async (seed) => {
    const walk = createWalk({ distanceM: 300 });
    const rest = createRest({
      at: walk.at(-1),
      startTs: walk.at(-1).ts,
      durationMs: 8 * millisecondsInHour,
    });

    expect(await measureDistanceM([...walk, ...addScatter(rest, 30, seed)])).toBeLessThan(400);
  });

  test("a walk after a rest counts", async () => {
    const rest = addScatter(createRest({ startTs, durationMs: 8 * millisecondsInHour }), 30);
    const walk = createWalk({ startTs: rest.at(-1).ts + 4000 });

    expect(await measureDistanceM([...rest, ...walk])).toBeGreaterThan(500);
  });

  test("one fix 150 m away earns no distance", async () => {
    const rest = createRest({ startTs, durationMs: millisecondsInHour });
    Object.assign(rest[100], offsetPosition(SAMPLE_POSITION, 0, 150));

    expect(await measureDistanceM(rest)).toBe(0);
  });
});

describe("a track crosses 180°", () => {
  const from = { lat: -16.8, lon: 179.995 };
  const walk = createWalk({ from, bearingDegrees: 90, distanceM: 1000 });

  test("the distance takes the short arc", async () => {
    expect(Math.round((await measureDistanceM(walk)) / 100)).toBe(10);
  });

  test("a fix next to 180° clears the cells on its other side", async () => {
    const fixture = await recordBatches([{ ...walk[0], lon: 179.9999 }]);

    expect(await isExplored(fixture, { lat: from.lat, lon: -179.9999 })).toBe(true);
  });
});
