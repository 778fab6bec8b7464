import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { OPACITIES, RADII, SIZES } from "@/src/constant/theme";
import { useDoubleTapGuard } from "@/src/hooks/useDoubleTapGuard";
import type { IconName } from "@/src/types/icon.types";

import { getSurfaceStyle, useControlTheme } from "../hooks/useControlTheme";

const ICON_SIZE = 24;

interface Props {
  /** An icon name, or a function that draws another icon. */
  icon: IconName | ((color: string, size: number) => ReactNode);
  accessibilityLabel: string;
  onPress: () => void;
  /** Fills the button with the active color. Leave it undefined unless the button has two states. */
  isActive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A round button that floats over the map. */
export function SkinnedButton({
  icon,
  isActive,
  isDisabled,
  style,
  onPress,
  ...pressableProps
}: Props) {
  const theme = useControlTheme();
  const pressHandlers = useDoubleTapGuard(onPress);
  const iconColor = isActive ? theme.activeTextColor : theme.textColor;

  return (
    <Pressable
      {...pressableProps}
      {...pressHandlers}
      accessibilityRole="button"
      aria-selected={isActive}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        getSurfaceStyle(theme),
        isActive && { backgroundColor: theme.activeColor },
        pressed && styles.pressed,
        style,
      ]}
    >
      <View style={isDisabled && styles.disabledIcon}>
        {typeof icon === "function" ? (
          icon(iconColor, ICON_SIZE)
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={iconColor} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.mapButton,
    height: SIZES.mapButton,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.94 }] },
  disabledIcon: { opacity: OPACITIES.disabled },
});
