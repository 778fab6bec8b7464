import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

const FADE_HEIGHT = 30;

/** Styles the status bar for the active look, and fades the map out behind it. */
export function MapStatusBar() {
  const { statusBarStyle, surfaceColor } = useControlTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gradientId = useId();

  return (
    <View style={[styles.backdrop, { height: top + FADE_HEIGHT }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={surfaceColor} stopOpacity={0.92} />
            <Stop offset={0.5} stopColor={surfaceColor} stopOpacity={0.7} />
            <Stop offset={1} stopColor={surfaceColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
