import { millisecondsInDay } from "date-fns/constants";
import fc from "fast-check";

import { getCalendarWeeks } from "./calendarWeeks";

function getCells(days, todayKey, weekCount) {
  return getCalendarWeeks(days, todayKey, weekCount).flatMap((week) => week.cells);
}

test("starts on a Monday and ends with today", () => {
  const cells = getCells([], "2027-06-12", 2);
  expect([cells[0].dayKey, cells.at(-1).dayKey]).toEqual(["2027-05-31", "2027-06-12"]);
});

test.each([
  [499, 0],
  [500, 1],
  [3000, 2],
  [10_000, 3],
])("a day of %d m has level %d", (distanceM, expectedLevel) => {
  const cells = getCells([{ dayKey: "2027-06-12", distanceM }], "2027-06-12", 1);
  expect(cells.at(-1).level).toBe(expectedLevel);
});

test("labels the first week and each week that starts a month", () => {
  const labels = getCalendarWeeks([], "2027-06-12", 9).map((week) => week.monthLabel);
  expect(labels).toEqual(["Apr", null, null, "May", null, null, null, null, "Jun"]);
});

test("omits the first week's label when it would overlap the next label", () => {
  const labels = getCalendarWeeks([], "2027-06-12", 2).map((week) => week.monthLabel);
  expect(labels).toEqual([null, "Jun"]);
});

test("the cells are consecutive days for any today", () => {
  fc.assert(
    fc.property(fc.integer({ min: 16_000, max: 24_000 }), (epochDay) => {
      const getDayKey = (day) => new Date(day * millisecondsInDay).toISOString().slice(0, 10);
      const dayKeys = getCells([], getDayKey(epochDay), 18).map((cell) => cell.dayKey);
      expect(dayKeys).toEqual(
        dayKeys.map((_, index) => getDayKey(epochDay - dayKeys.length + 1 + index)),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
