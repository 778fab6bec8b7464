import { iso1A2Code } from "@rapideditor/country-coder";

import type { LatLon } from "@/src/types/geo.types";
import { getTileAt, getTileKey } from "@/src/utils/geo/tiles";

const NUMBER_FIRST_COUNTRIES = new Set(
  "AU CA DZ FR GB IE IL IN KE LK LU MA MC MT MY NG NZ PH PK SA SG TH TN US VN ZA".split(" "),
);
/** The country is looked up once per tile of this zoom. */
const COUNTRY_CACHE_ZOOM = 14;

const countryCodesByTileKey = new Map<string, string>();

function getCountryCode(position: LatLon): string {
  const key = getTileKey(getTileAt(position, COUNTRY_CACHE_ZOOM));
  const code = countryCodesByTileKey.get(key) ?? iso1A2Code([position.lon, position.lat]) ?? "";
  countryCodesByTileKey.set(key, code);
  return code;
}

/** Orders the number and the street as the country does: "12 Rue Grimaldi", "Städtle 12". */
export function formatStreetAddress(houseNumber: string, street: string, position: LatLon): string {
  return NUMBER_FIRST_COUNTRIES.has(getCountryCode(position))
    ? `${houseNumber} ${street}`
    : `${street} ${houseNumber}`;
}
