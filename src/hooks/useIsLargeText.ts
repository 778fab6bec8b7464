import { useWindowDimensions } from "react-native";

const LARGE_TEXT_SCALE = 1.3;

/** Returns whether the system font scale needs layouts with fewer columns or more lines. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
