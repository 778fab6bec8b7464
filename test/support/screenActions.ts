import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { advanceTime } from "./advanceTime";
import { renderApp } from "./renderApp";

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openScreen(href, options) {
  const environment = await renderApp(options);
  act(() => router.push(href));
  await advanceTime();
  return environment;
}
