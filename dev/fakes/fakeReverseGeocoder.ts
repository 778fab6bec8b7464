import type { ReverseGeocoder } from "@/src/services/types/reverseGeocoder.types";
import type { Bounds } from "@/src/types/geo.types";
import { containsPosition } from "@/src/utils/geo/bounds";

/** The first match wins. */
const COUNTRY_BOXES: { code: string; bounds: Bounds }[] = [
  { code: "MC", bounds: [7.4, 43.72, 7.44, 43.76] },
  { code: "FR", bounds: [-5, 43, 7.53, 50] },
  { code: "IT", bounds: [7.53, 37, 18, 46] },
  { code: "DE", bounds: [7.53, 47.5, 15, 55] },
  { code: "ES", bounds: [-7, 36, 3, 43] },
  { code: "GB", bounds: [-6, 50, 2, 59] },
];

export const fakeReverseGeocoder: ReverseGeocoder = {
  findCountryCode: (position) =>
    COUNTRY_BOXES.find(({ bounds }) => containsPosition(bounds, position))?.code ?? null,
};
