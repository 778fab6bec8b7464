import { Platform } from "react-native";

import { createServices } from "@/src/services/createServices";
import type { Services } from "@/src/services/types/services.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

import type { DevOptions } from "./devOptions";
import { type AdjustableClock, createAdjustableClock } from "./fakes/createAdjustableClock";
import { type AnalyticsLog, createAnalyticsLog } from "./fakes/createAnalyticsLog";
import { createFakeBillingStore, type FakeBillingStore } from "./fakes/createFakeBillingStore";
import { createSimulatedNetwork, type SimulatedNetwork } from "./fakes/createSimulatedNetwork";
import { fakePlaceDetails } from "./fakes/fakePlaceDetails";
import { fakePlaceSearch } from "./fakes/fakePlaceSearch";
import { fakeReverseGeocoder } from "./fakes/fakeReverseGeocoder";
import { fakeRouter } from "./fakes/fakeRouter";
import {
  createSimulatedLocation,
  type SimulatedLocation,
} from "./location/createSimulatedLocation";
import { createSimulatedStorage, type SimulatedStorage } from "./offline/createSimulatedStorage";
import { persistSimulatedLocation } from "./persistSimulatedLocation";
import type { PlatformAdapters } from "./platformAdapters.types";

/** The app's services, and the controls of the stand-ins among them. */
export interface DevEnvironment {
  services: Services;
  analyticsLog: AnalyticsLog;
  billingStore: FakeBillingStore;
  clock: AdjustableClock;
  location: SimulatedLocation;
  network: SimulatedNetwork;
  storage: SimulatedStorage;
  spokenTexts: ReadableStore<string[]>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws on the other platform */
function createPlatformAdapters(mapDataUrl: string, isOnline: () => boolean): PlatformAdapters {
  if (Platform.OS === "web") {
    const {
      createBrowserAdapters,
    }: typeof import("./browser/createBrowserAdapters") = require("./browser/createBrowserAdapters");
    return createBrowserAdapters(mapDataUrl, isOnline);
  }
  const {
    createNativeAdapters,
  }: typeof import("@/src/services/native/createNativeAdapters") = require("@/src/services/native/createNativeAdapters");
  return createNativeAdapters(mapDataUrl);
}
/* eslint-enable @typescript-eslint/no-require-imports */

export function createDevEnvironment(options: DevOptions): DevEnvironment {
  const adapters = createPlatformAdapters(options.mapDataUrl, () => network.isOnline.getState());
  const clock = createAdjustableClock();
  const analyticsLog = createAnalyticsLog();
  const spokenTexts = createStore<string[]>([]);
  const network: SimulatedNetwork = createSimulatedNetwork(adapters.deviceStatus.isOnline);
  network.isFlightMode.setState(options.startsOffline);
  const storage = createSimulatedStorage(adapters.deviceStorage);
  const location = persistSimulatedLocation(
    createSimulatedLocation({ clock, emitsIdleFixes: true }),
    adapters.keyValueStorage,
  );
  const billingStore = createFakeBillingStore({
    keyValueStorage: adapters.keyValueStorage,
    clock,
    isOnline: network.isOnline,
    latencyMs: 500,
  });

  const onDeviceServices = createServices({
    ...adapters,
    analytics: analyticsLog,
    billingStore,
    clock,
    deviceStatus: { ...adapters.deviceStatus, isOnline: network.isOnline },
    deviceStorage: storage,
    location: options.usesRealLocation && adapters.location ? adapters.location : location,
    speech: {
      ...adapters.speech,
      speakText(text) {
        spokenTexts.setState([...spokenTexts.getState(), text]);
        adapters.speech.speakText(text);
      },
    },
  });
  const services: Services = {
    ...onDeviceServices,
    placeDetails: fakePlaceDetails,
    ...(options.usesFakes && {
      router: fakeRouter,
      placeSearch: fakePlaceSearch,
      reverseGeocoder: fakeReverseGeocoder,
    }),
  };

  return { services, analyticsLog, billingStore, clock, location, network, storage, spokenTexts };
}
