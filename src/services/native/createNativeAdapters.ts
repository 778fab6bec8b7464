import { OfflineManager } from "@maplibre/maplibre-react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDeviceStatus } from "./createDeviceStatus";
import { createOfflinePacks } from "./createOfflinePacks";
import { createSkinFileStorage } from "./createSkinFileStorage";
import { nativeDeviceStorage } from "./deviceStorage";
import { nativeFileExchange } from "./fileExchange";
import { getDefaultUnits } from "./getDefaultUnits";
import { createNativeLocationProvider } from "./locationProvider";
import { NativeMapView } from "./map/NativeMapView";
import { openSqliteConnection } from "./openSqliteConnection";
import { registerMapDataAlias } from "./registerMapDataAlias";
import { createNativeSpeech } from "./speech";
import { noOpAnalytics } from "../analytics/noOpAnalytics";
import type { Adapters } from "../createServices";
import { createHomeWidget } from "./widget/createHomeWidget";
import { unconfiguredBillingStore } from "../purchases/unconfiguredBillingStore";

/** Must run at module scope of the entry point, because it defines the background tasks. */
export function createNativeAdapters(mapDataUrl: string): Adapters {
  return {
    clock: { getTime: Date.now },
    deviceStatus: createDeviceStatus(),
    deviceStorage: nativeDeviceStorage,
    keyValueStorage: AsyncStorage,
    defaultUnits: getDefaultUnits(),
    fileExchange: nativeFileExchange,
    openConnection: openSqliteConnection,
    mapDataUrl,
    mapTilesUrl: registerMapDataAlias(mapDataUrl),
    offlinePacks: createOfflinePacks(OfflineManager),
    skinAssetsUrl: "asset://skins",
    skinFiles: createSkinFileStorage(),
    MapView: NativeMapView,
    location: createNativeLocationProvider(),
    speech: createNativeSpeech(),
    homeWidget: createHomeWidget(),
    billingStore: unconfiguredBillingStore,
    analytics: noOpAnalytics,
  };
}
