import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII } from "@/src/constant/theme";

import { getSurfaceStyle, useControlTheme } from "../hooks/useControlTheme";

/** A card that floats over the map. `style` supplies the padding and may override the fill. */
export function SkinnedCard({ style, ...viewProps }: ViewProps) {
  const theme = useControlTheme();

  return <View {...viewProps} style={[styles.card, getSurfaceStyle(theme), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
});
