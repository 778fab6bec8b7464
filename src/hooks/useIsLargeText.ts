import { useScaledWindowWidth } from "./useScaledWindowWidth";

/** The narrowest window that holds an icon, a title and a control in one row at 100% text. */
const MIN_ROW_WINDOW_WIDTH = 290;

/** Returns whether the text is too large for the window to lay a row's parts side by side. */
export function useIsLargeText(): boolean {
  return useScaledWindowWidth() < MIN_ROW_WINDOW_WIDTH;
}
