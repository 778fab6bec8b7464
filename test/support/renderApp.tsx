import { act, renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "@/src/services/ServicesContext";
import { startApp } from "@/src/startApp";

import { createTestEnvironment, type TestEnvironmentOptions } from "./createTestEnvironment";
import { FakeMapView } from "./FakeMapView";

interface RenderAppOptions extends TestEnvironmentOptions {
  initialUrl?: string;
}

/** Renders the real routes on test services. `renderRouter` turns on Jest's fake timers. */
export async function renderApp({ initialUrl, ...options }: RenderAppOptions = {}) {
  const environment = createTestEnvironment({
    ...options,
    services: { MapView: FakeMapView, ...options.services },
  });
  const { services } = environment;

  jest.useFakeTimers();
  startApp(services);
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return environment;
}
