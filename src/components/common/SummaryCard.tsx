import { useWindowDimensions, View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { formatQuantity, type Quantity } from "@/src/utils/format";

import { AppText } from "./AppText";
import { QuantityText } from "./QuantityText";

/** Estimates at the `statistic` size, in points. */
const AVERAGE_CHARACTER_WIDTH = 17;
const ITEM_PADDING = SPACING.xl + SPACING.sm;

interface Props {
  /** The first item takes the accent color. */
  items: { label: string; quantity: Quantity }[];
}

export function SummaryCard({ items }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const characterCount = items.map((item) => formatQuantity(item.quantity)).join("").length;
  const requiredWidth =
    characterCount * AVERAGE_CHARACTER_WIDTH * fontScale + items.length * ITEM_PADDING;
  const fitsInRow = requiredWidth <= width - 2 * SPACING.screenMargin;
  const variant = isStacked || fitsInRow ? "statistic" : "title";

  return (
    <View style={[styles.card, isStacked && styles.stackedCard]}>
      {items.map(({ label, quantity }, index) => {
        const color = index === 0 ? "accent" : "onNavy";
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatQuantity(quantity)}`}
            style={[styles.item, index > 0 && !isStacked && styles.dividedItem]}
          >
            <AppText variant="overline" color="onNavySecondary">
              {label}
            </AppText>
            <QuantityText quantity={quantity} variant={variant} color={color} unitColor={color} />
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
  stackedCard: { flexDirection: "column", gap: SPACING.md },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  dividedItem: { borderLeftWidth: 1, borderLeftColor: colors.navyDivider },
}));
