import { useTheme } from "@/src/hooks/useTheme";

import type { CategoryGroup } from "../constants/categories";
import { CATEGORY_TINTS, type CategoryTint } from "../constants/categoryTints";

/** Returns a getter for a group's tint in the current color scheme. */
export function useCategoryTints(): (group: CategoryGroup) => CategoryTint {
  const { isDark } = useTheme();
  return (group) => CATEGORY_TINTS[group][isDark ? "dark" : "light"];
}
