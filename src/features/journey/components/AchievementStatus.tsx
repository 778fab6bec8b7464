import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { ProgressBar } from "@/src/components/common/ProgressBar";
import { SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import type { Achievement, DayKey } from "../types/journey.types";
import { formatProgress, getProgressFraction } from "../utils/achievementDisplay";
import { formatShortDate } from "../utils/dayLabels";

interface Props {
  achievement: Achievement;
  todayKey: DayKey;
  align: "left" | "center";
}

export function getAchievementLabel(achievement: Achievement, todayKey: DayKey): string {
  const { title, goal } = ACHIEVEMENT_STRINGS[achievement.id];
  const status =
    achievement.earnedAt === null
      ? JOURNEY_STRINGS.lockedWithProgress(formatProgress(achievement))
      : JOURNEY_STRINGS.earnedOn(formatShortDate(achievement.earnedAt, todayKey));
  return `${title}. ${goal}. ${status}`;
}

/** The date on which `achievement` was earned, or the progress toward it. */
export function AchievementStatus({ achievement, todayKey, align }: Props) {
  const { colors } = useTheme();

  if (achievement.earnedAt === null) {
    return (
      <View style={styles.progress}>
        <ProgressBar
          progress={getProgressFraction(achievement)}
          accessibilityLabel={ACHIEVEMENT_STRINGS[achievement.id].title}
        />
        <AppText variant="caption" weight="medium" color="textSecondary" align={align}>
          {formatProgress(achievement)}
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
  earned: { flexDirection: "row", alignItems: "center", gap: 3 },
  date: { flexShrink: 1 },
});
