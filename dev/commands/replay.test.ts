import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { formatGpx } from "@/src/features/journey/transfer/gpxWriter";
import { createWalk } from "@/test/support/journeyFixtures";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

const createTemporaryDirectory = setUpTemporaryDirectories();

function runReplay(content, timeZone) {
  const trackPath = path.join(createTemporaryDirectory(), "track.gpx");
  writeFileSync(trackPath, content);
  const { stdout, status } = spawnSync(
    process.execPath,
    ["--import", "tsx", path.join(__dirname, "replay.ts"), trackPath],
    { encoding: "utf8", env: { ...process.env, TZ: timeZone } },
  );
  return { output: JSON.parse(stdout), status };
}

test("prints the journey of a track, by the days of TZ", () => {
  const walks = [1, 2].map((day) => createWalk({ startTs: Date.UTC(2026, 2, day, 20) }));

  expect(runReplay(formatGpx("2026-03-01", walks), "Asia/Tokyo").output).toEqual({
    distanceM: expect.closeTo(1200, -2),
    exploredCellCount: 21,
    countryCodes: ["MC"],
    dayKeys: ["2026-03-02", "2026-03-03"],
    longestStreak: 2,
  });
});

test("prints totals of zero for a flight", () => {
  const flight = createWalk({ distanceM: 9500, speedMps: 240 });

  expect(runReplay(formatGpx("2026-03-01", [flight]), "UTC")).toMatchObject({
    output: { distanceM: 0, exploredCellCount: 0 },
    status: 0,
  });
});

test("prints an error for a file that is not GPX", () => {
  expect(runReplay("<kml/>", "UTC")).toEqual({
    output: { error: "Root element is <kml>; expected <gpx>" },
    status: 1,
  });
});
