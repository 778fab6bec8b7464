import { Text, type TextProps } from "react-native";

import { MAX_DISPLAY_FONT_SCALE } from "@/src/constant/theme";

import { useControlTheme } from "../hooks/useControlTheme";
import { useMaxControlFontScale } from "../hooks/useMaxControlFontScale";

const LINE_HEIGHT_RATIO = 1.35;

/** Larger text scales like a heading. */
const MAX_BODY_SIZE = 18;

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

  const maxFontScale = useMaxControlFontScale();

  return (
    <Text
      maxFontSizeMultiplier={
        size > MAX_BODY_SIZE ? Math.min(maxFontScale, MAX_DISPLAY_FONT_SCALE) : maxFontScale
      }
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
