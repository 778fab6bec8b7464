import { useState } from "react";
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
  const [segmentWidth, setSegmentWidth] = useState(0);
  const animatedIndex = useDerivedValue(
    () => withSpring(selectedIndex, INDICATOR_SPRING),
    [selectedIndex],
  );
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: animatedIndex.get() * segmentWidth }] }),
    [animatedIndex, segmentWidth],
  );

  return (
    <View
      onLayout={(event) => setSegmentWidth(event.nativeEvent.layout.width / segmentCount)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[styles.indicator, { width: segmentWidth, backgroundColor: color }, slideStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, borderRadius: RADII.pill },
});
