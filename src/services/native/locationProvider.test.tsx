import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, PermissionsAndroid, Platform } from "react-native";

import { createNativeLocationProvider } from "./locationProvider";

jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  getTaskOptionsAsync: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { Other: 1 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ status: "undetermined" }),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true };
const GUIDANCE = { accuracy: "navigation", continuesInBackground: true };
const RECORDING = { accuracy: "balanced", continuesInBackground: true };
const PUCK = { accuracy: "balanced", continuesInBackground: false };

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe("createNativeLocationProvider", () => {
  it.each([{ ios: { accuracy: "reduced" } }, { android: { accuracy: "coarse" } }])(
    "reports %j as not precise",
    async (details) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

      expect((await createNativeLocationProvider().getPermissions()).isPrecise).toBe(false);
    },
  );

  it("reports disabled location services as denied", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect((await createNativeLocationProvider().getPermissions()).foreground).toBe("denied");
  });

  it.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("reports a denial with canAskAgain %s as %s", async (canAskAgain, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain });

    expect((await createNativeLocationProvider().getPermissions()).foreground).toBe(expectedStatus);
  });

  it("reports a denied prompt as denied, although Android could prompt again", async () => {
    const denial = { status: "denied", granted: false, canAskAgain: true };
    Location.requestForegroundPermissionsAsync.mockResolvedValue(denial);
    Location.getForegroundPermissionsAsync.mockResolvedValue(denial);

    const permissions = await createNativeLocationProvider().requestForegroundPermission();

    expect(permissions.foreground).toBe("denied");
  });

  it("starts background updates with a foreground service and without automatic pauses", async () => {
    await createNativeLocationProvider().startUpdates(GUIDANCE);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  it("omits the foreground service option in the background", async () => {
    AppState.currentState = "background";

    await createNativeLocationProvider().startUpdates(GUIDANCE);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1].foregroundService).toBeUndefined();
  });

  it("does not restart the registered task on a headless launch", async () => {
    AppState.currentState = "background";
    TaskManager.getTaskOptionsAsync.mockResolvedValueOnce({ accuracy: Location.Accuracy.High });

    await createNativeLocationProvider().startUpdates(RECORDING);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it("lowers the task's accuracy after an arrival in the background", async () => {
    AppState.currentState = "background";
    TaskManager.getTaskOptionsAsync.mockResolvedValueOnce({
      accuracy: Location.Accuracy.BestForNavigation,
    });

    await createNativeLocationProvider().startUpdates(RECORDING);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1].accuracy).toBe(
      Location.Accuracy.High,
    );
  });

  it("removes the foreground watcher when the task takes over", async () => {
    const watcher = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(watcher);
    const provider = createNativeLocationProvider();
    await provider.startUpdates(PUCK);

    await provider.startUpdates(GUIDANCE);

    expect(watcher.remove).toHaveBeenCalledTimes(1);
  });

  it("stops a task that an earlier process registered", async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);

    await createNativeLocationProvider().stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it("passes the task's locations to the listener, without the heading of a still fix", async () => {
    const listener = jest.fn();
    createNativeLocationProvider().setFixListener(listener);
    const [, executeTask] = TaskManager.defineTask.mock.calls[0];
    const coords = { latitude: 43.7, longitude: 7.4, accuracy: 5, speed: 0, heading: 0 };

    await executeTask({ data: { locations: [{ coords, timestamp: 1000.4 }] }, error: null });

    expect(listener).toHaveBeenCalledWith([
      { lat: 43.7, lon: 7.4, accuracyM: 5, ts: 1000, speedMps: 0 },
    ]);
  });
});

describe("the notification permission", () => {
  function mockPermissionRequest(platformVersion) {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(platformVersion);
    return jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  }

  it("is requested once when Android 13 starts the foreground service", async () => {
    const request = mockPermissionRequest(33);
    const provider = createNativeLocationProvider();

    await provider.startUpdates(GUIDANCE);
    await provider.startUpdates(GUIDANCE);

    expect(request.mock.calls).toEqual(
      Platform.OS === "android" ? [["android.permission.POST_NOTIFICATIONS"]] : [],
    );
  });

  it.each([
    ["on Android 12", 32, "active", GUIDANCE],
    ["in the background", 33, "background", GUIDANCE],
    ["for foreground-only updates", 33, "active", PUCK],
  ])("is not requested %s", async (_name, platformVersion, appState, options) => {
    const request = mockPermissionRequest(platformVersion);
    AppState.currentState = appState;

    await createNativeLocationProvider().startUpdates(options);

    expect(request).not.toHaveBeenCalled();
  });

  it("does not delay the updates while its prompt is open", async () => {
    mockPermissionRequest(33).mockReturnValue(new Promise(() => undefined));

    await expect(createNativeLocationProvider().startUpdates(GUIDANCE)).resolves.toBeUndefined();
  });
});
