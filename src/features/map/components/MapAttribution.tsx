import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { RADII, SPACING, TYPOGRAPHY } from "@/src/constant/theme";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

import { MAP_STRINGS } from "../constants/strings";

/** Keeps one line beside the buttons of the narrowest window. Credits has the full text. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Every screen that shows a map places this above its tab bar, bottom bar or sheet. */
export function MapAttribution({ style }: Props) {
  const theme = useControlTheme();

  return (
    <View style={[styles.pill, { backgroundColor: theme.surfaceColor }, style]}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[TYPOGRAPHY.attribution, { color: theme.textColor }]}
      >
        {MAP_STRINGS.attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    pointerEvents: "none",
  },
});
