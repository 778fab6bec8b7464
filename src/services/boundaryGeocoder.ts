import type { ReverseGeocoder } from "./types/reverseGeocoder.types";

/** Areas, by Wikidata id, that the boundary file and ISO 3166 assign differently. */
const ISO_CODE_BY_WIKIDATA_ID: Record<string, string | undefined> = {
  Q7835: "UA", // Crimea
  Q23681: "CY", // Northern Cyprus
};

/** Evaluating the module indexes 700 kB of boundaries, so the first lookup loads it. */
function loadCountryCoder(): typeof import("@rapideditor/country-coder") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred evaluation
  return require("@rapideditor/country-coder");
}

/** Looks positions up in the bundled boundary file. */
export const boundaryGeocoder: ReverseGeocoder = {
  findCountryCode({ lat, lon }) {
    // The features are ordered from the smallest to the largest.
    for (const { properties } of loadCountryCoder().featuresContaining([lon, lat])) {
      // Exceptionally reserved codes, such as IC and EU, name parts or unions of countries.
      const assignedCode = properties.isoStatus === "excRes" ? undefined : properties.iso1A2;
      const code = ISO_CODE_BY_WIKIDATA_ID[properties.wikidata] ?? assignedCode;
      if (code) return code;
    }
    return null;
  },
};
