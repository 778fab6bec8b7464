import { type StyleProp, View, type ViewStyle } from "react-native";
import { Bar } from "react-native-progress";

import type { ColorName } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

const BAR_HEIGHT = 6;

interface Props {
  /** 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, accessibilityLabel, color = "primary", style }: Props) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.divider}
      />
    </View>
  );
}
