import { describeRegion } from "./describeRegion";

const NOW = new Date(2027, 5, 15, 12).getTime();
const REGION = {
  status: "pending",
  downloadedSize: 132e6,
  totalSize: 214e6,
  storedSize: 250e6,
  updatedAt: null,
};

test.each([
  [{ name: "queued" }, {}, "Queued", "pause"],
  [{ name: "downloading" }, {}, "Downloading · 61%", "pause"],
  [{ name: "downloading" }, { downloadedSize: 214e6 }, "Downloading · 99%", "pause"],
  [{ name: "downloading" }, { updatedAt: NOW }, "Updating · 61%", "pause"],
  [{ name: "paused", reason: "offline" }, {}, "Paused · 61%", null],
  [
    { name: "paused", reason: "lowStorage" },
    { status: "pausedForStorage" },
    "Paused · 61%",
    "resume",
  ],
  [{ name: "failed", reason: "stalled" }, {}, "Download failed", "retry"],
  [{ name: "failed", reason: "stalled" }, { updatedAt: NOW }, "Update failed", "retry"],
  [{ name: "ready" }, { updatedAt: NOW }, "Ready", null],
  [{ name: "outdated" }, { updatedAt: 0 }, "Outdated", "update"],
])("%j with %j reads %j and offers %s", (state, changes, status, action) => {
  expect(describeRegion({ ...REGION, ...changes }, state, NOW)).toMatchObject({ status, action });
});

test.each([
  [new Date(2027, 5, 15, 0), "250 MB · Updated today"],
  [new Date(2027, 5, 14, 23), "250 MB · Updated yesterday"],
  [new Date(2027, 2, 2), "250 MB · Updated 2 Mar"],
  [new Date(2026, 2, 2), "250 MB · Updated 2 Mar 2026"],
])("a region updated at %s has the caption %j", (date, caption) => {
  const region = { ...REGION, packState: "complete", updatedAt: date.getTime() };

  expect(describeRegion(region, { name: "ready" }, NOW).captions).toEqual([caption]);
});

test("a paused region shows its progress and the reason", () => {
  expect(describeRegion(REGION, { name: "paused", reason: "offline" }, NOW).captions).toEqual([
    "132 of 214 MB",
    "Resumes when you’re online",
  ]);
});

test("a failed update shows the size and date of the map that is still stored", () => {
  const region = { ...REGION, packState: "complete", updatedAt: NOW };

  expect(describeRegion(region, { name: "failed", reason: "stalled" }, NOW).captions).toContain(
    "250 MB · Updated today",
  );
});
