import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import type { Look } from "@/src/features/skins/types/skin.types";

const FADE_IN_DURATION_MS = 120;
const FADE_OUT_DURATION_MS = 380;

interface Props {
  look: Look;
}

/** Fades the map through the color of a new `look`, because MapLibre swaps styles with a cut. */
export function LookTransition({ look }: Props) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const previousLookIdRef = useRef(look.id);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    if (isMotionReduced || look.id === previousLookIdRef.current) return;
    previousLookIdRef.current = look.id;
    opacity.set(
      withSequence(
        withTiming(1, { duration: FADE_IN_DURATION_MS }),
        withTiming(0, { duration: FADE_OUT_DURATION_MS }),
      ),
    );
  }, [isMotionReduced, look.id, opacity]);

  return (
    <Animated.View
      testID="look-transition"
      style={[styles.overlay, { backgroundColor: look.controls.surfaceColor }, opacityStyle]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
