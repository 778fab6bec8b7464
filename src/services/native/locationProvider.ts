import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, PermissionsAndroid, Platform } from "react-native";

import { LIGHT_THEME } from "@/src/constant/theme";
import type {
  Fix,
  LocationPermissions,
  LocationProvider,
  LocationUpdateOptions,
  PermissionStatus,
} from "@/src/services/types/location.types";

type Accuracy = LocationUpdateOptions["accuracy"];

const TASK_NAME = "wanderglyph.location";
const ANDROID_13_API_LEVEL = 33;

const ACCURACY_OPTIONS: Record<Accuracy, Location.LocationOptions> = {
  navigation: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  },
  // `Accuracy.Balanced` means 100 m, and fog and tracks require 50 m.
  balanced: { accuracy: Location.Accuracy.High, timeInterval: 4000, distanceInterval: 10 },
};

// One text serves both accuracies, because a running service keeps its first notification.
const FOREGROUND_SERVICE: Location.LocationTaskServiceOptions = {
  notificationTitle: "Wanderglyph is following your journey",
  notificationBody: "Your position stays on this phone.",
  notificationColor: LIGHT_THEME.colors.navy,
  killServiceOnDestroy: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // Android reports an unknown speed and an unknown heading as 0.
  const isMoving = coords.speed !== null && coords.speed > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? NaN,
    ts: Math.round(timestamp),
    speedMps: coords.speed ?? undefined,
    headingDegrees: isMoving ? (coords.heading ?? undefined) : undefined,
  };
}

/**
 * Android reports "denied" once an "Only this time" grant expires, but can still prompt. After the
 * user has denied a prompt of this launch, the app links to system settings instead.
 */
function getForegroundStatus(
  { status, canAskAgain }: Location.PermissionResponse,
  wasPromptDenied: boolean,
): PermissionStatus {
  return status === "denied" && canAskAgain && !wasPromptDenied ? "undetermined" : status;
}

async function readPermissions(wasPromptDenied: boolean): Promise<LocationPermissions> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    // Android keeps reporting "granted" while location is switched off for the whole phone.
    foreground:
      foreground.granted && !isServiceEnabled
        ? "denied"
        : getForegroundStatus(foreground, wasPromptDenied),
    background: background.status,
    isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
  };
}

async function openSystemSettings(): Promise<void> {
  if (Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
    await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
  } else {
    await Linking.openSettings();
  }
}

async function isTaskRegisteredWith(accuracy: Accuracy): Promise<boolean> {
  const options = await TaskManager.getTaskOptionsAsync<Location.LocationOptions | null>(TASK_NAME);
  return options?.accuracy === ACCURACY_OPTIONS[accuracy].accuracy;
}

async function startTask(accuracy: Accuracy): Promise<void> {
  // Android ends a headless launch 2 s after its last fix. Registering again restarts the updates,
  // whose first fix would cause the next launch, even on a phone at rest.
  if (AppState.currentState === "background" && (await isTaskRegisteredWith(accuracy))) return;

  const isNavigating = accuracy === "navigation";
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...ACCURACY_OPTIONS[accuracy],
    activityType: Location.ActivityType.Other,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: isNavigating,
    // Android rejects this option in the background. Without it a running service continues.
    ...(AppState.currentState === "active" && { foregroundService: FOREGROUND_SERVICE }),
  });
}

/** Android 13 and later hide the foreground service's notification without POST_NOTIFICATIONS. */
function canRequestNotificationPermission(): boolean {
  return (
    Platform.OS === "android" &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    AppState.currentState === "active"
  );
}

async function stopTask(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Defines the background task, so the entry file must call it at module scope: a headless launch
 * mounts no component, and expo-task-manager unregisters a task that is not defined.
 */
export function createNativeLocationProvider(): LocationProvider {
  let fixListener: (fixes: Fix[]) => Promise<void> = async () => undefined;
  let watcher: Location.LocationSubscription | undefined;
  let hasRequestedNotificationPermission = false;
  let wasPromptDenied = false;
  const getPermissions = () => readPermissions(wasPromptDenied);

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // An error carries no fixes, and guidance detects missing fixes by itself.
      if (!error) await fixListener(data.locations.map(toFix));
    },
  );

  function replaceWatcher(nextWatcher?: Location.LocationSubscription): void {
    watcher?.remove();
    watcher = nextWatcher;
  }

  /**
   * The prompt backgrounds the app, and the return starts the updates again. That posts the
   * notification after a grant, and would repeat the prompt after a denial.
   */
  function requestNotificationPermissionOnce(): void {
    if (hasRequestedNotificationPermission || !canRequestNotificationPermission()) return;
    hasRequestedNotificationPermission = true;
    // The updates run whatever the outcome.
    PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS").catch(() => undefined);
  }

  return {
    getPermissions,
    async requestForegroundPermission() {
      wasPromptDenied = !(await Location.requestForegroundPermissionsAsync()).granted;
      return getPermissions();
    },
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(getPermissions),
    openSystemSettings,
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates({ accuracy, continuesInBackground }) {
      if (continuesInBackground) {
        await startTask(accuracy);
        replaceWatcher();
        requestNotificationPermissionOnce();
        return;
      }
      // The settings dialog would background the app, and returning would show it again.
      const options = { ...ACCURACY_OPTIONS[accuracy], mayShowUserSettingsDialog: false };
      replaceWatcher(
        await Location.watchPositionAsync(options, (location) => fixListener([toFix(location)])),
      );
      await stopTask();
    },
    async stopUpdates() {
      replaceWatcher();
      await stopTask();
    },
  };
}
