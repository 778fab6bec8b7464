import { View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
