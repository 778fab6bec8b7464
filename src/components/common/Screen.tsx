import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";
import { useTabBarLayout } from "@/src/hooks/useTabBarLayout";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

import { ScreenHeader } from "./ScreenHeader";
import { VerticalFade } from "./VerticalFade";

const SCROLLED_OFFSET = 4;
const TAB_BAR_FADE_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.45, opacity: 1 },
];

interface Props {
  title: string;
  /** `tab` has a large title and clears the tab bar. `detail` has a back button. */
  variant: "tab" | "detail";
  /** Shown at the end of the title row. */
  headerAction?: ReactNode;
  /** False renders `children` unpadded, for content that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ title, variant, headerAction, isScrollable = true, children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = (variant === "tab" ? clearance : insets.bottom) + SPACING.lg;

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={title}
        hasBackButton={variant === "detail"}
        isScrolled={isScrolled}
        action={headerAction}
      />
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
          scrollEventThrottle={50}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {variant === "tab" && (
        <VerticalFade
          edge="bottom"
          height={clearance + SPACING.md}
          color={colors.background}
          stops={TAB_BAR_FADE_STOPS}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.screenMargin,
  },
}));
