import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";

import { advanceTime } from "./advanceTime";
import { renderApp } from "./renderApp";

export const WINDOW_SIZE = { width: 402, height: 874 };

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses the button `name` twice before the first press has rendered. */
export async function doublePressButton(name) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime();
}

/** The test renderer computes no layout, and a map queues its camera moves until it has a size. */
export function fireLayout(testId, layout = WINDOW_SIZE) {
  fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout } });
}

export async function openScreen(href, options) {
  const environment = await renderApp(options);
  act(() => router.push(href));
  await advanceTime();
  return environment;
}
