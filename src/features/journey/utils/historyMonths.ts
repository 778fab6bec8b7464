import type { JourneyDay } from "../types/journey.types";

export interface HistoryMonth {
  /** YYYY-MM. */
  key: string;
  distanceM: number;
  /** Named for `SectionList`. */
  data: JourneyDay[];
}

/** Groups sorted `days` by month, and keeps their order. */
export function groupDaysByMonth(days: JourneyDay[]): HistoryMonth[] {
  const months = new Map<string, HistoryMonth>();
  for (const day of days) {
    const key = day.dayKey.slice(0, "YYYY-MM".length);
    const month = months.get(key) ?? { key, distanceM: 0, data: [] };
    month.distanceM += day.distanceM;
    month.data.push(day);
    months.set(key, month);
  }
  return [...months.values()];
}
