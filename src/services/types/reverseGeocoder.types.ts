import type { LatLon } from "@/src/types/geo.types";

export interface ReverseGeocoder {
  /** Returns an ISO 3166-1 alpha-2 code, or null on the high seas and on unclaimed land. */
  findCountryCode: (position: LatLon) => string | null;
}
