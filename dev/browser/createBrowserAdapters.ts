import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDeviceStatus } from "@/src/services/native/createDeviceStatus";
import { getDefaultUnits } from "@/src/services/native/getDefaultUnits";
import { openSqliteConnection } from "@/src/services/native/openSqliteConnection";
import { createNativeSpeech } from "@/src/services/native/speech";

import { browserFileExchange } from "./browserFileExchange";
import { BrowserMapView } from "./BrowserMapView";
import { createBrowserPacks } from "./createBrowserPacks";
import { createBrowserSkinFileStorage } from "./createBrowserSkinFileStorage";
import { renderBrowserSnapshot } from "./renderBrowserSnapshot";
import type { PlatformAdapters } from "../platformAdapters.types";
import { createSimulatedHomeWidget } from "../widget/createSimulatedHomeWidget";

/** Uses the phone's adapter wherever its library has a web build, and a stand-in elsewhere. */
export function createBrowserAdapters(
  mapDataUrl: string,
  isOnline: () => boolean,
): PlatformAdapters {
  return {
    deviceStatus: createDeviceStatus(),
    keyValueStorage: AsyncStorage,
    defaultUnits: getDefaultUnits(),
    fileExchange: browserFileExchange,
    openConnection: openSqliteConnection,
    mapDataUrl,
    ...createBrowserPacks({ mapDataUrl, keyValueStorage: AsyncStorage, isOnline }),
    skinAssetsUrl: `${window.location.origin}/skins`,
    skinFiles: createBrowserSkinFileStorage(),
    MapView: BrowserMapView,
    speech: createNativeSpeech(),
    homeWidget: createSimulatedHomeWidget(AsyncStorage, renderBrowserSnapshot),
  };
}
