import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getEntitlementController } from "@/src/services/purchases/entitlementController";
import type { Services } from "@/src/services/types/services.types";
import type { Settings } from "@/src/services/types/settings.types";
import type { ReadableStore } from "@/src/utils/store";

function subscribeToChanges<State>(
  store: ReadableStore<State>,
  listener: (state: State, previousState: State) => void,
): void {
  let previousState = store.getState();
  store.subscribe(() => {
    listener(store.getState(), previousState);
    previousState = store.getState();
  });
}

/** The one source of analytics events. It starts after loading, which is no change by the user. */
export async function startAnalytics(services: Services): Promise<void> {
  const { analytics, settings } = services;
  const entitlementController = getEntitlementController(services);
  await Promise.allSettled([settings.waitUntilLoaded(), entitlementController.waitUntilLoaded()]);

  getNavigationController(services).addEventListener(({ type, route }) =>
    analytics.trackEvent({
      name: type === "started" ? "navigationStarted" : "navigationArrived",
      mode: route.request.mode,
    }),
  );

  subscribeToChanges(settings, (current, previous) => {
    for (const setting of Object.keys(current) as (keyof Settings)[]) {
      if (current[setting] !== previous[setting]) {
        analytics.trackEvent({ name: "settingChanged", setting });
      }
    }
  });

  subscribeToChanges(entitlementController.entitlement, ({ plan }, previous) => {
    if (plan !== previous.plan) analytics.trackEvent({ name: "planChanged", plan });
  });
}
