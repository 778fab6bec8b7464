import { renderRouter } from "expo-router/testing-library";

import { pendingConfirmation } from "@/src/components/common/confirmation";
import { toastQueue } from "@/src/components/common/toast";
import { ServicesContext } from "@/src/services/ServicesContext";
import { startApp } from "@/src/startApp";

import { advanceTime } from "./advanceTime";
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

  // These stores are module state, which outlives the previous test's app.
  toastQueue.setState([]);
  pendingConfirmation.setState(null);
  jest.useFakeTimers();
  startApp(services);
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  return environment;
}
