import { getDayNumber } from "./dayKeys";
import type { DayKey, JourneyDay } from "../types/journey.types";

export const STREAK_MIN_DISTANCE_M = 500;

type DayDistance = Pick<JourneyDay, "dayKey" | "distanceM">;

interface Streak {
  firstDayNumber: number;
  lastDayNumber: number;
}

function findStreaks(daysNewestFirst: readonly DayDistance[]): Streak[] {
  const streaks: Streak[] = [];
  for (const { dayKey, distanceM } of daysNewestFirst) {
    if (distanceM < STREAK_MIN_DISTANCE_M) continue;
    const dayNumber = getDayNumber(dayKey);
    const streak = streaks.at(-1);
    if (streak?.firstDayNumber === dayNumber + 1) streak.firstDayNumber = dayNumber;
    else streaks.push({ firstDayNumber: dayNumber, lastDayNumber: dayNumber });
  }
  return streaks;
}

function getDayCount(streak: Streak): number {
  return streak.lastDayNumber - streak.firstDayNumber + 1;
}

export function getLongestStreak(daysNewestFirst: readonly DayDistance[]): number {
  return Math.max(0, ...findStreaks(daysNewestFirst).map(getDayCount));
}

/** A streak that includes yesterday stands until the end of today. */
export function getCurrentStreak(
  daysNewestFirst: readonly DayDistance[],
  todayKey: DayKey,
): number {
  const todayNumber = getDayNumber(todayKey);
  const streak = findStreaks(daysNewestFirst).find(
    ({ firstDayNumber, lastDayNumber }) =>
      firstDayNumber <= todayNumber && lastDayNumber >= todayNumber - 1,
  );
  return streak ? getDayCount(streak) : 0;
}
