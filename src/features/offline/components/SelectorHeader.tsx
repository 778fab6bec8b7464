import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useGoBack } from "@/src/hooks/useGoBack";

import { SELECTOR_STRINGS } from "../constants/strings";

interface Props {
  isTooLarge: boolean;
}

export const SelectorHeader = memo(function SelectorHeader({ isTooLarge }: Props) {
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <SkinnedButton icon="close" accessibilityLabel={COMMON_STRINGS.close} onPress={goBack} />
      <SkinnedCard style={styles.hint}>
        <SkinnedText
          font="display"
          size={16}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {isTooLarge ? SELECTOR_STRINGS.tooLargeHint : SELECTOR_STRINGS.hint}
        </SkinnedText>
      </SkinnedCard>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenMargin,
    pointerEvents: "box-none",
  },
  hint: {
    flex: 1,
    height: SIZES.mapButton,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
