import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { getSurfaceStyle, useControlTheme } from "../hooks/useControlTheme";

const BUTTON_SIZE = 48;
const ICON_SIZE = 24;

interface Props {
  /** An Ionicons name, or a function that draws another icon. */
  icon: ComponentProps<typeof Ionicons>["name"] | ((color: string, size: number) => ReactNode);
  accessibilityLabel: string;
  onPress: () => void;
  /** Fills the button with the active color. Leave it undefined unless the button has two states. */
  isActive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A round button that floats over the map. */
export function SkinnedButton({ icon, isActive, isDisabled, style, ...pressableProps }: Props) {
  const theme = useControlTheme();
  const iconColor = isActive ? theme.activeTextColor : theme.textColor;

  return (
    <Pressable
      {...pressableProps}
      accessibilityRole="button"
      aria-selected={isActive}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        getSurfaceStyle(theme),
        isActive && { backgroundColor: theme.activeColor },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {typeof icon === "function" ? (
        icon(iconColor, ICON_SIZE)
      ) : (
        <Ionicons name={icon} size={ICON_SIZE} color={iconColor} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.5 },
});
