import { router } from "expo-router";

import { getJourney } from "@/src/features/journey/data/journey";
import { recordFixes } from "@/src/features/journey/recording/recorder";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getWidgetController } from "@/src/features/widget/controller/widgetController";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { Fix } from "@/src/services/types/location.types";

import type { DevEnvironment } from "./createDevEnvironment";
import { createFixesAlong } from "./journey/createFixesAlong";
import { loadDemoJourney } from "./journey/loadDemoJourney";
import { replaceDatabase } from "./replaceDatabase";

function createDevApi(environment: DevEnvironment) {
  const { services } = environment;
  return {
    ...environment,
    router,
    journey: getJourney(services),
    createFixesAlong,
    recordFixes: (fixes: Fix[]) => recordFixes(services, fixes),
    loadDemoJourney: () => loadDemoJourney(services),
    replaceDatabase,
    locationPipeline: getLocationPipeline(services),
    mainMap: getMainMap(services),
    navigation: getNavigationController(services),
    widget: getWidgetController(services),
  };
}

declare global {
  var wanderglyph: ReturnType<typeof createDevApi>;
}

/** Publishes the stand-ins and controllers as `wanderglyph`, for the console and browser tests. */
export function exposeDevApi(environment: DevEnvironment): void {
  globalThis.wanderglyph = createDevApi(environment);
}
