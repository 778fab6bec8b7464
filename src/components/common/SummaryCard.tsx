import { View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { formatQuantity, type Quantity } from "@/src/utils/format";

import { AppText } from "./AppText";
import { QuantityText } from "./QuantityText";

interface Props {
  /** The first item takes the accent color. */
  items: { label: string; quantity: Quantity }[];
}

export function SummaryCard({ items }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      {items.map(({ label, quantity }, index) => {
        const color = index === 0 ? "accent" : "onNavy";
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatQuantity(quantity)}`}
            style={[styles.item, index > 0 && styles.dividedItem]}
          >
            <AppText variant="overline" color="onNavySecondary">
              {label}
            </AppText>
            <QuantityText quantity={quantity} variant="statistic" color={color} unitColor={color} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: "row",
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.navy,
    boxShadow: shadows.summary,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  dividedItem: { borderLeftWidth: 1, borderLeftColor: colors.navyDivider },
}));
