import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import { getDayKey } from "../data/dayKeys";
import { STREAK_MIN_DISTANCE_M } from "../data/streaks";
import type { DayKey, JourneyDay } from "../types/journey.types";

export const DAYS_PER_WEEK = 7;
/** The lowest level starts at the streak minimum, so that a colored cell always counts. */
const LEVEL_MIN_DISTANCES_M = [STREAK_MIN_DISTANCE_M, 3000, 10_000];
const MIN_WEEKS_BETWEEN_LABELS = 3;

interface CalendarCell {
  dayKey: DayKey;
  /** 0 to 3. */
  level: number;
}

interface CalendarWeek {
  /** Set on the first week whose Monday is in a month. */
  monthLabel: string | null;
  /** Monday first. The last week ends with today. */
  cells: CalendarCell[];
}

/** Returns the `weekCount` weeks up to `todayKey`, oldest first. */
export function getCalendarWeeks(
  days: JourneyDay[],
  todayKey: DayKey,
  weekCount: number,
): CalendarWeek[] {
  const distancesByDayKey = new Map(days.map((day) => [day.dayKey, day.distanceM]));
  const lastMonday = startOfISOWeek(parseISO(todayKey));

  function createCell(date: Date): CalendarCell {
    const dayKey = getDayKey(date.getTime());
    const distanceM = distancesByDayKey.get(dayKey) ?? 0;
    return { dayKey, level: LEVEL_MIN_DISTANCES_M.filter((minM) => distanceM >= minM).length };
  }

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const monday = addDays(lastMonday, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK);
    const startsMonth = monday.getDate() <= DAYS_PER_WEEK;
    const lastCoveredMonday = addDays(monday, (MIN_WEEKS_BETWEEN_LABELS - 1) * DAYS_PER_WEEK);
    const labelsPartialMonth =
      weekIndex === 0 && lastCoveredMonday.getMonth() === monday.getMonth();
    const cells = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      createCell(addDays(monday, index)),
    );

    return {
      monthLabel: startsMonth || labelsPartialMonth ? format(monday, "MMM") : null,
      cells: cells.filter((cell) => cell.dayKey <= todayKey),
    };
  });
}
