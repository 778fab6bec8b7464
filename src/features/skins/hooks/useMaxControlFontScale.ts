import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/src/constant/theme";
import { clamp } from "@/src/utils/clamp";

/** The controls fit at 200% in a window of twice this height. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 420;

/** Returns the font scale limit of text over the map, which cannot scroll. */
export function useMaxControlFontScale(): number {
  return clamp(useWindowDimensions().height / WINDOW_HEIGHT_PER_FONT_SCALE, 1, MAX_FONT_SCALE);
}
