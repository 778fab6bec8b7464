import type { SqlExecutor } from "@/src/database/database.types";

import { ACHIEVEMENT_RULES, type Metrics } from "./achievements";
import { getDayKey } from "./dayKeys";
import { findEarnedAt } from "./findEarnedAt";
import type { AchievementId, EarnedAchievement } from "../types/journey.types";

export function selectEarnedAchievements(executor: SqlExecutor): Promise<EarnedAchievement[]> {
  return executor.queryRows("SELECT id, earned_at AS earnedAt FROM earned_achievements");
}

/** Keeps the earlier time when the achievement is already stored. */
export async function upsertEarnedAchievement(
  transaction: SqlExecutor,
  { id, earnedAt }: EarnedAchievement,
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO earned_achievements VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET earned_at = min(earned_at, excluded.earned_at)`,
    [id, earnedAt],
  );
}

/** Awards and revokes the achievements that depend on the given `metrics`. */
export async function updateAchievements(
  transaction: SqlExecutor,
  metrics: Partial<Metrics>,
  now: number,
): Promise<{ awardedIds: AchievementId[]; revokedIds: AchievementId[] }> {
  const earnedIds = (await selectEarnedAchievements(transaction)).map(({ id }) => id);
  const awardedIds: AchievementId[] = [];
  const revokedIds: AchievementId[] = [];

  for (const rule of ACHIEVEMENT_RULES) {
    const { id, metric, target } = rule;
    const progress = metrics[metric];
    if (progress === undefined) continue;
    if (progress >= target && !earnedIds.includes(id)) {
      const earnedAt = await findEarnedAt(transaction, rule, now);
      await upsertEarnedAchievement(transaction, { id, earnedAt });
      awardedIds.push(id);
    } else if (progress < target && earnedIds.includes(id)) {
      await transaction.executeStatement("DELETE FROM earned_achievements WHERE id = ?", [id]);
      revokedIds.push(id);
    }
  }
  return { awardedIds, revokedIds };
}

/** Moves each earned achievement to an earlier day if trips that were added since earn it there. */
export async function backdateAchievements(transaction: SqlExecutor, now: number): Promise<void> {
  const earnedAchievements = await selectEarnedAchievements(transaction);
  for (const rule of ACHIEVEMENT_RULES) {
    const stored = earnedAchievements.find(({ id }) => id === rule.id);
    if (!stored) continue;
    const earnedAt = await findEarnedAt(transaction, rule, now);
    if (getDayKey(earnedAt) < getDayKey(stored.earnedAt)) {
      await upsertEarnedAchievement(transaction, { id: rule.id, earnedAt });
    }
  }
}
