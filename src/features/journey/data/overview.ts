import type { SqlExecutor } from "@/src/database/database.types";
import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";

import { ACHIEVEMENT_RULES, getDayMetrics, type Metrics } from "./achievements";
import { selectEarnedAchievements } from "./achievementsTable";
import { getCountryName } from "./countryNames";
import { selectDays } from "./daysTable";
import { selectLastBackupAt } from "./lastBackupTable";
import { getCurrentStreak } from "./streaks";
import type { DayKey, JourneyDay, JourneyOverview, VisitedCountry } from "../types/journey.types";

function listCountries(daysNewestFirst: readonly JourneyDay[]): VisitedCountry[] {
  const countryByCode = new Map<string, VisitedCountry>();
  for (const { dayKey, countryCodes } of [...daysNewestFirst].reverse()) {
    for (const code of countryCodes) {
      if (countryByCode.has(code)) continue;
      countryByCode.set(code, { code, name: getCountryName(code), firstVisitDayKey: dayKey });
    }
  }
  return [...countryByCode.values()];
}

/** Reads no track point and no cell. */
export async function selectOverview(
  executor: SqlExecutor,
  todayKey: DayKey,
): Promise<JourneyOverview> {
  const days = await selectDays(executor);
  const earnedAchievements = await selectEarnedAchievements(executor);
  const { areaKm2 } = await selectExploredTotals(executor);
  const metrics: Metrics = { ...getDayMetrics(days), exploredAreaKm2: areaKm2 };

  return {
    todayKey,
    totals: {
      distanceM: days.reduce((distanceM, day) => distanceM + day.distanceM, 0),
      exploredAreaKm2: areaKm2,
      currentStreak: getCurrentStreak(days, todayKey),
      longestStreak: metrics.longestStreak,
    },
    days,
    countries: listCountries(days),
    achievements: ACHIEVEMENT_RULES.map(({ id, metric, target }) => ({
      id,
      target,
      progress: Math.min(target, metrics[metric]),
      earnedAt: earnedAchievements.find((earned) => earned.id === id)?.earnedAt ?? null,
    })),
    lastBackupAt: await selectLastBackupAt(executor),
  };
}
