import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { JOURNEY_STRINGS } from "../constants/strings";
import type { DayKey, VisitedCountry } from "../types/journey.types";

/** Formats `dayKey` with a date-fns `pattern`. The result does not depend on the time zone. */
export function formatDayKey(dayKey: DayKey, pattern: string): string {
  return format(parseISO(dayKey), pattern);
}

function formatRelativeDate(
  date: Date,
  todayKey: DayKey,
  patterns: Record<"thisYear" | "otherYear", string>,
) {
  const today = parseISO(todayKey);
  const ageInDays = differenceInCalendarDays(today, date);
  if (ageInDays === 0) return JOURNEY_STRINGS.today;
  if (ageInDays === 1) return JOURNEY_STRINGS.yesterday;
  return format(date, isSameYear(date, today) ? patterns.thisYear : patterns.otherYear);
}

/** Returns "Today", "Yesterday", "Friday 11 June" or "Fri 11 Jun 2021". */
export function formatDayTitle(dayKey: DayKey, todayKey: DayKey): string {
  const patterns = { thisYear: "EEEE d MMMM", otherYear: "EEE d MMM yyyy" };
  return formatRelativeDate(parseISO(dayKey), todayKey, patterns);
}

/** Returns "Today", "Yesterday", "11 June" or "11 Jun 2021" for epoch milliseconds. */
export function formatShortDate(timestamp: number, todayKey: DayKey): string {
  const patterns = { thisYear: "d MMMM", otherYear: "d MMM yyyy" };
  return formatRelativeDate(new Date(timestamp), todayKey, patterns);
}

export function formatFirstVisit({ firstVisitDayKey }: VisitedCountry): string {
  return JOURNEY_STRINGS.formatFirstVisit(formatDayKey(firstVisitDayKey, "d MMM yyyy"));
}
