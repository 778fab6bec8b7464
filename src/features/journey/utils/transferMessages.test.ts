import { describeFailure, describeImport } from "./transferMessages";
import { TransferError } from "../transfer/transferError";

const EMPTY_SUMMARY = { dayCount: 0, distanceM: 0, exploredAreaKm2: 0, savedPlaceCount: 0 };

test("an import summary lists only the nonzero figures", () => {
  const summary = { ...EMPTY_SUMMARY, dayCount: 1, distanceM: 3219 };
  expect(describeImport(summary, "imperial")).toBe("Added 1 day, 2.0 mi travelled.");
});

test("an empty import summary says that nothing was new", () => {
  expect(describeImport(EMPTY_SUMMARY, "metric")).toMatch(/already in your journey/);
});

test.each([
  ["restoreBackup", "wrongType", /not a Wanderglyph backup/],
  ["importGpx", "wrongType", /not a GPX track/],
  ["restoreBackup", "damaged", /damaged/],
  ["restoreBackup", "newerVersion", /Update the app/],
  ["importGpx", "tooLarge", /50 MB limit/],
  ["importGpx", "empty", /no trips/],
  ["importGpx", "noUsablePoints", /too inaccurate/],
])("a %s failure with code %s names its cause", (kind, code, expected) => {
  const error = new TransferError(code, "", { maxByteCount: 50_000_000 });

  expect(describeFailure(kind, error)).toMatch(expected);
});

test("an unexpected error does not expose its message", () => {
  expect(describeFailure("exportBackup", new Error("SQLITE_FULL"))).not.toContain("SQLITE");
});
