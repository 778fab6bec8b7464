import { Stack, useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";
import { SkinnedMap } from "@/src/features/map/components/SkinnedMap";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useGoBack } from "@/src/hooks/useGoBack";

import { DaySheet } from "./DaySheet";
import { DAY_STRINGS } from "../constants/strings";
import { useDayMap } from "../hooks/useDayMap";
import type { JourneyOverview, TrackPoint } from "../types/journey.types";

/** From iOS 26 a swipe anywhere goes back, which would take the map's drags to the right. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface Props {
  overview: JourneyOverview;
  /** The day's index in `overview.days`. */
  dayIndex: number;
  segments: TrackPoint[][];
}

export function DayView({ overview: { days, todayKey }, dayIndex, segments }: Props) {
  const router = useRouter();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const map = useDayMap(segments, sheetHeight);

  function getStepProps(index: number) {
    return {
      isDisabled: index < 0 || index >= days.length,
      onPress: () => router.setParams({ dayKey: days[index].dayKey }),
    };
  }

  return (
    <View style={styles.screen}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SkinnedMap map={map} isFlat />
      <View style={[styles.controls, { marginTop: insets.top + SPACING.sm }]}>
        <SkinnedButton
          icon="arrow-back"
          accessibilityLabel={COMMON_STRINGS.back}
          onPress={goBack}
          style={styles.backButton}
        />
        <SkinnedButton
          icon="chevron-back"
          accessibilityLabel={DAY_STRINGS.previousDay}
          {...getStepProps(dayIndex + 1)}
        />
        <SkinnedButton
          icon="chevron-forward"
          accessibilityLabel={DAY_STRINGS.nextDay}
          {...getStepProps(dayIndex - 1)}
        />
      </View>
      <DaySheet
        day={days[dayIndex]}
        segments={segments}
        todayKey={todayKey}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    flexDirection: "row",
    gap: SPACING.sm,
    marginHorizontal: SPACING.screenMargin,
    pointerEvents: "box-none",
  },
  backButton: { marginRight: "auto" },
});
