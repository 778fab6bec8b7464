import type { Units } from "@/src/services/types/settings.types";
import { formatQuantity, getAreaQuantity, type Quantity } from "@/src/utils/format";

import { ACHIEVEMENT_STRINGS, formatAreaGoal, JOURNEY_STRINGS } from "../constants/strings";
import { ACHIEVEMENT_RULES } from "../data/achievements";
import type { Achievement, AchievementId } from "../types/journey.types";

/** Returns the target in square miles, or null when `id` and `units` need no conversion. */
function getImperialTarget(id: AchievementId, units: Units): Quantity | null {
  const rule = ACHIEVEMENT_RULES.find((candidate) => candidate.id === id);
  if (units === "metric" || rule?.metric !== "exploredAreaKm2") return null;
  return getAreaQuantity(rule.target, units);
}

export function getAchievementStrings(id: AchievementId, units: Units) {
  const imperialTarget = getImperialTarget(id, units);
  if (!imperialTarget) return ACHIEVEMENT_STRINGS[id];
  const area = formatQuantity(imperialTarget);
  return { ...ACHIEVEMENT_STRINGS[id], caption: area, goal: formatAreaGoal(area) };
}

export function getProgressFraction({ progress, target }: Achievement): number {
  return Math.min(1, progress / target);
}

/** Rounds down, so that a locked achievement never reads "10 of 10". */
export function formatProgress({ id, progress, target }: Achievement, units: Units): string {
  const displayedTarget = Number(getImperialTarget(id, units)?.value ?? target);
  const stepsPerUnit = displayedTarget < 1 ? 100 : 10;
  const stepCount = Math.floor(progress * (displayedTarget / target) * stepsPerUnit);
  return JOURNEY_STRINGS.formatFraction(String(stepCount / stepsPerUnit), String(displayedTarget));
}

/** Returns the earned achievements, newest first, and the locked ones, nearest to their target first. */
export function partitionAchievements(achievements: Achievement[]) {
  return {
    earned: achievements
      .filter(({ earnedAt }) => earnedAt !== null)
      .sort((first, second) => Number(second.earnedAt) - Number(first.earnedAt)),
    locked: achievements
      .filter(({ earnedAt }) => earnedAt === null)
      .sort(
        (first, second) =>
          getProgressFraction(second) - getProgressFraction(first) || first.target - second.target,
      ),
  };
}

/** Returns `count` achievements: half earned and half locked, as far as there are enough of each. */
export function selectFeaturedAchievements(
  achievements: Achievement[],
  count: number,
): Achievement[] {
  const { earned, locked } = partitionAchievements(achievements);
  const earnedCount = Math.max(count / 2, count - locked.length);
  return [...earned.slice(0, earnedCount), ...locked].slice(0, count);
}

export function formatEarnedCount(achievements: Achievement[]): string {
  const { earned } = partitionAchievements(achievements);
  return JOURNEY_STRINGS.formatFraction(String(earned.length), String(achievements.length));
}
