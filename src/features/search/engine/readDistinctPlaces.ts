import { getCategory } from "@/src/features/place/constants/categories";
import type { Place } from "@/src/services/types/place.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import type { Candidate } from "./CandidateList";

export const MAX_RESULT_COUNT = 30;

/** Within this distance, two places of one name and category are the same place. */
const DEFAULT_DUPLICATE_RADIUS_M = 80;
const UNNAMED_DUPLICATE_RADIUS_M = 15;
const DUPLICATE_RADII_M: Readonly<Record<string, number | undefined>> = {
  busStop: 400,
  tramStop: 400,
  metroStation: 500,
  trainStation: 500,
  parking: 250,
  park: 300,
  street: 600,
  water: 10_000,
  area: 8_000,
};

const AREA_CATEGORIES = new Set(["city", "town", "village", "neighborhood", "region"]);
/** These say little, so a place of the same name next to one is the same place. */
const GENERIC_CATEGORIES = new Set(["building", "place", "attraction"]);

function getKind({ category }: Place): string {
  if (AREA_CATEGORIES.has(category)) return "area";
  return category === "square" ? "street" : category;
}

function isUnnamed({ name, category }: Place): boolean {
  return name === getCategory(category).label;
}

/** OpenStreetMap often maps one place twice: as a node and a building, or per side of a road. */
function isSamePlace(a: Place, b: Place): boolean {
  if (a.id === b.id) return true;
  if (a.name.toLowerCase() !== b.name.toLowerCase()) return false;

  const distanceM = getDistanceM(a, b);
  if (getKind(a) !== getKind(b)) {
    const hasGeneric = GENERIC_CATEGORIES.has(a.category) || GENERIC_CATEGORIES.has(b.category);
    return hasGeneric && distanceM <= DEFAULT_DUPLICATE_RADIUS_M;
  }
  if (isUnnamed(a)) return distanceM <= UNNAMED_DUPLICATE_RADIUS_M;
  return distanceM <= (DUPLICATE_RADII_M[getKind(a)] ?? DEFAULT_DUPLICATE_RADIUS_M);
}

/** Decodes `candidates` in order, skipping duplicates, up to `MAX_RESULT_COUNT` places. */
export function readDistinctPlaces(candidates: readonly Candidate[]): Place[] {
  const places: Place[] = [];
  for (const { tile, entryIndex } of candidates) {
    if (places.length === MAX_RESULT_COUNT) break;
    const { place } = tile.readRecord(entryIndex);

    if (!places.some((other) => isSamePlace(place, other))) places.push(place);
  }
  return places;
}
