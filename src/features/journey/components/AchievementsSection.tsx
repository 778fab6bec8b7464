import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { Tag } from "@/src/components/common/Tag";
import { SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";

import { AchievementBadge, BADGE_SIZE } from "./AchievementBadge";
import { AchievementStatus, getAchievementLabel } from "./AchievementStatus";
import { GridCard } from "./GridCard";
import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import { useGridMetrics } from "../hooks/useGridMetrics";
import type { Achievement, DayKey } from "../types/journey.types";
import { formatEarnedCount, selectFeaturedAchievements } from "../utils/achievementDisplay";

const FEATURED_COUNT = 6;

interface Props {
  achievements: Achievement[];
  todayKey: DayKey;
}

export function AchievementsSection({ achievements, todayKey }: Props) {
  const router = useRouter();
  const units = useSetting("units");
  const { cellWidth, artworkSize } = useGridMetrics(BADGE_SIZE);

  return (
    <View>
      <SectionHeader
        title={JOURNEY_STRINGS.achievements}
        badge={<Tag label={formatEarnedCount(achievements)} />}
        onSeeAll={() => router.navigate("/journey/achievements")}
      />
      <GridCard>
        {selectFeaturedAchievements(achievements, FEATURED_COUNT).map((achievement) => (
          <View
            key={achievement.id}
            accessible
            aria-label={getAchievementLabel(achievement, todayKey, units)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <AchievementBadge
              id={achievement.id}
              isLocked={achievement.earnedAt === null}
              size={artworkSize}
            />
            <AppText
              variant={artworkSize < BADGE_SIZE ? "caption" : "small"}
              weight="bold"
              align="center"
              style={styles.title}
            >
              {ACHIEVEMENT_STRINGS[achievement.id].title}
            </AppText>
            <View style={styles.status}>
              <AchievementStatus achievement={achievement} todayKey={todayKey} align="center" />
            </View>
          </View>
        ))}
      </GridCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center" },
  title: { marginTop: SPACING.sm, paddingHorizontal: 3 },
  status: { alignSelf: "stretch", alignItems: "center" },
});
