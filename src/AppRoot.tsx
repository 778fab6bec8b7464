import { ExpoRoot } from "expo-router";

import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/types/services.types";

const routes = require.context("../app", true, /\.tsx$/);

interface Props {
  services: Services;
}

/** The whole app, on the services of one entry point. */
export function AppRoot({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
