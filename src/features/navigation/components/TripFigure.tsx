import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/constant/theme";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

/** Longer values, such as "10:45 PM", use a smaller size so that three fit in the bar. */
const MAX_SHORT_VALUE_LENGTH = 6;

interface Props {
  value: string;
  caption: string;
  isHighlighted?: boolean;
}

export function TripFigure({ value, caption, isHighlighted = false }: Props) {
  const theme = useControlTheme();
  const size = value.length > MAX_SHORT_VALUE_LENGTH ? 17 : 21;

  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.figure}>
      <View style={[styles.value, isHighlighted && { backgroundColor: theme.activeColor }]}>
        <SkinnedText
          size={size}
          color={isHighlighted ? theme.activeTextColor : theme.textColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </SkinnedText>
      </View>
      <SkinnedText size={13} numberOfLines={1} adjustsFontSizeToFit>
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
