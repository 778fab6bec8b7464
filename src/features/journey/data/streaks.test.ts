import { getCurrentStreak, getLongestStreak } from "./streaks";

const createDays = (...dayKeys) => dayKeys.map((dayKey) => ({ dayKey, distanceM: 500 })).reverse();

const DAYS = createDays("2024-02-28", "2024-02-29", "2024-03-01", "2024-03-03", "2024-03-04");

test("the longest streak spans a leap day and ends at a missed day", () => {
  expect(getLongestStreak(DAYS)).toBe(3);
});

test("a day under 500 m does not count", () => {
  expect(getLongestStreak([{ dayKey: "2024-03-01", distanceM: 499.9 }])).toBe(0);
});

test.each([
  ["today counted", "2024-03-04", 2],
  ["yesterday counted", "2024-03-05", 2],
  ["yesterday was missed", "2024-03-06", 0],
  ["the date moved back after a flight east across 180°", "2024-03-03", 2],
  ["only later days exist", "2024-02-01", 0],
])("the current streak when %s", (_situation, todayKey, expectedDayCount) => {
  expect(getCurrentStreak(DAYS, todayKey)).toBe(expectedDayCount);
});
