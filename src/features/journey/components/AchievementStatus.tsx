import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { ProgressBar } from "@/src/components/common/ProgressBar";
import { SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";
import type { Units } from "@/src/services/types/settings.types";

import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import type { Achievement, DayKey } from "../types/journey.types";
import {
  formatProgress,
  getAchievementStrings,
  getProgressFraction,
} from "../utils/achievementDisplay";
import { formatShortDate } from "../utils/dayLabels";

interface Props {
  achievement: Achievement;
  todayKey: DayKey;
  align: "left" | "center";
}

export function getAchievementLabel(
  achievement: Achievement,
  todayKey: DayKey,
  units: Units,
): string {
  const { title, goal } = getAchievementStrings(achievement.id, units);
  const status =
    achievement.earnedAt === null
      ? JOURNEY_STRINGS.formatLockedProgress(formatProgress(achievement, units))
      : JOURNEY_STRINGS.formatEarnedDate(formatShortDate(achievement.earnedAt, todayKey));
  return `${title}. ${goal}. ${status}`;
}

/** The date on which `achievement` was earned, or the progress toward it. */
export function AchievementStatus({ achievement, todayKey, align }: Props) {
  const { colors } = useTheme();
  const units = useSetting("units");

  if (achievement.earnedAt === null) {
    return (
      <View style={[styles.progress, align === "center" && styles.centeredProgress]}>
        <ProgressBar
          progress={getProgressFraction(achievement)}
          accessibilityLabel={ACHIEVEMENT_STRINGS[achievement.id].title}
        />
        <AppText variant="caption" weight="medium" color="textSecondary" align={align}>
          {formatProgress(achievement, units)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.earned}>
      <Icon name="checkmark-circle" size={14} color={colors.success} />
      <AppText variant="caption" weight="medium" color="textSecondary" style={styles.date}>
        {formatShortDate(achievement.earnedAt, todayKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", gap: SPACING.xs, marginTop: SPACING.xs },
  centeredProgress: { marginHorizontal: "10%" },
  earned: { flexDirection: "row", alignItems: "center", gap: 2 },
  date: { flexShrink: 1 },
});
