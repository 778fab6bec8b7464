import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/constant/theme";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

import { useIsCompact } from "../hooks/useIsCompact";

/** Longer values, such as "1 h 25 min", use a smaller size so that three fit in the bar. */
const MAX_SHORT_VALUE_LENGTH = 6;
/** Three figures and the End button share one row. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  value: string;
  caption: string;
  isHighlighted?: boolean;
}

export function TripFigure({ value, caption, isHighlighted = false }: Props) {
  const theme = useControlTheme();
  const baseSize = useIsCompact() ? 16 : 21;
  const size = value.length > MAX_SHORT_VALUE_LENGTH ? baseSize * 0.8 : baseSize;

  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.figure}>
      <View style={[styles.value, isHighlighted && { backgroundColor: theme.activeColor }]}>
        <SkinnedText
          size={size}
          color={isHighlighted ? theme.activeTextColor : theme.textColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {value}
        </SkinnedText>
      </View>
      <SkinnedText
        size={13}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </SkinnedText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
  value: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: 28,
    paddingHorizontal: SPACING.xs,
    borderRadius: 6,
  },
});
