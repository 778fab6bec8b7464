import { gzipSync } from "node:zlib";

import {
  createJourneyFixture,
  createTransferOptions,
  createWalk,
  getNoon,
  PARIS,
} from "@/test/support/journeyFixtures";
import { setTimeZone } from "@/test/support/setTimeZone";

import { describeFailure } from "../utils/transferMessages";

const WALK = createWalk();
const NOTHING_ADDED = { dayCount: 0, distanceM: 0, exploredAreaKm2: 0, savedPlaceCount: 0 };

function formatSegment(fixes, children = "") {
  const points = fixes.map(({ lat, lon, ts }) => {
    const time = ts === undefined ? "" : `<time>${new Date(ts).toISOString()}</time>`;
    return `<trkpt lat="${lat}" lon="${lon}">${time}${children}</trkpt>`;
  });
  return `<trkseg>\n${points.join("\n")}\n</trkseg>`;
}

function formatFile(...segments) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Watch" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><time>2020-01-01T00:00:00Z</time></metadata>
<trk><name>Côte &amp; château</name>${segments.join("")}</trk></gpx>`;
}

const CLEAN_GPX = formatFile(formatSegment(WALK));
const HIGH_HDOP_GPX = formatFile(formatSegment(WALK, "<hdop>12</hdop>"));
const FLIGHT_GPX = formatFile(formatSegment(createWalk({ distanceM: 9500, speedMps: 240 })));

async function importIntoEmptyJourney(content) {
  const fixture = createJourneyFixture();
  const summary = await fixture.importGpx(content);
  return { summary, segments: await fixture.journey.getDaySegments("2026-03-01") };
}

afterEach(() => setTimeZone());

describe("importing", () => {
  test("gives the same journey as recording the fixes", async () => {
    const [recorded, imported] = [createJourneyFixture(), createJourneyFixture()];

    await recorded.recordFixes(WALK);
    await imported.importGpx(CLEAN_GPX);

    expect((await imported.journey.getOverview()).days).toEqual(
      (await recorded.journey.getOverview()).days,
    );
    expect(await imported.getCellCount()).toBe(await recorded.getCellCount());
  });

  test.each([
    ["GPX 1.0", CLEAN_GPX.replace('"1.1"', '"1.0"').replace("GPX/1/1", "GPX/1/0")],
    ["a byte order mark and CRLF", `\uFEFF${CLEAN_GPX.replaceAll("\n", "\r\n")}`],
    ["blank lines before the declaration", `\n  ${CLEAN_GPX}`],
    ["Latin-1 names", Buffer.from(CLEAN_GPX.replace("UTF-8", "ISO-8859-1"), "latin1")],
    ["a namespace prefix", CLEAN_GPX.replace(/<(\/?)(?=\w)/g, "<$1g:").replace("xmlns", "xmlns:g")],
    ["extensions", formatFile(formatSegment(WALK, "<extensions><x:hr>90</x:hr></extensions>"))],
    [
      "an extension's own time",
      formatFile(formatSegment(WALK, "<extensions><x:time>12</x:time></extensions>")),
    ],
    ["indented times", CLEAN_GPX.replaceAll("<time>", "<time>\n  ")],
    ["times in CDATA", CLEAN_GPX.replace(/<time>(.*?)</g, "<time><![CDATA[$1]]><")],
    ["times with an offset", CLEAN_GPX.replaceAll(".000Z", "+0000")],
    ["a route", CLEAN_GPX.replace(/<\/?trkseg>/g, "").replace(/trk(?=pt|>)/g, "rte")],
    ["empty segments", formatFile("<trkseg/>", formatSegment(WALK), formatSegment([]))],
    ["duplicated points", formatFile(formatSegment(WALK.flatMap((fix) => [fix, fix])))],
    ["a duplicated segment", formatFile(formatSegment(WALK), formatSegment(WALK))],
    ["points in reverse order", formatFile(formatSegment([...WALK].reverse()))],
    ["a point at 0, 0", formatFile(formatSegment([{ lat: 0, lon: 0 }, ...WALK]))],
  ])("a file with %s gives the same result as a clean one", async (_name, content) => {
    expect(await importIntoEmptyJourney(content)).toEqual(await importIntoEmptyJourney(CLEAN_GPX));
  });

  test("times without a zone are UTC", async () => {
    setTimeZone("America/New_York");

    expect(await importIntoEmptyJourney(CLEAN_GPX.replaceAll("Z<", "<"))).toEqual(
      await importIntoEmptyJourney(CLEAN_GPX),
    );
  });

  test("segments of the file stay separate", async () => {
    const content = formatFile(formatSegment(WALK.slice(0, 50)), formatSegment(WALK.slice(55)));

    expect((await importIntoEmptyJourney(content)).segments).toHaveLength(2);
  });

  test("a segment of many blocks and batches stays whole", async () => {
    const content = formatFile(formatSegment(createWalk({ distanceM: 4000, intervalMs: 1000 })));

    expect((await importIntoEmptyJourney(content)).segments).toHaveLength(1);
  });

  test.each([
    ["no times", undefined],
    ["one time on every point", getNoon(1)],
    ["times in 1970", 0],
  ])("points with %s clear fog only", async (_name, ts) => {
    const content = formatFile(formatSegment(WALK.map((fix) => ({ ...fix, ts }))));
    const { exploredAreaKm2 } = (await importIntoEmptyJourney(CLEAN_GPX)).summary;

    const { summary } = await importIntoEmptyJourney(content);

    expect(summary).toEqual({ ...NOTHING_ADDED, exploredAreaKm2 });
  });

  test("an hdop of 12 from OsmAnd is an accuracy of 12 m", async () => {
    const content = HIGH_HDOP_GPX.replace("Watch", "OsmAnd+ 4.7");

    expect((await importIntoEmptyJourney(content)).summary.dayCount).toBe(1);
  });

  test("importing twice counts nothing twice", async () => {
    const { importGpx } = createJourneyFixture();
    await importGpx(CLEAN_GPX);

    expect(await importGpx(CLEAN_GPX)).toEqual(NOTHING_ADDED);
  });

  test("a watch's track adds only the part that the phone did not record", async () => {
    const { importGpx, recordFixes, getTotals } = createJourneyFixture();
    await recordFixes(WALK);
    const watchFixes = createWalk({ distanceM: 1000, intervalMs: 1000 });

    await importGpx(formatFile(formatSegment(watchFixes)));

    expect(Math.round((await getTotals()).distanceM / 100)).toBe(10);
  });

  test("a watch's track counts while the phone lay at home", async () => {
    const { importGpx, recordFixes } = createJourneyFixture();
    await recordFixes([{ ...WALK[0], ts: getNoon(1) - 3_600_000 }]);
    await recordFixes(createWalk({ startTs: getNoon(1) + 3_600_000 }));

    expect((await importGpx(CLEAN_GPX)).distanceM).toBeGreaterThan(580);
  });

  test("an earlier trip backdates an achievement that is already earned", async () => {
    const { importGpx, journey, clock, recordFixes } = createJourneyFixture();
    clock.advanceTime(getNoon(20) - clock.getTime());
    await recordFixes(createWalk({ startTs: getNoon(20) }));

    await importGpx(formatFile(formatSegment(createWalk({ startTs: getNoon(1) }))));

    const { achievements } = await journey.getOverview();
    expect(new Date(achievements.find(({ id }) => id === "countries-1").earnedAt).getDate()).toBe(
      1,
    );
  });

  test("achievements are dated by the trips that earned them", async () => {
    const { importGpx, journey, clock } = createJourneyFixture();
    clock.advanceTime(getNoon(20) - clock.getTime());
    const walks = [600, 600, 4000, 600, 600, 600, 600, 600].map((distanceM, index) =>
      createWalk({ distanceM, startTs: getNoon(index + 1) }),
    );

    await importGpx(formatFile(...walks.map((fixes) => formatSegment(fixes))));

    const earned = (await journey.getOverview()).achievements.filter(({ earnedAt }) => earnedAt);
    expect(earned.map(({ id, earnedAt }) => [id, new Date(earnedAt).getDate()])).toEqual([
      ["countries-1", 1],
      ["streak-7", 7],
      ["area-1", 3],
    ]);
  });

  test("reports progress from 0 to 1", async () => {
    const options = createTransferOptions();

    await createJourneyFixture().importGpx(CLEAN_GPX, options);

    const fractions = options.onProgress.mock.calls.flat();
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });
});

describe("refused files", () => {
  const addSegment = (segment) => formatFile(formatSegment(WALK), `<trkseg>${segment}</trkseg>`);

  test.each([
    ["plain text", "wrongType", /not XML/, "lat,lon\n43.7,7.4"],
    ["a FIT file", "wrongType", /not XML/, Uint8Array.of(14, 16, 0, 0, 46, 70, 73, 84)],
    ["a KML file", "wrongType", /<kml>/, "<kml><Document/></kml>"],
    ["a newer version", "newerVersion", /2\.0/, CLEAN_GPX.replace('"1.1"', '"2.0"')],
    ["only waypoints", "empty", /no track/, '<gpx><wpt lat="1" lon="2"/></gpx>'],
    ["an hdop of 12 throughout", "noUsablePoints", /None of the 109 points/, HIGH_HDOP_GPX],
    ["a flight", "noUsablePoints", /speed rules/, FLIGHT_GPX],
    ["a truncated file", "damaged", /unclosed tag/, CLEAN_GPX.slice(0, -6)],
    [
      "a latitude of 91",
      "damaged",
      /line 114: lat is "91"/,
      addSegment('<trkpt lat="91" lon="1"/>'),
    ],
    ["a missing longitude", "damaged", /lon is ""/, addSegment('<trkpt lat="1"/>')],
    [
      "an ambiguous time",
      "damaged",
      /time is "01\/02\/2026"/,
      addSegment('<trkpt lat="1" lon="1"><time>01/02/2026</time></trkpt>'),
    ],
    [
      "a custom entity",
      "damaged",
      /undefined entity/,
      '<!DOCTYPE gpx [<!ENTITY name "text">]><gpx><trk><name>&name;</name></trk></gpx>',
    ],
  ])("%s is refused as %s and changes nothing", async (_name, code, messagePattern, content) => {
    const { importGpx, journey } = createJourneyFixture();
    const emptyOverview = await journey.getOverview();

    await expect(importGpx(content)).rejects.toMatchObject({
      code,
      message: expect.stringMatching(messagePattern),
    });

    expect(await journey.getOverview()).toEqual(emptyOverview);
  });

  test.each([
    ["a decimal comma", /“43,7” on line 114/, addSegment('<trkpt lat="43,7" lon="7,4"/>')],
    ["a truncated file", /cut off at line 114/, CLEAN_GPX.slice(0, -6)],
    ["a gzip file", /unzip it/, gzipSync(CLEAN_GPX)],
    ["UTF-16", /UTF-8/, Buffer.from(`\uFEFF${CLEAN_GPX}`, "utf16le")],
  ])("the user's message for %s names the cause", async (_name, messagePattern, content) => {
    const { importGpx } = createJourneyFixture();

    const message = await importGpx(content).catch((error) => describeFailure("importGpx", error));

    expect(message).toMatch(messagePattern);
  });
});

describe("exporting", () => {
  async function exportDay() {
    const fixture = createJourneyFixture();
    await fixture.recordFixes(WALK);
    await fixture.recordFixes(createWalk({ from: PARIS, startTs: getNoon(1) + 5 * 3_600_000 }));
    await fixture.transfers.exportDayGpx("2026-03-01", createTransferOptions());
    return { ...fixture, file: fixture.fileExchange.sharedFiles[0] };
  }

  test("shares a GPX file named after the day", async () => {
    expect((await exportDay()).file).toMatchObject({
      name: "wanderglyph-2026-03-01.gpx",
      mimeType: "application/gpx+xml",
    });
  });

  test("the file imports as the same segments", async () => {
    const { file, journey } = await exportDay();
    const omitSpeeds = (segments) =>
      segments.map((points) => points.map(({ ts, lat, lon }) => [ts, lat, lon]));

    const { segments } = await importIntoEmptyJourney(file.bytes);

    expect(omitSpeeds(segments)).toEqual(omitSpeeds(await journey.getDaySegments("2026-03-01")));
  });
});
