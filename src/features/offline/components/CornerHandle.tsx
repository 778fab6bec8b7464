import { useState } from "react";
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from "react-native";

import { RADII, SIZES } from "@/src/constant/theme";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import type { ScreenPoint } from "@/src/services/types/mapView.types";

import { SELECTOR_STRINGS } from "../constants/strings";
import { type Corner, CORNERS, type Frame } from "../utils/selectionFrame";

const KNOB_SIZE = 26;
/** How far a screen reader's increment moves the corner outward, in points. */
const ADJUSTMENT_STEP = 24;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface Props {
  corner: Corner;
  frame: Frame;
  onMove: (corner: Corner, point: ScreenPoint) => void;
}

export function CornerHandle({ corner, frame, onMove }: Props) {
  const { activeColor, surfaceColor, boxShadow } = useControlTheme();
  /** From the finger to the corner; null while the handle is not held. */
  const [grabOffset, setGrabOffset] = useState<ScreenPoint | null>(null);
  const { xEdge, yEdge } = CORNERS[corner];
  const [x, y] = [frame[xEdge], frame[yEdge]];

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    setGrabOffset({ x: x - pageX, y: y - pageY });
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (grabOffset) onMove(corner, { x: pageX + grabOffset.x, y: pageY + grabOffset.y });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === "increment" ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    onMove(corner, {
      x: xEdge === "left" ? x - step : x + step,
      y: yEdge === "top" ? y - step : y + step,
    });
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={SELECTOR_STRINGS.corners[corner]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={() => setGrabOffset(null)}
      onResponderTerminate={() => setGrabOffset(null)}
      style={[styles.target, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <View
        style={[
          styles.knob,
          { backgroundColor: activeColor, borderColor: surfaceColor, boxShadow },
          grabOffset && styles.heldKnob,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: -SIZES.touchTarget / 2,
    top: -SIZES.touchTarget / 2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: RADII.pill, borderWidth: 4 },
  heldKnob: { transform: [{ scale: 1.35 }] },
});
