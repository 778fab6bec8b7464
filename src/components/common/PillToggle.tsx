import { type StyleProp, View, type ViewStyle } from "react-native";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SlidingIndicator } from "./SlidingIndicator";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

interface Props<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** `compact` fits in a row, and needs a width from `style`. */
  size?: "regular" | "compact";
  style?: StyleProp<ViewStyle>;
}

export function PillToggle<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  size = "regular",
  style,
}: Props<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      <View style={styles.indicatorArea}>
        <SlidingIndicator
          selectedIndex={options.findIndex((option) => option.value === value)}
          segmentCount={options.length}
          color={colors.primary}
        />
      </View>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "primary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}

            onPress={() => onChange(option.value)}
            style={[styles.segment, styles[size]]}
          >
            {option.icon && !isLargeText && <Icon name={option.icon} color={colors[color]} />}
            <AppText
              variant={size === "regular" ? "body" : "small"}
              weight="bold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  indicatorArea: { position: "absolute", inset: TRACK_PADDING },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  regular: { minHeight: SIZES.touchTarget + 2 * TRACK_PADDING },
  compact: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
}));
