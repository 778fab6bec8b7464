import fc from "fast-check";
import { PbfReader, PbfWriter } from "pbf";

import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { getSavedPlacesStore } from "@/src/features/place/storage/savedPlacesStore";
import {
  createJourneyFixture,
  createTransferOptions,
  createWalk,
  getNoon,
  PARIS,
  TURIN,
} from "@/test/support/journeyFixtures";

import { wrapBackupBody } from "./backupContainer";
import { readRecord, writeRecord } from "./backupRecords";
import { getJourneyStore } from "../data/journeyStore";

const HEADER_BYTE_COUNT = 20;
const PLACE = { ...MONACO_LANDMARKS[0].place, name: 'Café d\'Été "🎲"; DROP TABLE' };

async function createOldPhone() {
  const fixture = createJourneyFixture();
  await fixture.recordFixes(createWalk());
  await fixture.recordFixes(createWalk({ from: PARIS, distanceM: 4000, startTs: getNoon(2) }));
  await getSavedPlacesStore(fixture.services).savePlace(PLACE);
  await getJourneyStore(fixture.services).runWrite((writer) =>
    writer.addCompletedRoute({ startedAt: getNoon(2), dayKey: "2026-03-02" }),
  );
  return { ...fixture, backup: await fixture.exportBackup() };
}

/** Rounds numbers, because sums differ in their last digits with the order of their terms. */
async function readUserData({ journey, services }) {
  const { queryRows } = services.database;
  const data = {
    overview: await journey.getOverview(),
    segments: [
      await journey.getDaySegments("2026-03-01"),
      await journey.getDaySegments("2026-03-02"),
    ],
    cells: await queryRows("SELECT * FROM explored_cells"),
    chunks: await queryRows("SELECT * FROM explored_chunks"),
    savedPlaces: getSavedPlacesStore(services).getState(),
  };
  return JSON.stringify(data, (_, value) => (typeof value === "number" ? value.toFixed(6) : value));
}

let oldPhone;
beforeAll(async () => {
  oldPhone = await createOldPhone();
});

describe("restoring", () => {
  test("one file restores everything on a new phone", async () => {
    const newPhone = createJourneyFixture();

    await newPhone.restoreBackup(oldPhone.backup);

    expect(await readUserData(newPhone)).toBe(await readUserData(oldPhone));
  });

  test("reports what it added", async () => {
    const { distanceM, exploredAreaKm2 } = await oldPhone.getTotals();

    expect(await createJourneyFixture().restoreBackup(oldPhone.backup)).toEqual({
      dayCount: 2,
      distanceM: expect.closeTo(distanceM),
      exploredAreaKm2: expect.closeTo(exploredAreaKm2),
      savedPlaceCount: 1,
    });
  });

  test("announces no restored achievement", async () => {
    const { restoreBackup, journey } = createJourneyFixture();

    await restoreBackup(oldPhone.backup);

    expect(journey.unannouncedAchievementIds.getState()).toEqual([]);
  });

  test("restoring twice counts nothing twice", async () => {
    const newPhone = createJourneyFixture();
    await newPhone.restoreBackup(oldPhone.backup);

    const summary = await newPhone.restoreBackup(oldPhone.backup);

    expect(summary).toEqual({ dayCount: 0, distanceM: 0, exploredAreaKm2: 0, savedPlaceCount: 0 });
    expect(await readUserData(newPhone)).toBe(await readUserData(oldPhone));
  });

  test("keeps what the new phone has recorded", async () => {
    const newPhone = createJourneyFixture();
    await newPhone.recordFixes(createWalk({ from: TURIN, startTs: getNoon(3) }));

    await newPhone.restoreBackup(oldPhone.backup);

    expect(await newPhone.getCountryCodes()).toEqual(["MC", "FR", "IT"]);
    expect((await newPhone.getTotals()).currentStreak).toBe(3);
  });

  test("completes a segment of which the phone has the start", async () => {
    const newPhone = createJourneyFixture();
    await newPhone.recordFixes(createWalk().slice(0, 50));

    await newPhone.restoreBackup(oldPhone.backup);

    expect(await newPhone.journey.getDaySegments("2026-03-01")).toEqual(
      await oldPhone.journey.getDaySegments("2026-03-01"),
    );
  });

  test("a cancelled picker resolves with null", async () => {
    const { transfers } = createJourneyFixture();

    expect(await transfers.restoreBackup(createTransferOptions())).toBeNull();
  });

  test("an abort at the last moment changes nothing", async () => {
    const newPhone = createJourneyFixture();
    const emptyData = await readUserData(newPhone);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === 1 && controller.abort();

    const summary = await newPhone.restoreBackup(oldPhone.backup, {
      onProgress,
      signal: controller.signal,
    });

    expect(summary).toBeNull();
    expect(await readUserData(newPhone)).toBe(emptyData);
  });
});

describe("refused files", () => {
  const replaceByte = (index, value) =>
    oldPhone.backup.map((byte, byteIndex) => (byteIndex === index ? value : byte));
  const appendRecord = (record) => {
    const pbf = new PbfWriter();
    writeRecord(pbf, record);
    const body = Buffer.concat([oldPhone.backup.subarray(HEADER_BYTE_COUNT), pbf.finish()]);
    return wrapBackupBody(body);
  };
  const appendSegment = (dayKey, ...changes) => {
    const points = changes.map((change) => ({ ...PARIS, ts: getNoon(5), speedMps: 1, ...change }));
    return appendRecord({ type: "segment", segment: { dayKey, points } });
  };

  test.each([
    ["a GPX file", "wrongType", () => "<gpx></gpx>"],
    ["a file of 0 bytes", "empty", () => ""],
    ["a newer version", "newerVersion", () => replaceByte(12, 2)],
    ["a changed byte", "damaged", () => replaceByte(100, 0xff)],
    ["a truncated body", "damaged", () => oldPhone.backup.subarray(0, -1)],
    ["a truncated header", "damaged", () => oldPhone.backup.subarray(0, 14)],
    ["an impossible date", "damaged", () => appendSegment("2026-02-30", {})],
    ["a point outside its day", "damaged", () => appendSegment("2026-04-05", {})],
    ["a latitude of 91", "damaged", () => appendSegment("2026-03-05", { lat: 91 })],
    ["a repeated time", "damaged", () => appendSegment("2026-03-05", {}, {})],
    ["an invalid summary", "damaged", () => appendRecord({ type: "summary", summary: {} })],
  ])("%s is refused as %s and changes nothing", async (_name, code, createContent) => {
    const newPhone = createJourneyFixture();
    const emptyData = await readUserData(newPhone);

    await expect(newPhone.restoreBackup(createContent())).rejects.toMatchObject({ code });

    expect(await readUserData(newPhone)).toBe(emptyData);
  });

  test("an oversized file is refused unread, with the limit", async () => {
    const { fileExchange, transfers } = createJourneyFixture();
    const readBytes = jest.fn();
    fileExchange.pickFile = async () => ({ byteCount: 250_000_001, readBytes });

    await expect(transfers.restoreBackup(createTransferOptions())).rejects.toMatchObject({
      code: "tooLarge",
      details: { maxByteCount: 250_000_000 },
    });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe("exporting", () => {
  test("stores the time of the backup", async () => {
    const { journey, exportBackup, clock } = createJourneyFixture();
    const startTime = clock.getTime();

    await exportBackup();

    expect((await journey.getOverview()).lastBackupAt).toBeGreaterThanOrEqual(startTime);
  });

  test("a cancelled share sheet stores no time", async () => {
    const { journey, transfers, fileExchange } = createJourneyFixture();
    fileExchange.shareFile = async () => false;

    expect(await transfers.exportBackup(createTransferOptions())).toBe(false);
    expect((await journey.getOverview()).lastBackupAt).toBeNull();
  });

  test("includes the cells of every page", async () => {
    const phone = createJourneyFixture();
    await phone.recordFixes(createWalk({ distanceM: 250_000, speedMps: 40 }));
    const newPhone = createJourneyFixture();

    await newPhone.restoreBackup(await phone.exportBackup());

    expect(await phone.getCellCount()).toBeGreaterThan(4000);
    expect(await newPhone.getCellCount()).toBe(await phone.getCellCount());
  });
});

test("readRecord inverts writeRecord for any segment", () => {
  const pointArbitrary = fc.record({
    ts: fc.nat(86_399_999).map((offsetMs) => Date.UTC(2026, 2, 1) + offsetMs),
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((value) => value / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6),
    speedMps: fc.nat(700).map((value) => value / 10),
  });
  const pointsArbitrary = fc.uniqueArray(pointArbitrary, {
    minLength: 1,
    selector: ({ ts }) => ts,
  });

  const property = fc.property(pointsArbitrary, (points) => {
    points.sort((first, second) => first.ts - second.ts);
    const record = { type: "segment", segment: { dayKey: "2026-03-01", points } };
    const pbf = new PbfWriter();
    writeRecord(pbf, record);
    expect(readRecord(new PbfReader(pbf.finish()))).toEqual(record);
  });
  fc.assert(property, { seed: 1 });
});
