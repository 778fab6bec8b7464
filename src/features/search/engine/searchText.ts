import { getCategory } from "@/src/features/place/constants/categories";
import type { PlaceQuery, PlaceResults } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import type { Candidate } from "./CandidateList";
import { findByName, type NameCandidate } from "./findByName";
import { createCategorySelector, findNearest, type EntrySelector } from "./findNearest";
import { findTowns, type TownReading } from "./findTowns";
import type { PyramidReader } from "./PyramidReader";
import { matchEntries } from "./query/matchEntries";
import { parseCategoryIds, parseQueryWords, splitQueryWords } from "./query/parseQuery";
import { MAX_RESULT_COUNT, readDistinctPlaces } from "./readDistinctPlaces";

/** Leaves room for the duplicates that are removed later. */
const NEAREST_CANDIDATE_COUNT = 2 * MAX_RESULT_COUNT;
/** Farther than this from the viewport's center, the user is looking at another area. */
const MAX_USER_OFFSET_M = 2_000;
/** A village may have no pharmacy of its own, so a category search reaches beyond a town. */
const TOWN_CATEGORY_RADIUS_M = 20_000;
/** Ranks "Point" in the town of Sliema below a place whose name starts with "Sliema Point". */
const TOWN_SCORE_FACTOR = 0.72;
const MAX_NAME_MATCH_COUNT = 3;
/** Above bus stops and plain buildings, which repeat the name of the landmark next to them. */
const MIN_NOTABLE_IMPORTANCE = 0.19;
const EXACT_TEXT_SCORE = 0.99;
/** A postal address starts with a street and a town. Its state and country are not indexed. */
const INDEXED_ADDRESS_PART_COUNT = 2;

export type RankedPlaces = Omit<PlaceResults, "isLimited">;
type ResultsListener = (results: RankedPlaces) => void;

function rankByRelevance(candidates: readonly Candidate[]): RankedPlaces {
  return { places: readDistinctPlaces(candidates), order: "relevance" };
}

/**
 * Selects the members of the categories, and the places that `words` name exactly. Streets, parks
 * and shops are named after a landmark, so for "casino" any name with that word is selected too,
 * as is a place with that descriptor, such as `building=church`.
 */
function createCategoryOrNameSelector(categoryIds: string[], words: string[]): EntrySelector {
  const isLandmarkWord =
    categoryIds.length === 1 && getCategory(categoryIds[0]).group === "landmark";
  const selectMembers = createCategorySelector(categoryIds);
  const queryWords = parseQueryWords(words).map(({ text, lookups }) => ({
    text,
    lookups: lookups
      .filter((lookup) => lookup.text === text)
      .map((lookup) => ({ ...lookup, prefixQuality: 0, allowsTypo: false })),
  }));
  return (tile, onEntry) => {
    selectMembers(tile, onEntry);
    matchEntries(tile, queryWords, (entryIndex, { isInName, isWholeName, isQualified }) => {
      const isNotable = tile.getImportance(entryIndex) >= MIN_NOTABLE_IMPORTANCE;
      if (isWholeName || (isLandmarkWord && (isInName || isQualified) && isNotable))
        onEntry(entryIndex);
    });
  };
}

async function searchCategory(
  reader: PyramidReader,
  { center, userPosition }: PlaceQuery,
  selectEntries: EntrySelector,
  onPartialResults?: ResultsListener,
): Promise<RankedPlaces> {
  const isUserAway = !!userPosition && getDistanceM(userPosition, center) > MAX_USER_OFFSET_M;
  // The rows show distances from the user, which do not ascend around another center.
  const order = isUserAway ? "relevance" : "distance";
  const rankByDistance = (candidates: readonly Candidate[]): RankedPlaces => ({
    places: readDistinctPlaces(candidates),
    order,
  });

  return rankByDistance(
    await findNearest(reader, {
      selectEntries,
      center: isUserAway ? center : (userPosition ?? center),
      count: NEAREST_CANDIDATE_COUNT,
      onPartialResults: onPartialResults && ((found) => onPartialResults(rankByDistance(found))),
    }),
  );
}

function isInTown({ tile, entryIndex }: Candidate, town: TownReading): boolean {
  return getDistanceM(town.center, tile.getPosition(entryIndex)) <= town.radiusM;
}

/** Returns the places that have the town and the category in their name: "Victoria Hotel". */
function selectNameMatches(
  candidates: readonly NameCandidate[],
  town: TownReading,
): NameCandidate[] {
  return candidates
    .filter((candidate) => {
      const { isInName, isWholeName, startsName } = candidate.match;
      return isInName && (isWholeName || startsName || isInTown(candidate, town));
    })
    .slice(0, MAX_NAME_MATCH_COUNT);
}

async function searchName(
  reader: PyramidReader,
  words: string[],
  center: LatLon,
  onPartialResults?: ResultsListener,
): Promise<RankedPlaces> {
  const candidates = await findByName(reader, {
    words,
    center,
    onPartialResults: onPartialResults && ((found) => onPartialResults(rankByRelevance(found))),
  });
  const hasExactName = candidates.some(({ match }) => match.score >= EXACT_TEXT_SCORE);

  const hasQualifiedMatchIn = (town: TownReading) =>
    candidates.some((item) => item.match.isQualified && isInTown(item, town));

  const townCandidates: Candidate[] = [];
  for (const town of await findTowns(reader, words, center)) {
    const categoryIds = parseCategoryIds(town.remainingWords);
    if (categoryIds) {
      const members = await findNearest(reader, {
        selectEntries: createCategorySelector(categoryIds),
        center: town.center,
        count: NEAREST_CANDIDATE_COUNT,
        radiusM: TOWN_CATEGORY_RADIUS_M,
      });
      if (members.length > 0) {
        return rankByRelevance([...selectNameMatches(candidates, town), ...members]);
      }
    } else if (!hasExactName && !hasQualifiedMatchIn(town)) {
      const { remainingWords, radiusM, quality } = town;
      const found = await findByName(reader, {
        words: remainingWords,
        center: town.center,
        radiusM,
      });
      const factor = TOWN_SCORE_FACTOR * quality;
      townCandidates.push(...found.map((item) => ({ ...item, score: item.score * factor })));
    }
  }
  return rankByRelevance([...candidates, ...townCandidates].sort((a, b) => b.score - a.score));
}

export function isCategoryText(text: string): boolean {
  return parseCategoryIds(splitQueryWords(text)) !== null;
}

/** Searches by category when the text names one, and by name otherwise. */
export async function searchText(
  reader: PyramidReader,
  query: PlaceQuery,
  onPartialResults?: ResultsListener,
): Promise<RankedPlaces> {
  const words = splitQueryWords(query.text);
  if (words.length === 0) return rankByRelevance([]);

  const categoryIds = parseCategoryIds(words);
  if (categoryIds) {
    const selectEntries = createCategoryOrNameSelector(categoryIds, words);
    const results = await searchCategory(reader, query, selectEntries, onPartialResults);
    if (results.places.length > 0) return results;
  }
  const results = await searchName(reader, words, query.center, onPartialResults);
  const addressParts = query.text.split(",");
  if (results.places.length > 0 || addressParts.length <= INDEXED_ADDRESS_PART_COUNT)
    return results;

  const text = addressParts.slice(0, INDEXED_ADDRESS_PART_COUNT).join(",");
  return searchText(reader, { ...query, text }, onPartialResults);
}
