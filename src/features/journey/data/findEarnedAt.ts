import { parseISO } from "date-fns/parseISO";

import type { SqlExecutor } from "@/src/database/database.types";
import { selectTimeAreaWasReached } from "@/src/features/fog/data/exploredCellsTable";

import { type AchievementRule, getDayMetrics } from "./achievements";
import { getDayKey } from "./dayKeys";
import { selectDays } from "./daysTable";

/**
 * Returns when the journey first met the target of `rule`, which it must meet. For an imported trip
 * that is long before `now`. Days have no time, so an earlier day gives its local noon.
 */
export async function findEarnedAt(
  executor: SqlExecutor,
  { metric, target }: AchievementRule,
  now: number,
): Promise<number> {
  if (metric === "exploredAreaKm2") {
    return Math.min(now, (await selectTimeAreaWasReached(executor, target)) ?? now);
  }

  // Binary search for the shortest history that meets the target; days are newest first.
  const days = await selectDays(executor);
  let [meetingIndex, failingIndex] = [0, days.length];
  while (failingIndex - meetingIndex > 1) {
    const index = (meetingIndex + failingIndex) >> 1;
    if (getDayMetrics(days.slice(index))[metric] >= target) meetingIndex = index;
    else failingIndex = index;
  }
  const { dayKey } = days[meetingIndex];
  return dayKey < getDayKey(now) ? parseISO(`${dayKey}T12:00`).getTime() : now;
}
