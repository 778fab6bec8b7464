import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { OPACITIES } from "@/src/constant/theme";
import { useDoubleTapGuard } from "@/src/hooks/useDoubleTapGuard";

interface Props extends Omit<PressableProps, "style" | "onPressIn"> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: Props) {
  const pressHandlers = useDoubleTapGuard(onPress);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      {...pressHandlers}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
