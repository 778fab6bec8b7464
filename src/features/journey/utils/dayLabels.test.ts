import { formatDayTitle } from "./dayLabels";

test.each([
  ["2027-06-12", "2027-06-12", "Today"],
  ["2026-12-31", "2027-01-01", "Yesterday"],
  ["2027-06-10", "2027-06-12", "Thursday 10 June"],
  ["2021-06-11", "2027-06-12", "Fri 11 Jun 2021"],
  ["2027-06-13", "2027-06-12", "Sunday 13 June"],
])("formatDayTitle formats %s on %s as %s", (dayKey, todayKey, expected) => {
  expect(formatDayTitle(dayKey, todayKey)).toBe(expected);
});
