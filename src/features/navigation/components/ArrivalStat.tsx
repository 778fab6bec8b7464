import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { QuantityText } from "@/src/components/common/QuantityText";
import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { Quantity } from "@/src/utils/format";

interface Props {
  quantity: Quantity | Quantity[];
  label: string;
}

/** One tile in the arrival sheet's row of figures. */
export function ArrivalStat({ quantity, label }: Props) {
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
