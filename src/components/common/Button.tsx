import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONES } from "./tones";
import { Touchable } from "./Touchable";

const VARIANT_TONES = {
  primary: TONES.primary,
  secondary: TONES.tint,
  danger: TONES.danger,
  plain: { fill: undefined, content: "primary" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  size?: "regular" | "compact";
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  disabled,
  isLoading = false,
  accessibilityLabel = label,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // The dark theme's yellow turns olive at the disabled opacity.
  const shownVariant = disabled && variant === "primary" ? "secondary" : variant;
  const { fill, content } = VARIANT_TONES[shownVariant];
  const iconColor = colors[shownVariant === "primary" ? "iconOnPrimary" : content];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator color={iconColor} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} color={iconColor} />}
      <AppText
        variant={size === "regular" ? "button" : "body"}
        weight="bold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.xl, borderRadius: RADII.button },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: SIZES.touchTarget / 2,
  },
  label: { flexShrink: 1 },
});
