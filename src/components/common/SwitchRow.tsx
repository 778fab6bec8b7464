import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { INDICATOR_SPRING, RADII } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { Row } from "./Row";
import { Touchable } from "./Touchable";

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props {
  icon: IconName;
  title: string;
  caption?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row that is one switch: the whole row is the touch target and the accessibility element. */
export function SwitchRow({ icon, title, caption, value, onValueChange, disabled }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, INDICATOR_SPRING) }] }),
    [value],
  );

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <Row
        icon={icon}
        title={title}
        caption={caption}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onNavy,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
