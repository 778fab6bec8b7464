import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";

import { INDICATOR_SPRING, RADII } from "@/src/constant/theme";

interface Props {
  selectedIndex: number;
  segmentCount: number;
  color: string;
}

/** A pill that fills one of the parent's equal-width segments and slides between them. */
export function SlidingIndicator({ selectedIndex, segmentCount, color }: Props) {
  const animatedIndex = useDerivedValue(
    () => withSpring(selectedIndex, INDICATOR_SPRING),
    [selectedIndex],
  );
  // Percentages need no measurement, so the pill is there in the first frame.
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: `${animatedIndex.get() * 100}%` }] }),
    [animatedIndex],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[
          styles.indicator,
          { width: `${100 / segmentCount}%`, backgroundColor: color },
          slideStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, borderRadius: RADII.pill },
});
