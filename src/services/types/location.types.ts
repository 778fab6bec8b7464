import type { LatLon } from "@/src/types/geo.types";

export interface Fix extends LatLon {
  accuracyM: number;
  /** Epoch milliseconds. */
  ts: number;
  speedMps?: number;
  headingDegrees?: number;
}

/** "undetermined" means that the system can show its prompt; "denied" needs system settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
}

export interface LocationUpdateOptions {
  accuracy: "navigation" | "balanced";
  continuesInBackground: boolean;
}

export interface LocationProvider {
  getPermissions: () => Promise<LocationPermissions>;
  requestForegroundPermission: () => Promise<LocationPermissions>;
  requestBackgroundPermission: () => Promise<LocationPermissions>;
  openSystemSettings: () => Promise<void>;
  /** Sets the one receiver of fixes. A batch may be unordered and may hold invalid values. */
  setFixListener: (listener: (fixes: Fix[]) => Promise<void>) => void;
  /** Starts updates, or replaces the options of the running updates. */
  startUpdates: (options: LocationUpdateOptions) => Promise<void>;
  stopUpdates: () => Promise<void>;
}
