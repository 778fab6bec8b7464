import type { Place } from "@/src/services/types/place.types";
import type { Coordinate } from "@/src/types/geo.types";

/** A place and everything that finds it. */
export interface IndexedPlace {
  place: Place;
  /** The local, English and alternative names and the brand. Empty for an unnamed place. */
  names: string[];
  /** Categories that the place also serves, such as "atm" for a bank. */
  extraCategoryIds?: string[];
  /** Words that describe the place, such as its cuisine. */
  descriptors?: string[];
  /** Set only on a place of the "address" category. */
  houseNumber?: string;
  street?: string;
  locality?: string;
  /** From 0 for an address to 1 for the largest cities. */
  importance: number;
  /** The lines of a street within `MAX_STREET_SHAPE_RADIUS_M` of `place`. */
  shape?: Coordinate[][];
}
