import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/src/hooks/useTheme";

interface Props {
  height: number;
}

/** Fades scrolling content out behind the floating tab bar. */
export function TabBarBackdrop({ height }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={styles.backdrop}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
