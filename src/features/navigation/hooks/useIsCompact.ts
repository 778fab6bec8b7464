import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on phones too narrow for the regular sizes of the banner and the bar. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
