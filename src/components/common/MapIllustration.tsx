import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { Icon } from "./Icon";

const WIDTH = 200;
const HEIGHT = 112;
const LENS = { x: 114, y: 56, radius: 29 };
const ICON_SIZE = 32;
const CLOUD_PATH = "M9 28a9 9 0 0 1 0-18h1a12 12 0 0 1 23-3a11 11 0 0 1 4 21Z";

interface Props {
  icon: IconName;
  /** `magnifier` draws a handle on the circle; `pin` draws a point under it. */
  shape: "magnifier" | "pin";
  isError?: boolean;
}

/** A folded map with clouds, behind a circle that holds `icon`. */
export function MapIllustration({ icon, shape, isError = false }: Props) {
  const { colors, isDark } = useTheme();
  const ringColor = isError ? colors.danger : isDark ? colors.onNavySecondary : colors.navy;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M32 17L76 5L122 17L168 5V95L122 107L76 95L32 107Z"
          fill={colors.illustrationLight}
        />
        <Path d="M76 5L122 17V107L76 95Z" fill={colors.illustrationDark} />
        <Path
          d="M32 47L76 39L122 51L168 41M56 11L52 101M146 11L142 101"
          stroke={colors.background}
          strokeWidth={4}
          fill="none"
        />
        <G fill={colors.card} stroke={colors.illustrationDark} strokeWidth={1.5}>
          <Path d={CLOUD_PATH} transform="translate(2 18)" />
          <Path d={CLOUD_PATH} transform="translate(143 24) scale(1.12)" />
        </G>
        <Path
          d="M55 84C68 82 64 64 82 61"
          stroke={colors.primary}
          strokeWidth={3}
          strokeDasharray="2 6"
          strokeLinecap="round"
          fill="none"
        />
        <Circle
          cx={46}
          cy={82}
          r={5.5}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
        {shape === "magnifier" ? (
          <Path d="M136 79L158 102" stroke={ringColor} strokeWidth={10} strokeLinecap="round" />
        ) : (
          <Path
            d="M91 77L114 103L137 77Z"
            fill={ringColor}
            stroke={ringColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        <Circle
          cx={LENS.x}
          cy={LENS.y}
          r={LENS.radius}
          fill={isError ? colors.dangerFill : colors.accent}
          stroke={ringColor}
          strokeWidth={6}
        />
      </Svg>
      <View style={styles.lens}>
        <Icon name={icon} size={ICON_SIZE} color={isError ? colors.danger : colors.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  lens: {
    position: "absolute",
    left: LENS.x - LENS.radius,
    top: LENS.y - LENS.radius,
    width: 2 * LENS.radius,
    height: 2 * LENS.radius,
    alignItems: "center",
    justifyContent: "center",
  },
});
