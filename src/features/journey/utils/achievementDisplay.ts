import { JOURNEY_STRINGS } from "../constants/strings";
import type { Achievement } from "../types/journey.types";

export function getProgressFraction({ progress, target }: Achievement): number {
  return Math.min(1, progress / target);
}

/** Rounds down, so that a locked achievement never reads "10 of 10". */
export function formatProgress({ progress, target }: Achievement): string {
  return JOURNEY_STRINGS.fraction(String(Math.floor(progress * 10) / 10), String(target));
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
  return JOURNEY_STRINGS.fraction(String(earned.length), String(achievements.length));
}
