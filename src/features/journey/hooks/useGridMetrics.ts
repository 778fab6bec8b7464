import { useWindowDimensions } from "react-native";

import { SPACING } from "@/src/constant/theme";

export const GRID_CARD_PADDING = SPACING.sm;
const LARGE_TEXT_SCALE = 1.3;

/** Returns the cells of a full-width card: three to a row, or two when the text is large. */
export function useGridMetrics(maxArtworkSize: number) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > LARGE_TEXT_SCALE ? 2 : 3;
  const cellWidth = Math.floor(
    (width - 2 * (SPACING.screenMargin + GRID_CARD_PADDING)) / columnCount,
  );
  return { columnCount, cellWidth, artworkSize: Math.min(maxArtworkSize, cellWidth - SPACING.sm) };
}
