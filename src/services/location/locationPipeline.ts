import { memoizePerServices } from "@/src/services/memoizePerServices";
import type {
  Fix,
  LocationPermissions,
  LocationUpdateOptions,
} from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";
import { createSerialQueue } from "@/src/utils/serialQueue";
import { createStore } from "@/src/utils/store";

import { cleanFixes } from "./cleanFixes";
import type { LocationConsumer, LocationPipeline } from "./locationPipeline.types";

const MAX_CLOCK_SKEW_MS = 60_000;

/** Returns the options that satisfy every consumer, or null when none needs updates. */
function mergeOptions(
  consumers: readonly LocationConsumer[],
  isForeground: boolean,
): LocationUpdateOptions | null {
  const activeConsumers = consumers.filter(
    (consumer) => isForeground || consumer.continuesInBackground,
  );
  if (activeConsumers.length === 0) return null;
  const isNavigating = activeConsumers.some((consumer) => consumer.accuracy === "navigation");
  return {
    accuracy: isNavigating ? "navigation" : "balanced",
    continuesInBackground: activeConsumers.some((consumer) => consumer.continuesInBackground),
  };
}

export function createLocationPipeline({
  location,
  deviceStatus,
  clock,
}: Pick<Services, "location" | "deviceStatus" | "clock">): LocationPipeline {
  const permissions = createStore<LocationPermissions | null>(null);
  const lastFix = createStore<Fix | null>(null);
  const consumers = new Set<LocationConsumer>();
  const enqueueOptionChange = createSerialQueue();
  const enqueueDelivery = createSerialQueue();
  let pendingRegistrations: Promise<unknown> = Promise.resolve();
  /** Undefined while unknown: a background task may remain from the previous process. */
  let appliedOptionsJson: string | undefined;

  async function applyOptions(): Promise<void> {
    await pendingRegistrations;
    const currentPermissions = permissions.getState();
    if (!currentPermissions) return;
    const options =
      currentPermissions.foreground === "granted"
        ? mergeOptions([...consumers], deviceStatus.isForeground.getState())
        : null;
    const optionsJson = JSON.stringify(options);
    if (optionsJson === appliedOptionsJson) return;

    appliedOptionsJson = undefined;
    await (options ? location.startUpdates(options) : location.stopUpdates());
    appliedOptionsJson = optionsJson;
  }

  function scheduleOptionChange(): void {
    // After a rejection the applied options are unknown, so the next change repeats the call.
    enqueueOptionChange(applyOptions).catch(() => undefined);
  }

  async function storePermissions(result: Promise<LocationPermissions>) {
    const nextPermissions = await result;
    if (JSON.stringify(nextPermissions) !== JSON.stringify(permissions.getState())) {
      permissions.setState(nextPermissions);
    }
    if (nextPermissions.foreground !== "granted") lastFix.setState(null);
    scheduleOptionChange();
    return nextPermissions;
  }

  async function refreshPermissions(): Promise<void> {
    // A failed read keeps the previous permissions.
    await storePermissions(location.getPermissions()).catch(scheduleOptionChange);
  }

  /** A timestamp in the future must not block the fixes that follow a clock correction. */
  function getLastDeliveredTs(): number {
    const ts = lastFix.getState()?.ts ?? 0;
    return ts > clock.getTime() + MAX_CLOCK_SKEW_MS ? 0 : ts;
  }

  async function deliverBatch(batch: Fix[]): Promise<void> {
    await pendingRegistrations;
    const fixes = cleanFixes(batch, getLastDeliveredTs());
    const newestFix = fixes.at(-1);
    if (!newestFix) return;
    lastFix.setState(newestFix);

    const results = await Promise.allSettled(
      [...consumers].map(async (consumer) => consumer.handleFixes?.(fixes)),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  const requestForegroundPermission = () =>
    storePermissions(location.requestForegroundPermission());

  location.setFixListener((batch) => enqueueDelivery(() => deliverBatch(batch)));
  deviceStatus.isForeground.subscribe(() => {
    if (!deviceStatus.isForeground.getState()) return scheduleOptionChange();
    // The system may have stopped the updates, and Android starts its service only from here.
    appliedOptionsJson = undefined;
    void refreshPermissions();
  });
  void refreshPermissions();

  return {
    permissions,
    lastFix,
    refreshPermissions,
    requestForegroundPermission,
    requestBackgroundPermission: () => storePermissions(location.requestBackgroundPermission()),
    async requestLocationAccess() {
      const { foreground } = await storePermissions(location.getPermissions());
      if (foreground === "undetermined") await requestForegroundPermission();
      else await location.openSystemSettings();
    },
    addConsumer(consumer) {
      consumers.add(consumer);
      scheduleOptionChange();
      return () => {
        consumers.delete(consumer);
        scheduleOptionChange();
      };
    },
    deferFixesUntil(registration) {
      pendingRegistrations = Promise.allSettled([pendingRegistrations, registration]);
    },
  };
}

export const getLocationPipeline = memoizePerServices(createLocationPipeline);
