import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

import { MAP_STRINGS } from "../constants/strings";

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Every screen that shows a map places this above its tab bar, bottom bar or sheet. */
export function MapAttribution({ style }: Props) {
  const theme = useControlTheme();

  return (
    <View style={[styles.pill, { backgroundColor: theme.surfaceColor }, style]}>
      <Text maxFontSizeMultiplier={1.3} style={[styles.text, { color: theme.textColor }]}>
        {MAP_STRINGS.attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 2,
    pointerEvents: "none",
  },
  text: { fontFamily: "PlusJakartaSans_600SemiBold", fontSize: 10, lineHeight: 14 },
});
