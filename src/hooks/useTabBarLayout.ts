import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/src/constant/theme";

interface TabBarLayout {
  /** Distance from the bottom of the screen to the bottom of the floating tab bar. */
  bottomOffset: number;
  /** Distance from the bottom of the screen to the top of the floating tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { bottomOffset, clearance: bottomOffset + SIZES.tabBar };
}
