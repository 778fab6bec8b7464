import {
  CATEGORIES,
  type CategoryGroup,
  type CategoryId,
} from "@/src/features/place/constants/categories";
import { formatRoadNumber } from "@/src/features/routing/engine/format/formatRoadNumber";
import type { Place } from "@/src/services/types/place.types";

import { classifyTags } from "./classifyTags";
import { getImportance, UNNAMED_IMPORTANCE } from "./getImportance";
import type { OsmTags } from "../osm/osm.types";
import { splitTagValues } from "../osm/splitTagValues";

const MAX_NAME_COUNT = 16;
const OTHER_NAME_KEYS = [
  "name:en",
  "brand",
  "int_name",
  "short_name",
  "alt_name",
  "official_name",
  "loc_name",
  "old_name",
  "iata",
];
const TRANSLATED_NAME_KEY = /^(name|alt_name|brand):[a-z]{2,3}([-_][A-Za-z]+)?$/;
/** The values of these keys describe a place: "pizza", "florist", "ruins". */
const DESCRIPTOR_KEYS = ["cuisine", "shop", "craft", "sport", "historic", "building"];
const MEANINGLESS_VALUES = new Set(["yes", "no"]);

/** On other ways, `ref` is a trail marker or the number of a platform or an exit. */
const NUMBERED_HIGHWAYS = new Set<string | undefined>([
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
]);

const GROUPS_LISTED_UNNAMED = new Set<CategoryGroup>(["food", "money", "health", "lodging"]);
const CATEGORIES_LISTED_UNNAMED = new Set<CategoryId>([
  "supermarket",
  "convenience",
  "market",
  "fuel",
  "charging",
  "parking",
  "bicycleRental",
  "taxi",
  "busStop",
  "ferryTerminal",
  "viewpoint",
  "placeOfWorship",
  "playground",
  "beach",
  "toilets",
  "drinkingWater",
  "postOffice",
  "postBox",
  "police",
  "library",
  "information",
  "laundry",
]);

/** What the tags of an element say about it as a place. */
export interface PlaceDescription {
  fields: Omit<Place, "id" | "lat" | "lon" | "address">;
  names: string[];
  extraCategoryIds: string[];
  descriptors: string[];
  importance: number;
}

export interface AddressTags {
  houseNumber?: string;
  street?: string;
  city?: string;
  postcode?: string;
}

/** Returns the distinct names in `tags`, the one to display first. */
export function getNames(tags: OsmTags): string[] {
  const translatedKeys = Object.keys(tags).filter((key) => TRANSLATED_NAME_KEY.test(key));
  const otherNames = [...OTHER_NAME_KEYS, ...translatedKeys].flatMap((key) =>
    splitTagValues(tags[key]),
  );
  // A semicolon in the main name is more often punctuation than a separator.
  const names = [tags.name?.trim() ?? "", ...otherNames].filter(Boolean);
  return [...new Set(names)].slice(0, MAX_NAME_COUNT);
}

export function getRoadNumbers(tags: OsmTags): string[] {
  return NUMBERED_HIGHWAYS.has(tags.highway) ? splitTagValues(tags.ref).map(formatRoadNumber) : [];
}

export function getAddressTags(tags: OsmTags): AddressTags {
  return {
    houseNumber: tags["addr:housenumber"],
    street: tags["addr:street"] ?? tags["addr:place"],
    city: tags["addr:city"],
    postcode: tags["addr:postcode"],
  };
}

function isListedUnnamed(categoryId: CategoryId, tags: OsmTags): boolean {
  const isPrivate = tags.access === "private" || tags.access === "no";
  const isListed =
    CATEGORIES_LISTED_UNNAMED.has(categoryId) ||
    GROUPS_LISTED_UNNAMED.has(CATEGORIES[categoryId].group);
  return isListed && !isPrivate;
}

/** True for named lines and signs that nobody travels to, such as tracks and ferry routes. */
function isInfrastructure(tags: OsmTags): boolean {
  if (tags.amenity || tags.leisure || tags.tourism) return false;
  const isRailwayLine = !!tags.railway && tags.railway !== "subway_entrance";
  const isPowerLine = tags.power === "line" || tags.power === "cable";
  return isRailwayLine || isPowerLine || !!(tags.route || tags.traffic_sign || tags.boundary);
}

function getDescriptors(tags: OsmTags, categoryId: CategoryId, isUnnamed: boolean): string[] {
  const keys = [...DESCRIPTOR_KEYS];
  if (categoryId === "place" || categoryId === "building") keys.push("amenity");
  if (isUnnamed) keys.push("operator");
  return keys
    .flatMap((key) => splitTagValues(tags[key]))
    .filter((value) => !MEANINGLESS_VALUES.has(value));
}

/** Returns null when the element is no place that search lists. */
export function describePlace(tags: OsmTags): PlaceDescription | null {
  const [mainCategoryId, ...otherCategoryIds] = classifyTags(tags);
  const names = getNames(tags);
  const isUnnamed = names.length === 0;
  const isListed = mainCategoryId
    ? !isUnnamed || isListedUnnamed(mainCategoryId, tags)
    : !isUnnamed && !isInfrastructure(tags);
  if (!isListed) return null;

  const categoryId = mainCategoryId ?? "place";
  return {
    fields: {
      name: names[0] ?? CATEGORIES[categoryId].label,
      category: categoryId,
      kbId: splitTagValues(tags.wikidata).find((id) => /^Q[1-9]\d*$/.test(id)),
      openingHours: tags.opening_hours,
      phone: splitTagValues(tags.phone ?? tags["contact:phone"])[0],
      website: tags.website ?? tags["contact:website"],
    },
    names,
    extraCategoryIds: otherCategoryIds.filter((id) => CATEGORIES[id].group !== "location"),
    descriptors: getDescriptors(tags, categoryId, isUnnamed),
    importance: isUnnamed ? UNNAMED_IMPORTANCE : getImportance(categoryId, tags),
  };
}
