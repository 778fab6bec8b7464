import {
  CATEGORIES,
  type CategoryGroup,
  type CategoryId,
} from "@/src/features/place/constants/categories";

import type { OsmTags } from "../osm/osm.types";

export const ADDRESS_IMPORTANCE = 0;
export const UNNAMED_IMPORTANCE = 0.1;
export const POSTCODE_IMPORTANCE = 0.2;
export const STREET_IMPORTANCE = 0.28;

const DEFAULT_IMPORTANCE = 0.3;
const GROUP_IMPORTANCES: Partial<Record<CategoryGroup, number>> = { landmark: 0.4, lodging: 0.35 };
const CATEGORY_IMPORTANCES: Partial<Record<CategoryId, number>> = {
  town: 0.72,
  village: 0.6,
  airport: 0.6,
  island: 0.5,
  neighborhood: 0.5,
  trainStation: 0.5,
  attraction: 0.45,
  castle: 0.45,
  museum: 0.45,
  hospital: 0.45,
  university: 0.45,
  metroStation: 0.45,
  region: 0.4,
  artwork: 0.25,
  building: 0.13,
  place: 0.12,
  parking: 0.2,
  bicycleRental: 0.15,
  busStop: 0.15,
  tramStop: 0.15,
};
/** A place that has an encyclopedia article is better known than others of its category. */
const ARTICLE_BONUS = 0.12;

/** Rises with the population: 0.85 up to 10,000 people, 1 from 10 million. */
export function getCityImportance(population: number): number {
  return Math.min(1, 0.85 + 0.05 * Math.max(0, Math.log10(population || 1) - 4));
}

/** Returns the importance of a named place, which decides its pyramid level and breaks ties. */
export function getImportance(categoryId: CategoryId, tags: OsmTags): number {
  if (categoryId === "city") return getCityImportance(Number(tags.population));
  const importance =
    CATEGORY_IMPORTANCES[categoryId] ??
    GROUP_IMPORTANCES[CATEGORIES[categoryId].group] ??
    DEFAULT_IMPORTANCE;
  return tags.wikidata || tags.wikipedia ? importance + ARTICLE_BONUS : importance;
}
