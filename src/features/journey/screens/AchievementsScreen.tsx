import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { RowGroup } from "@/src/components/common/RowGroup";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";

import { AchievementBadge } from "../components/AchievementBadge";
import { AchievementStatus, getAchievementLabel } from "../components/AchievementStatus";
import { OverviewDetailScreen } from "../components/OverviewDetailScreen";
import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import type { Achievement, DayKey } from "../types/journey.types";
import {
  formatEarnedCount,
  getAchievementStrings,
  partitionAchievements,
} from "../utils/achievementDisplay";

const ROW_BADGE_SIZE = 84;

export function AchievementsScreen() {
  return (
    <OverviewDetailScreen
      title={JOURNEY_STRINGS.achievements}
      renderList={({ achievements, todayKey }, contentContainerStyle) => {
        const { earned, locked } = partitionAchievements(achievements);
        return (
          <ScrollView contentContainerStyle={[contentContainerStyle, styles.list]}>
            <AchievementGroup
              title={JOURNEY_STRINGS.earned}
              note={formatEarnedCount(achievements)}
              achievements={earned}
              todayKey={todayKey}
            />
            <AchievementGroup
              title={JOURNEY_STRINGS.locked}
              achievements={locked}
              todayKey={todayKey}
            />
          </ScrollView>
        );
      }}
    />
  );
}

interface AchievementGroupProps {
  title: string;
  note?: string;
  achievements: Achievement[];
  todayKey: DayKey;
}

function AchievementGroup({ title, note, achievements, todayKey }: AchievementGroupProps) {
  const units = useSetting("units");
  if (achievements.length === 0) return null;

  return (
    <View>
      <SectionHeader title={title} note={note} />
      <RowGroup>
        {achievements.map((achievement) => (
          <View
            key={achievement.id}
            accessible
            aria-label={getAchievementLabel(achievement, todayKey, units)}
            style={styles.row}
          >
            <AchievementBadge
              id={achievement.id}
              isLocked={achievement.earnedAt === null}
              size={ROW_BADGE_SIZE}
            />
            <View style={styles.text}>
              <AppText weight="bold">{ACHIEVEMENT_STRINGS[achievement.id].title}</AppText>
              <AppText variant="small" color="textSecondary">
                {getAchievementStrings(achievement.id, units).goal}
              </AppText>
              <AchievementStatus achievement={achievement} todayKey={todayKey} align="left" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, padding: SPACING.md },
  text: { flex: 1, gap: 2, paddingRight: SPACING.xs },
});
