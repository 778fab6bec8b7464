import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { Icon } from "@/src/components/common/Icon";
import { SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";
import { formatDistance } from "@/src/utils/format";

import { CalendarHeatmap, HEATMAP_COLORS } from "./CalendarHeatmap";
import { JOURNEY_STRINGS } from "../constants/strings";
import { STREAK_MIN_DISTANCE_M } from "../data/streaks";
import type { JourneyOverview } from "../types/journey.types";

/** Distances round to 5 m, and the hint must never ask for "0 m". */
const MIN_HINT_DISTANCE_M = 5;

interface Props {
  overview: JourneyOverview;
}

export function StreakCard({ overview: { days, todayKey, totals } }: Props) {
  const { colors } = useTheme();
  const units = useSetting("units");
  const remainingM =
    STREAK_MIN_DISTANCE_M - (days.find((day) => day.dayKey === todayKey)?.distanceM ?? 0);
  const isDone = remainingM <= 0;
  const formatHint =
    totals.currentStreak > 0
      ? JOURNEY_STRINGS.formatStreakToKeep
      : JOURNEY_STRINGS.formatStreakToStart;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText weight="bold" role="heading">
          {JOURNEY_STRINGS.calendar}
        </AppText>
        <View aria-hidden style={styles.legend}>
          <AppText variant="caption" weight="medium" color="textSecondary">
            {JOURNEY_STRINGS.less}
          </AppText>
          {HEATMAP_COLORS.map((color) => (
            <View key={color} style={[styles.swatch, { backgroundColor: colors[color] }]} />
          ))}
          <AppText variant="caption" weight="medium" color="textSecondary">
            {JOURNEY_STRINGS.more}
          </AppText>
        </View>
      </View>
      <CalendarHeatmap days={days} todayKey={todayKey} />
      <View style={styles.hint}>
        <Icon
          name={isDone ? "checkmark-circle" : "footsteps"}
          size={15}
          color={isDone ? colors.success : colors.primary}
        />
        <AppText variant="caption" color={isDone ? "success" : "primary"} style={styles.hintText}>
          {isDone
            ? JOURNEY_STRINGS.streakDone
            : formatHint(formatDistance(Math.max(remainingM, MIN_HINT_DISTANCE_M), units))}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  legend: { flexDirection: "row", alignItems: "center", gap: 3 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
  hint: { flexDirection: "row", alignItems: "center", gap: 6 },
  hintText: { flex: 1 },
});
