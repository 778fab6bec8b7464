import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";
import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import {
  createJourneyFixture,
  createWalk,
  getNoon,
  PARIS,
  TURIN,
} from "@/test/support/journeyFixtures";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

const createTemporaryDirectory = setUpTemporaryDirectories();

async function recordDays(walks, options) {
  const fixture = createJourneyFixture(options);
  for (const [index, walk] of walks.entries()) {
    await fixture.recordFixes(createWalk({ ...walk, startTs: getNoon(index + 1) }));
  }
  return fixture;
}

async function getEarnedIds(journey) {
  const { achievements } = await journey.getOverview();
  return achievements.filter(({ earnedAt }) => earnedAt !== null).map(({ id }) => id);
}

describe("overview", () => {
  test("an empty journey has ten locked achievements", async () => {
    const { achievements } = await createJourneyFixture().journey.getOverview();

    expect(achievements.map(({ progress, earnedAt }) => [progress, earnedAt])).toEqual(
      Array(10).fill([0, null]),
    );
  });

  test("lists days newest first", async () => {
    const { journey } = await recordDays([{}, { from: PARIS }]);

    expect((await journey.getOverview()).days).toMatchObject([
      { dayKey: "2026-03-02", countryCodes: ["FR"], routeCount: 0 },
      { dayKey: "2026-03-01", countryCodes: ["MC"], routeCount: 0 },
    ]);
  });

  test("lists countries in order of first visit", async () => {
    const { journey } = await recordDays([{ from: TURIN }, { from: PARIS }, { from: TURIN }]);

    expect((await journey.getOverview()).countries).toEqual([
      { code: "IT", name: "Italy", firstVisitDayKey: "2026-03-01" },
      { code: "FR", name: "France", firstVisitDayKey: "2026-03-02" },
    ]);
  });

  test("an outline keeps both ends and about 100 points", async () => {
    const { journey } = await recordDays([{ distanceM: 20_000, intervalMs: 20_000 }]);
    const [points] = await journey.getDaySegments("2026-03-01");

    const [outline] = await journey.getDayOutline("2026-03-01");

    expect(outline.length).toBeLessThanOrEqual(101);
    expect(outline[0]).toEqual([points[0].lon, points[0].lat]);
    expect(outline.at(-1)).toEqual([points.at(-1).lon, points.at(-1).lat]);
  });
});

describe("achievements", () => {
  test("the seventh day earns the streak in the batch that passes 500 m", async () => {
    const { journey, recordFixes } = await recordDays(Array(6).fill({}));
    const walk = createWalk({ startTs: getNoon(7) });

    await recordFixes(walk.slice(0, 50));
    expect(await getEarnedIds(journey)).not.toContain("streak-7");

    await recordFixes(walk.slice(50));
    expect(await getEarnedIds(journey)).toContain("streak-7");
  });

  test("an achievement is announced once", async () => {
    const { journey, recordFixes } = await recordDays([{ distanceM: 4000 }]);
    expect(journey.unannouncedAchievementIds.getState()).toEqual(["countries-1", "area-1"]);

    journey.markAchievementsAnnounced(["countries-1", "area-1"]);
    await recordFixes(createWalk({ from: PARIS, startTs: getNoon(2) }));

    expect(journey.unannouncedAchievementIds.getState()).toEqual([]);
  });
});

describe("deleteDay", () => {
  test("deleting the second of three days leaves a streak of 1", async () => {
    const { journey, getTotals } = await recordDays([{}, {}, {}]);
    expect(await getTotals()).toMatchObject({ currentStreak: 3, longestStreak: 3 });

    await journey.deleteDay("2026-03-02");

    expect(await getTotals()).toMatchObject({ currentStreak: 1, longestStreak: 1 });
  });

  test("deletes the day's points", async () => {
    const { journey, services } = await recordDays([{}]);

    await journey.deleteDay("2026-03-01");

    expect(await services.database.queryRows("SELECT * FROM track_points")).toEqual([]);
  });

  test("keeps the explored cells", async () => {
    const { journey, getCellCount } = await recordDays([{}]);
    const cellCount = await getCellCount();

    await journey.deleteDay("2026-03-01");

    expect(await getCellCount()).toBe(cellCount);
  });

  test("removes a country seen only on that day", async () => {
    const { journey, getCountryCodes } = await recordDays([{}, { from: PARIS }]);

    await journey.deleteDay("2026-03-02");

    expect(await getCountryCodes()).toEqual(["MC"]);
  });

  test("moves a first visit forward", async () => {
    const { journey } = await recordDays([{}, {}]);

    await journey.deleteDay("2026-03-01");

    expect((await journey.getOverview()).countries[0].firstVisitDayKey).toBe("2026-03-02");
  });

  test("locks an achievement that depended on the day, and withdraws its toast", async () => {
    const { journey } = await recordDays(Array(7).fill({}));

    await journey.deleteDay("2026-03-04");

    expect(await getEarnedIds(journey)).toEqual(["countries-1"]);
    expect(journey.unannouncedAchievementIds.getState()).toEqual(["countries-1"]);
  });

  test("recording continues without the deleted points", async () => {
    const { journey, recordFixes } = createJourneyFixture();
    const walk = createWalk();
    await recordFixes(walk.slice(0, 50));

    await journey.deleteDay("2026-03-01");
    await recordFixes(walk.slice(50));

    const [points] = await journey.getDaySegments("2026-03-01");
    expect(points[0].ts).toBe(walk[50].ts);
  });
});

describe("resetFog", () => {
  test("clears the area and its achievements, and keeps the days", async () => {
    const { journey, getTotals } = await recordDays([{ distanceM: 4000 }]);

    await journey.resetFog();

    expect(await getTotals()).toMatchObject({ exploredAreaKm2: 0, longestStreak: 1 });
    expect(await getEarnedIds(journey)).toEqual(["countries-1"]);
  });

  test("notifies the fog", async () => {
    const { journey, services } = await recordDays([{}]);
    const listener = jest.fn();
    getExploredCells(services).subscribe(listener);

    await journey.resetFog();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("eraseAllData", () => {
  test("leaves every table empty", async () => {
    const { journey, services, exportBackup } = await recordDays([{}, { from: PARIS }]);
    await exportBackup();

    await journey.eraseAllData();

    const { queryRows } = services.database;
    const tables = await queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    for (const { name } of tables) {
      expect([name, await queryRows(`SELECT * FROM ${name}`)]).toEqual([name, []]);
    }
  });

  test("leaves no day, cell or position in the database file or its log", async () => {
    const directory = createTemporaryDirectory();
    const database = createDatabase(() => openNodeConnection(path.join(directory, "journey.db")));
    const { journey } = await recordDays([{}], { services: { database } });
    const findTraces = () => {
      const files = readdirSync(directory, { withFileTypes: true }).filter((file) => file.isFile());
      const bytes = Buffer.concat(
        files.map(({ name }) => readFileSync(path.join(directory, name))),
      );
      return ["2026-03-01", "spv2b", "43.73"].filter((text) => bytes.includes(text));
    };
    expect(findTraces()).toHaveLength(3);

    await journey.eraseAllData();

    expect(findTraces()).toEqual([]);
  });
});
