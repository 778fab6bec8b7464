import { getJourney } from "@/src/features/journey/data/journey";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getOfflineController } from "@/src/features/offline/controller/getOfflineController";
import { eraseMapDataCache } from "@/src/features/offline/storage/mapDataTables";
import { deleteRecentSearches } from "@/src/features/search/storage/recentSearchesTable";
import { eraseWidgetData } from "@/src/features/widget/controller/widgetController";
import type { Services } from "@/src/services/types/services.types";

/** The widget's image shows the explored area, so it is deleted too. */
export async function resetFog(services: Services): Promise<void> {
  await getJourney(services).resetFog();
  await eraseWidgetData(services);
}

/** Deletes every record of where the user has been. Saved places and offline regions stay. */
export async function eraseJourneyData(services: Services): Promise<void> {
  await getNavigationController(services).eraseStoredTrip();
  await deleteRecentSearches(services.database);
  await eraseMapDataCache(services.database);
  // Last among the database deletions, because it also truncates the write-ahead log.
  await getJourney(services).eraseAllData();
  await eraseWidgetData(services);
  await getOfflineController(services).clearAmbientCache();
}
