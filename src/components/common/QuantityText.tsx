import { Fragment } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, TYPOGRAPHY } from "@/src/constant/theme";
import type { Quantity } from "@/src/utils/format";

import { AppText, type TextVariant } from "./AppText";

const UNIT_SIZE_RATIO = 0.45;

interface Props {
  quantity: Quantity | Quantity[];
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** One line of values with smaller units, such as "14.6 km²" or "1 h 5 min". */
export function QuantityText({
  quantity,
  variant = "heading",
  color = "primary",
  unitColor = "textSecondary",
}: Props) {
  const { fontSize } = TYPOGRAPHY[variant];
  const unitFontSize = Math.max(TYPOGRAPHY.small.fontSize, Math.round(fontSize * UNIT_SIZE_RATIO));

  return (
    <AppText
      variant={variant}
      weight="extraBold"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.line}
    >
      {[quantity].flat().map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 ? ` ${value}` : value}
          <AppText
            variant={variant}
            weight="bold"
            color={unitColor}
            style={{ fontSize: unitFontSize }}
          >
            {` ${unit}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
