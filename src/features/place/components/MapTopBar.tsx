import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";

interface Props {
  onBack: () => void;
  /** Receives the height in points, from the safe area down. */
  onHeightChange: (height: number) => void;
  /** The content of the title pill, laid out in a row that wraps. */
  children: ReactNode;
}

/** A back button and a title pill that float over the map. */
export function MapTopBar({ onBack, onHeightChange, children }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bar, { top: insets.top }]}
    >
      <SkinnedButton
        icon="chevron-back"
        accessibilityLabel={COMMON_STRINGS.back}
        onPress={onBack}
      />
      <SkinnedCard accessible style={styles.title}>
        {children}
      </SkinnedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    flexDirection: "row",
    gap: 10,
    paddingTop: SPACING.sm,
    pointerEvents: "box-none",
  },
  title: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: SIZES.mapButton / 2,
  },
});
