import { getLongestStreak } from "./streaks";
import type { AchievementId, JourneyDay } from "../types/journey.types";

export interface Metrics {
  routeCount: number;
  countryCount: number;
  longestStreak: number;
  exploredAreaKm2: number;
}

export interface AchievementRule {
  id: AchievementId;
  metric: keyof Metrics;
  target: number;
}

/** An achievement is earned exactly while its metric is at or above its target. */
export const ACHIEVEMENT_RULES: readonly AchievementRule[] = [
  { id: "first-navigation", metric: "routeCount", target: 1 },
  { id: "countries-1", metric: "countryCount", target: 1 },
  { id: "countries-5", metric: "countryCount", target: 5 },
  { id: "countries-10", metric: "countryCount", target: 10 },
  { id: "countries-25", metric: "countryCount", target: 25 },
  { id: "streak-7", metric: "longestStreak", target: 7 },
  { id: "streak-30", metric: "longestStreak", target: 30 },
  { id: "area-1", metric: "exploredAreaKm2", target: 1 },
  { id: "area-10", metric: "exploredAreaKm2", target: 10 },
  { id: "area-100", metric: "exploredAreaKm2", target: 100 },
];

export function getDayMetrics(
  daysNewestFirst: readonly JourneyDay[],
): Omit<Metrics, "exploredAreaKm2"> {
  return {
    routeCount: daysNewestFirst.reduce((count, day) => count + day.routeCount, 0),
    countryCount: new Set(daysNewestFirst.flatMap((day) => day.countryCodes)).size,
    longestStreak: getLongestStreak(daysNewestFirst),
  };
}
