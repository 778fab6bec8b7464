import { Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE } from "@/src/constant/theme";

import { useControlTheme } from "../hooks/useControlTheme";

const LINE_HEIGHT_RATIO = 1.35;

interface Props extends TextProps {
  /** Defaults to "body", the face for small text and digits. */
  font?: "display" | "body";
  /** In points, before the face's `sizeScale`. */
  size?: number;
  /** Defaults to the theme's `textColor`. */
  color?: string;
}

export function SkinnedText({ font = "body", size = 15, color, style, ...textProps }: Props) {
  const theme = useControlTheme();
  const { family, sizeScale } = font === "display" ? theme.displayFont : theme.bodyFont;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        {
          color: color ?? theme.textColor,
          fontFamily: family,
          fontSize: size * sizeScale,
          lineHeight: Math.round(size * Math.max(LINE_HEIGHT_RATIO, sizeScale)),
        },
        style,
      ]}
    />
  );
}
