import { createAdjustableClock } from "@/dev/fakes/createAdjustableClock";
import { createAnalyticsLog } from "@/dev/fakes/createAnalyticsLog";
import { createFakeBillingStore } from "@/dev/fakes/createFakeBillingStore";
import { fakePlaceDetails } from "@/dev/fakes/fakePlaceDetails";
import { fakePlaceSearch } from "@/dev/fakes/fakePlaceSearch";
import { fakeReverseGeocoder } from "@/dev/fakes/fakeReverseGeocoder";
import { fakeRouter } from "@/dev/fakes/fakeRouter";
import {
  createSimulatedLocation,
  type SimulatedPermission,
} from "@/dev/location/createSimulatedLocation";
import { createMemoryFileExchange } from "@/dev/node/createMemoryFileExchange";
import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createSimulatedStorage } from "@/dev/offline/createSimulatedStorage";
import { createSimulatedHomeWidget } from "@/dev/widget/createSimulatedHomeWidget";
import { createDatabase } from "@/src/database/createDatabase";
import { withConsent } from "@/src/services/analytics/withConsent";
import { createDefaultSettings, createSettingsStore } from "@/src/services/createSettingsStore";
import { createPurchases } from "@/src/services/purchases/createPurchases";
import type { Services } from "@/src/services/types/services.types";
import type { Settings } from "@/src/services/types/settings.types";
import { createStore } from "@/src/utils/store";

import { createMemorySkinFileStorage } from "./createMemorySkinFileStorage";
import { createMemoryStorage } from "./createMemoryStorage";
import { createOfflineStubs } from "./offlineStubs";

const MAP_DATA_URL = "https://map-data.example";

export interface TestEnvironmentOptions {
  /** Onboarding and the background location prompt are done by default. */
  settings?: Partial<Settings>;
  permission?: SimulatedPermission;
  services?: Partial<Services>;
}

/** Returns services on an in-memory database and the fixed-record fakes, with their controls. */
export function createTestEnvironment(options: TestEnvironmentOptions = {}) {
  const clock = createAdjustableClock();
  const deviceStatus = { isOnline: createStore(true), isForeground: createStore(true) };
  const keyValueStorage = options.services?.keyValueStorage ?? createMemoryStorage();
  const location = createSimulatedLocation({ clock, permission: options.permission ?? "granted" });
  const fileExchange = createMemoryFileExchange();
  const speech = { speakText: jest.fn(), stopSpeaking: jest.fn() };
  const billingStore = createFakeBillingStore({
    keyValueStorage,
    clock,
    isOnline: deviceStatus.isOnline,
  });
  const analyticsLog = createAnalyticsLog();
  const settings = createSettingsStore(keyValueStorage, {
    ...createDefaultSettings("metric"),
    hasCompletedOnboarding: true,
    hasAskedBackgroundLocation: true,
    ...options.settings,
  });

  const services: Services = {
    clock,
    deviceStatus,
    deviceStorage: createSimulatedStorage(),
    keyValueStorage,
    settings,
    analytics: withConsent(analyticsLog, settings),
    database: createDatabase(openNodeConnection),
    fileExchange,
    mapDataUrl: MAP_DATA_URL,
    mapData: { getBuilds: async () => [] },
    ...createOfflineStubs(),
    mapTilesUrl: MAP_DATA_URL,
    skinAssetsUrl: "asset://skins",
    skinFiles: createMemorySkinFileStorage(),
    MapView: () => null,
    location,
    speech,
    router: fakeRouter,
    reverseGeocoder: fakeReverseGeocoder,
    placeSearch: fakePlaceSearch,
    placeDetails: fakePlaceDetails,
    purchases: createPurchases({ billingStore, keyValueStorage, clock }),
    homeWidget: createSimulatedHomeWidget(keyValueStorage, async () => "data:image/png;base64,"),
    ...options.services,
  };

  return {
    services,
    analyticsLog,
    billingStore,
    clock,
    deviceStatus,
    fileExchange,
    location,
    speech,
  };
}
