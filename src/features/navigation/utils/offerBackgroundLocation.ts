import { requestConfirmation } from "@/src/components/common/confirmation";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { Services } from "@/src/services/types/services.types";

import { BACKGROUND_LOCATION_STRINGS } from "../constants/strings";

/**
 * Explains background location and, if the user agrees, requests it. Call it whenever navigation
 * or fog tracking starts: it acts once per installation. It never rejects, because everything
 * continues in the foreground whatever the outcome.
 */
export async function offerBackgroundLocation(services: Services): Promise<void> {
  const { settings } = services;
  const pipeline = getLocationPipeline(services);
  await Promise.allSettled([settings.waitUntilLoaded(), pipeline.refreshPermissions()]);
  const permissions = pipeline.permissions.getState();
  const isObtainable =
    permissions?.foreground === "granted" && permissions.background !== "granted";
  if (!isObtainable || settings.getState().hasAskedBackgroundLocation) return;

  await Promise.allSettled([
    settings.updateSettings({ hasAskedBackgroundLocation: true }),
    requestConfirmation({ ...BACKGROUND_LOCATION_STRINGS, icon: "navigate" }).then((isConfirmed) =>
      isConfirmed ? pipeline.requestBackgroundPermission() : null,
    ),
  ]);
}
