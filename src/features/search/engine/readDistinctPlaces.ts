import { getCategory } from "@/src/features/place/constants/categories";
import type { Place } from "@/src/services/types/place.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import type { Candidate } from "./CandidateList";
import { splitWords } from "./text/splitWords";

export const MAX_RESULT_COUNT = 30;
export const WORLD_CITY_ID_PREFIX = "geonames/";

/** Within this distance, two places of one name and kind are the same place. */
const DEFAULT_DUPLICATE_RADIUS_M = 80;
const DUPLICATE_RADII_M: Readonly<Record<string, number | undefined>> = {
  parking: 250,
  park: 300,
  busStop: 400,
  tramStop: 400,
  metroStation: 500,
  trainStation: 500,
  street: 700,
  airport: 3_000,
  area: 8_000,
  water: 10_000,
};
const LARGE_AREA_DUPLICATE_RADIUS_M = 30_000;
const UNNAMED_DUPLICATE_RADIUS_M = 15;
const MIN_GENERIC_DUPLICATE_RADIUS_M = 200;
const MAX_GENERIC_DUPLICATE_RADIUS_M = 1_000;
/** A park or a railway can interrupt a street for a long way. */
const SAME_TOWN_STREET_RADIUS_M = 8_000;

const LARGE_AREA_CATEGORIES = new Set(["region", "island"]);
const AREA_CATEGORIES = new Set([
  "city",
  "town",
  "village",
  "neighborhood",
  ...LARGE_AREA_CATEGORIES,
]);
/** These categories are generic, so a place of the same name next to one is the same place. */
const GENERIC_CATEGORIES = new Set(["building", "place", "attraction"]);

function getKind({ category }: Place): string {
  if (AREA_CATEGORIES.has(category)) return "area";
  return category === "square" ? "street" : category;
}

function isGeneric({ category }: Place): boolean {
  return GENERIC_CATEGORIES.has(category);
}

function getKindRadiusM(place: Place): number {
  return DUPLICATE_RADII_M[getKind(place)] ?? DEFAULT_DUPLICATE_RADIUS_M;
}

/** A bundled city has its English name, and the same city in the map data has its local one. */
function isTranslatedCity(a: Place, b: Place): boolean {
  const areCities = a.category === "city" && b.category === "city";
  return (
    areCities && a.id.startsWith(WORLD_CITY_ID_PREFIX) !== b.id.startsWith(WORLD_CITY_ID_PREFIX)
  );
}

/** Returns the distance within which two places of the same name are one, or -1. */
function getDuplicateRadiusM(a: Place, b: Place): number {
  if (isGeneric(a) || isGeneric(b)) {
    const radiusM = Math.max(getKindRadiusM(a), getKindRadiusM(b), MIN_GENERIC_DUPLICATE_RADIUS_M);
    return Math.min(radiusM, MAX_GENERIC_DUPLICATE_RADIUS_M);
  }
  if (getKind(a) !== getKind(b)) return -1;
  if (LARGE_AREA_CATEGORIES.has(a.category) && LARGE_AREA_CATEGORIES.has(b.category))
    return LARGE_AREA_DUPLICATE_RADIUS_M;
  if (a.name === getCategory(a.category).label) return UNNAMED_DUPLICATE_RADIUS_M;
  if (getKind(a) === "street" && a.address === b.address) return SAME_TOWN_STREET_RADIUS_M;
  return getKindRadiusM(a);
}

/**
 * Decodes `candidates` in order, up to `MAX_RESULT_COUNT` places. OpenStreetMap often maps one
 * place twice, as a node and a building or on each side of a road; such a place is listed once.
 */
export function readDistinctPlaces(candidates: readonly Candidate[]): Place[] {
  const results: { place: Place; nameKey: string }[] = [];
  const seenIds = new Set<string>();
  for (const { tile, entryIndex } of candidates) {
    if (results.length === MAX_RESULT_COUNT) break;
    const { place } = tile.readRecord(entryIndex);
    if (seenIds.has(place.id)) continue;
    seenIds.add(place.id);

    const nameKey = splitWords(place.name).join("");
    const original = results.find(
      (other) =>
        (other.nameKey === nameKey || isTranslatedCity(place, other.place)) &&
        getDistanceM(place, other.place) <= getDuplicateRadiusM(place, other.place),
    );
    if (!original) results.push({ place, nameKey });
  }
  return results.map(({ place }) => place);
}
