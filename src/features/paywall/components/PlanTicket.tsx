import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Ticket } from "@/src/components/common/Ticket";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { Product } from "@/src/services/types/purchases.types";

import { PLAN_STRINGS } from "../constants/strings";

export const TICKET_HEIGHT = 88;

interface Props {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanTicket({ product, isSelected, isDisabled, onPress }: Props) {
  const { colors } = useTheme();
  const { name, caption, period } = PLAN_STRINGS[product.plan];
  const mainColor = isSelected ? "onAccent" : "text";
  const secondaryColor = isSelected ? "onAccent" : "textSecondary";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.displayPrice} ${period}. ${caption}`}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Ticket
        fill={isSelected ? "accent" : "card"}
        borderColor={isSelected ? "primary" : "outline"}
        tearLineColor={isSelected ? "onAccent" : "outline"}
        stubSide="right"
        stub={
          <View style={styles.price}>
            <AppText variant="heading" color={mainColor} numberOfLines={1} adjustsFontSizeToFit>
              {product.displayPrice}
            </AppText>
            <AppText variant="caption" color={secondaryColor}>
              {period}
            </AppText>
          </View>
        }
      >
        <View style={styles.plan}>
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            color={isSelected ? colors.onAccent : colors.outline}
          />
          <View style={styles.text}>
            <AppText variant="heading" color={mainColor} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="small" color={secondaryColor}>
              {caption}
            </AppText>
          </View>
        </View>
      </Ticket>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plan: {
    minHeight: TICKET_HEIGHT - 2 * SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  text: { flex: 1, gap: 2 },
  name: { fontSize: 19, lineHeight: 24 },
  // Aligns the tear lines of prices that differ by a digit.
  price: { minWidth: 84, alignItems: "center" },
});
