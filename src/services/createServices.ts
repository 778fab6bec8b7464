import { createMapDataSource } from "@/src/api/createMapDataSource";
import { createDatabase } from "@/src/database/createDatabase";
import type { SqlExecutor } from "@/src/database/database.types";
import { createRouter } from "@/src/features/routing/engine/createRouter";
import { createPlaceDetails } from "@/src/features/search/engine/createPlaceDetails";
import { createPlaceSearch } from "@/src/features/search/engine/createPlaceSearch";

import { withConsent } from "./analytics/withConsent";
import { boundaryGeocoder } from "./boundaryGeocoder";
import { createDefaultSettings, createSettingsStore } from "./createSettingsStore";
import { createPurchases } from "./purchases/createPurchases";
import type { BillingStore } from "./types/purchases.types";
import type { Services } from "./types/services.types";
import type { Units } from "./types/settings.types";

type OnDeviceServiceName =
  | "settings"
  | "database"
  | "mapData"
  | "mapDataHost"
  | "router"
  | "placeSearch"
  | "placeDetails"
  | "reverseGeocoder"
  | "purchases";

/** The services that depend on the platform, and the inputs of those that do not. */
export interface Adapters extends Omit<Services, OnDeviceServiceName> {
  defaultUnits: Units;
  billingStore: BillingStore;
  openConnection: () => Promise<SqlExecutor>;
}

/** Completes `adapters` with the services that are plain TypeScript. */
export function createServices({
  billingStore,
  defaultUnits,
  openConnection,
  ...adapters
}: Adapters): Services {
  const { clock, deviceStatus, keyValueStorage, mapDataUrl } = adapters;
  const settings = createSettingsStore(keyValueStorage, createDefaultSettings(defaultUnits));
  const database = createDatabase(openConnection);
  const mapData = createMapDataSource({ mapDataUrl, database, deviceStatus, clock });

  return {
    ...adapters,
    settings,
    analytics: withConsent(adapters.analytics, settings),
    database,
    mapData,
    mapDataHost: mapData,
    router: createRouter({ mapData, clock }),
    placeSearch: createPlaceSearch({ mapData }),
    reverseGeocoder: boundaryGeocoder,
    placeDetails: createPlaceDetails({ mapData }),
    purchases: createPurchases({ billingStore, keyValueStorage, clock }),
  };
}
