import type { Database } from "@/src/database/database.types";

import type { Analytics } from "./analytics.types";
import type { Clock, DeviceStatus, KeyValueStorage } from "./device.types";
import type { FileExchange } from "./fileExchange.types";
import type { HomeWidget } from "./homeWidget.types";
import type { LocationProvider } from "./location.types";
import type { MapDataSource } from "./mapData.types";
import type { MapViewComponent } from "./mapView.types";
import type { DeviceStorage, MapDataHost, OfflinePacks } from "./offline.types";
import type { PlaceDetails, PlaceSearch } from "./place.types";
import type { Purchases } from "./purchases.types";
import type { ReverseGeocoder } from "./reverseGeocoder.types";
import type { Router } from "./router.types";
import type { SettingsStore } from "./settings.types";
import type { SkinFileStorage } from "./skinFiles.types";
import type { Speech } from "./speech.types";

/** Everything that an entry point hands to the app. */
export interface Services {
  clock: Clock;
  deviceStatus: DeviceStatus;
  deviceStorage: DeviceStorage;
  keyValueStorage: KeyValueStorage;
  settings: SettingsStore;
  database: Database;
  fileExchange: FileExchange;

  /** Base URL of the map data directory, without a trailing slash. */
  mapDataUrl: string;
  mapData: MapDataSource;
  mapDataHost: MapDataHost;
  offlinePacks: OfflinePacks;
  /** Base URL that styles use for display tiles; the map resolves it to `mapDataUrl`. */
  mapTilesUrl: string;
  /** Base URL of the bundled sprites and glyphs, without a trailing slash. */
  skinAssetsUrl: string;
  skinFiles: SkinFileStorage;
  MapView: MapViewComponent;

  location: LocationProvider;
  speech: Speech;
  router: Router;
  placeSearch: PlaceSearch;
  placeDetails: PlaceDetails;
  reverseGeocoder: ReverseGeocoder;
  purchases: Purchases;
  analytics: Analytics;
  homeWidget: HomeWidget;
}
