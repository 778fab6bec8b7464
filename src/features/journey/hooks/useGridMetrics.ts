import { useWindowDimensions } from "react-native";

import { SPACING } from "@/src/constant/theme";
import { clamp } from "@/src/utils/clamp";

export const GRID_CARD_PADDING = SPACING.sm;
/** Holds the longest word of a title at 100% text, with its share of the margins. */
const MIN_COLUMN_WIDTH = 100;

/** Returns the cells of a full-width card: three to a row, or fewer when the text is large. */
export function useGridMetrics(maxArtworkSize: number) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1, 3);
  const cellWidth = Math.floor(
    (width - 2 * (SPACING.screenMargin + GRID_CARD_PADDING)) / columnCount,
  );
  return {
    columnCount,
    cellWidth,
    artworkSize: Math.min(maxArtworkSize * fontScale, cellWidth - SPACING.sm),
  };
}
