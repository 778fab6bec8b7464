import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RADII, SIZES } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { Icon } from "./Icon";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `plain` draws no fill. */
  tone?: Tone | "plain";
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  tone = "tint",
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const backgroundColor = tone === "plain" ? undefined : colors[TONES[tone].fill];
  const iconColor = tone === "plain" ? colors.primary : colors[TONES[tone].content];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
