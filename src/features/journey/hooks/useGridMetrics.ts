import { useWindowDimensions } from "react-native";

import { SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";

export const GRID_CARD_PADDING = SPACING.sm;

/** Returns the cells of a full-width card: three to a row, or two when the text is large. */
export function useGridMetrics(maxArtworkSize: number) {
  const { width } = useWindowDimensions();
  const columnCount = useIsLargeText() ? 2 : 3;
  const cellWidth = Math.floor(
    (width - 2 * (SPACING.screenMargin + GRID_CARD_PADDING)) / columnCount,
  );
  return { columnCount, cellWidth, artworkSize: Math.min(maxArtworkSize, cellWidth - SPACING.sm) };
}
