import { getJourney } from "@/src/features/journey/data/journey";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { deleteRecentSearches } from "@/src/features/search/storage/recentSearchesTable";
import type { Services } from "@/src/services/types/services.types";

export async function resetFog(services: Services): Promise<void> {
  await getJourney(services).resetFog();
}

/** Deletes every record of where the user has been. Saved places and offline regions stay. */
export async function eraseJourneyData(services: Services): Promise<void> {
  await getNavigationController(services).eraseStoredTrip();
  await getJourney(services).eraseAllData();
  await deleteRecentSearches(services.database);
}
