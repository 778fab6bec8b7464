import { Text, type TextProps } from "react-native";

import {
  type ColorName,
  FONT_FAMILIES,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
} from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

export type TextVariant = keyof typeof TYPOGRAPHY;

const DISPLAY_VARIANTS: readonly TextVariant[] = ["statistic", "title", "heading"];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
