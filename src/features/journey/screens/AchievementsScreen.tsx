import { ScrollView, StyleSheet, View } from "react-native";

import { RowGroup } from "@/src/components/common/RowGroup";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";

import { AchievementBadge } from "../components/AchievementBadge";
import { AchievementStatus, getAchievementLabel } from "../components/AchievementStatus";
import { ArtworkRow, ROW_ARTWORK_SIZE } from "../components/ArtworkRow";
import { OverviewDetailScreen } from "../components/OverviewDetailScreen";
import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import type { Achievement, DayKey } from "../types/journey.types";
import {
  formatEarnedCount,
  getAchievementStrings,
  partitionAchievements,
} from "../utils/achievementDisplay";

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
          <ArtworkRow
            key={achievement.id}
            artwork={
              <AchievementBadge
                id={achievement.id}
                isLocked={achievement.earnedAt === null}
                size={ROW_ARTWORK_SIZE}
              />
            }
            title={ACHIEVEMENT_STRINGS[achievement.id].title}
            caption={getAchievementStrings(achievement.id, units).goal}
            accessibilityLabel={getAchievementLabel(achievement, todayKey, units)}
          >
            <AchievementStatus achievement={achievement} todayKey={todayKey} align="left" />
          </ArtworkRow>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
