import { View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { Quantity } from "@/src/utils/format";

import { AppText } from "./AppText";
import { QuantityText } from "./QuantityText";

interface Props {
  quantity: Quantity | Quantity[];
  label: string;
}

/** One tile in a sheet's row of figures. */
export function FigureTile({ quantity, label }: Props) {
  const styles = useStyles();

  return (
    <View accessible style={styles.tile}>
      <QuantityText quantity={quantity} unitColor="primary" />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 84,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
