import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";

/** Returns the padding that keeps the floating cards clear of the screen's edges. */
export function useScreenPadding() {
  const insets = useSafeAreaInsets();

  return {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
    paddingHorizontal: SPACING.screenMargin,
  };
}
