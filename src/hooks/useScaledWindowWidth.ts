import { useWindowDimensions } from "react-native";

/** Returns the window's width divided by the font scale: the width in which text fits as at 100%. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
