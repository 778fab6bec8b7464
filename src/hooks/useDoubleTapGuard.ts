import { useId, useRef } from "react";
import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;
/** In points. */
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  controlId: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

let previousTap: Tap | null = null;

function isDoubleTapAcrossControls(first: Tap, second: Tap): boolean {
  return (
    first.controlId !== second.controlId &&
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns Pressable props that ignore the second tap of a double tap when the first tap replaced
 * the control at that position: Start becomes End, or a delete button becomes its confirmation.
 */
export function useDoubleTapGuard<PressEvent>(onPress?: ((event: PressEvent) => void) | null) {
  const controlId = useId();
  const isIgnoredRef = useRef(false);

  return {
    onPressIn({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent) {
      const tap = { controlId, timestamp, pageX, pageY };
      isIgnoredRef.current = previousTap !== null && isDoubleTapAcrossControls(previousTap, tap);
      previousTap = tap;
    },
    onPress(event: PressEvent) {
      if (!isIgnoredRef.current) onPress?.(event);
      // A screen reader activates a control without `onPressIn`.
      isIgnoredRef.current = false;
    },
  };
}
