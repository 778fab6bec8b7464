import type { Place, PlaceSearch } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";

import { type CategoryId, DROPPED_PIN_CATEGORY_ID, getCategory } from "../constants/categories";
import { PLACE_STRINGS } from "../constants/strings";

const UNKNOWN_CATEGORY_ID: CategoryId = "place";
/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** Returns a place for a position that is not in the index. Without `name` it is a dropped pin. */
export function createUnindexedPlace(position: LatLon, name?: string): Place {
  return {
    id: `pin/${formatCoordinates(position).replace(" ", "")}`,
    name: name ?? getCategory(DROPPED_PIN_CATEGORY_ID).label,
    category: name ? UNKNOWN_CATEGORY_ID : DROPPED_PIN_CATEGORY_ID,
    address: "",
    ...position,
  };
}

/**
 * Completes an unindexed place: a named one becomes the indexed place at its position, and any
 * other gets the nearest address.
 */
export async function resolvePlace(placeSearch: PlaceSearch, place: Place): Promise<Place> {
  const position = { lat: place.lat, lon: place.lon };

  if (place.category !== DROPPED_PIN_CATEGORY_ID) {
    const indexedPlace = await placeSearch.findPlaceAt(position, place.name);
    if (indexedPlace) return indexedPlace;
  }
  const address = await placeSearch.findNearestAddress(position);
  return address ? { ...place, address: PLACE_STRINGS.formatNearAddress(address) } : place;
}
