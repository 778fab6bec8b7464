import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";
import { useGoBack } from "@/src/hooks/useGoBack";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  hasBackButton: boolean;
  action?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, action }: Props) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={[styles.header, { marginTop: Math.max(insets.top, SPACING.sm) }]}>
      {hasBackButton && (
        <IconButton icon="chevron-back" accessibilityLabel={COMMON_STRINGS.back} onPress={goBack} />
      )}
      <AppText
        variant={hasBackButton ? "heading" : "title"}
        color="primary"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
});
