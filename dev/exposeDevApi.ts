import { router } from "expo-router";

import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";

import type { DevEnvironment } from "./createDevEnvironment";

function createDevApi(environment: DevEnvironment) {
  const { services } = environment;
  return {
    ...environment,
    router,
    locationPipeline: getLocationPipeline(services),
    mainMap: getMainMap(services),
    navigation: getNavigationController(services),
  };
}

declare global {
  var wanderglyph: ReturnType<typeof createDevApi>;
}

/** Publishes the stand-ins and controllers as `wanderglyph`, for the console and browser tests. */
export function exposeDevApi(environment: DevEnvironment): void {
  globalThis.wanderglyph = createDevApi(environment);
}
