import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { VerticalFade } from "@/src/components/common/VerticalFade";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

const FADE_HEIGHT = 30;
const FADE_STOPS = [
  { offset: 0, opacity: 0.92 },
  { offset: 0.5, opacity: 0.7 },
  { offset: 1, opacity: 0 },
];

/** Styles the status bar for the active look, and fades the map out behind it. */
export function MapStatusBar() {
  const { statusBarStyle, surfaceColor } = useControlTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <VerticalFade edge="top" height={top + FADE_HEIGHT} color={surfaceColor} stops={FADE_STOPS} />
    </>
  );
}
