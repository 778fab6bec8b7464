import { fireEvent, screen } from "@testing-library/react-native";

let previousTimestamp = 0;

/**
 * Presses the button `name` with the touch event that `useDoubleTapGuard` reads. `delayMs` is the
 * time since the previous tap; the default is too long for a double tap.
 */
export function tapButton(name, { delayMs = 60_000, pageX = 300 } = {}) {
  previousTimestamp += delayMs;
  const button = screen.getByRole("button", { name });
  const nativeEvent = { timestamp: previousTimestamp, pageX, pageY: 800 };
  fireEvent(button, "pressIn", { nativeEvent });
  fireEvent.press(button);
}
