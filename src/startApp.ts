import { startRecorder } from "./features/journey/recording/recorder";
import { getNavigationController } from "./features/navigation/controller/navigationController";
import { startAnalytics } from "./features/settings/utils/startAnalytics";
import { getWidgetController } from "./features/widget/controller/widgetController";
import { getLocationPipeline } from "./services/location/locationPipeline";
import type { Services } from "./services/types/services.types";

/**
 * Starts the parts of the app that run without a React tree. An entry point calls it at module
 * scope, because a background launch delivers fixes and mounts no component.
 */
export function startApp(services: Services): void {
  getLocationPipeline(services).deferFixesUntil(services.settings.waitUntilLoaded());
  getNavigationController(services);
  startRecorder(services);
  void startAnalytics(services);
  getWidgetController(services).startUpdates();
}
