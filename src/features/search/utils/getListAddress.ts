import type { Place } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

/** A place within this distance is assumed to be in the user's town. */
const LOCAL_DISTANCE_M = 3000;

/** Returns the address for a list row: without the town when the place is near `userPosition`. */
export function getListAddress(place: Place, userPosition: LatLon | null): string {
  const isLocal = userPosition !== null && getDistanceM(userPosition, place) <= LOCAL_DISTANCE_M;
  const townIndex = place.address.lastIndexOf(", ");
  return isLocal && townIndex > 0 ? place.address.slice(0, townIndex) : place.address;
}
