import countryNames from "./countryNames.json";

/** English names from Unicode CLDR, some shortened. Hermes has no `Intl.DisplayNames`. */
const NAME_BY_CODE: Record<string, string | undefined> = countryNames;

/** Returns `code` itself when it is unknown. */
export function getCountryName(code: string): string {
  return NAME_BY_CODE[code] ?? code;
}
