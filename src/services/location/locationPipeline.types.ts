import type {
  Fix,
  LocationPermissions,
  LocationUpdateOptions,
} from "@/src/services/types/location.types";
import type { Unsubscribe } from "@/src/utils/emitter";
import type { ReadableStore } from "@/src/utils/store";

/** The options are a minimum: a consumer also receives the fixes that others cause. */
export interface LocationConsumer extends LocationUpdateOptions {
  /**
   * Receives a non-empty batch of valid fixes with strictly increasing timestamps, of any
   * accuracy. The background task stays alive, and the next batch waits, until it settles.
   */
  handleFixes?: (fixes: readonly Fix[]) => void | Promise<void>;
}

export interface LocationPipeline {
  /** Null until the first read. Read again whenever the app returns to the foreground. */
  permissions: ReadableStore<LocationPermissions | null>;
  /** Null before the first fix, and while foreground permission is not granted. */
  lastFix: ReadableStore<Fix | null>;
  refreshPermissions: () => Promise<void>;
  requestForegroundPermission: () => Promise<LocationPermissions>;
  requestBackgroundPermission: () => Promise<LocationPermissions>;
  /** Shows the system prompt if the system still allows it, and opens system settings otherwise. */
  requestLocationAccess: () => Promise<void>;
  /** Updates run while permission is granted and at least one consumer needs them. */
  addConsumer: (consumer: LocationConsumer) => Unsubscribe;
  /**
   * Postpones deliveries and option changes until `registration` settles. On a headless launch
   * the first batch arrives before consumers have loaded their stored state.
   */
  deferFixesUntil: (registration: Promise<unknown>) => void;
}
