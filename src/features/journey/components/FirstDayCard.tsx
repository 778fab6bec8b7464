import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/common/Card";
import { EmptyView } from "@/src/components/common/StateViews";
import { useSetting } from "@/src/hooks/useSetting";
import { formatDistance } from "@/src/utils/format";

import { JOURNEY_STRINGS } from "../constants/strings";
import { STREAK_MIN_DISTANCE_M } from "../data/streaks";

export function FirstDayCard() {
  const router = useRouter();
  const streakDistance = formatDistance(STREAK_MIN_DISTANCE_M, useSetting("units"));

  return (
    <Card style={styles.card}>
      <EmptyView
        icon="footsteps"
        title={JOURNEY_STRINGS.emptyTitle}
        message={JOURNEY_STRINGS.formatEmptyMessage(streakDistance)}
        action={{
          label: JOURNEY_STRINGS.openMap,
          icon: "map",
          onPress: () => router.navigate("/"),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
