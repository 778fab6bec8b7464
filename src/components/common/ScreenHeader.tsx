import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";
import { useGoBack } from "@/src/hooks/useGoBack";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const SCROLLED_TITLE_SCALE = 0.72;
const TRANSITION = { duration: 160 };

interface Props {
  title: string;
  hasBackButton: boolean;
  /** True while content lies under the header, which then becomes a bar with a smaller title. */
  isScrolled: boolean;
  action?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, isScrolled, action }: Props) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const styles = useStyles();
  const titleScale = isScrolled && !hasBackButton ? SCROLLED_TITLE_SCALE : 1;
  const titleStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: withTiming(titleScale, TRANSITION) }] }),
    [titleScale],
  );
  const barStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isScrolled ? 1 : 0, TRANSITION) }),
    [isScrolled],
  );

  return (
    <View style={{ paddingTop: Math.max(insets.top, SPACING.sm) }}>
      <Animated.View style={[styles.bar, barStyle]} />
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={COMMON_STRINGS.back}
            onPress={goBack}
          />
        )}
        <Animated.View style={[styles.title, titleStyle]}>
          <AppText
            variant={hasBackButton ? "heading" : "title"}
            color="primary"
            role="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
        </Animated.View>
        {action}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  header: {
    minHeight: SIZES.touchTarget + SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs, transformOrigin: "left" },
}));
