import type { LatLon } from "@/src/types/geo.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { getProximity } from "./findByName";
import { getTownTerm, TERM_ROLES, TOWN_RADII_M, TOWN_TERM_MARKER } from "./format/indexTerms";
import type { PlaceTile } from "./format/placeTile";
import type { PyramidReader } from "./PyramidReader";
import { findTermMatches } from "./query/findTermMatches";
import { getWordSpans, removePrepositions } from "./query/parseQuery";

const MAX_TOWN_COUNT = 2;
const MIN_TYPO_NAME_LENGTH = 6;

/** A reading of a query as a town and something to find there. */
export interface TownReading {
  center: LatLon;
  radiusM: number;
  /** The query without the town's name and without prepositions. */
  remainingWords: string[];
  /** 1 when the town's name is exact, less with a typo. */
  quality: number;
}

interface TownMatch {
  tile: PlaceTile;
  entryIndex: number;
  quality: number;
  score: number;
}

/** Among towns of one name, prefers the exact spelling, then the important and the near. */
function findBestTown(
  tiles: readonly PlaceTile[],
  nameWords: string[],
  center: LatLon,
): TownMatch | null {
  const lookup = {
    text: getTownTerm(nameWords),
    quality: 1,
    prefixQuality: 0,
    allowsTypo: nameWords.join("").length >= MIN_TYPO_NAME_LENGTH,
    wordCount: nameWords.length,
  };
  let best: TownMatch | null = null;
  for (const tile of tiles) {
    for (const { termIndex, quality } of findTermMatches(tile.dictionary, lookup)) {
      tile.visitPostings(termIndex, (entryIndex, role) => {
        // A typo at the marker would match an ordinary word.
        if (role !== TERM_ROLES.descriptor) return;
        const proximity = getProximity(getDistanceM(center, tile.getPosition(entryIndex)));
        const score = (quality === 1 ? 2 : 0) + tile.getImportance(entryIndex) + proximity;
        if (!best || score > best.score) best = { tile, entryIndex, quality, score };
      });
    }
  }
  return best;
}

/** Finds the towns that `words` name in the tiles that `reader` has visited, likeliest first. */
export async function findTowns(
  reader: PyramidReader,
  words: readonly string[],
  center: LatLon,
): Promise<TownReading[]> {
  const tiles = [...reader.visitedTiles].filter((tile) =>
    tile.dictionary.findPrefix(TOWN_TERM_MARKER),
  );
  const matches: (TownMatch & { remainingWords: string[] })[] = [];
  for (const { start, end } of getWordSpans(words.length)) {
    const remainingWords = removePrepositions([...words.slice(0, start), ...words.slice(end)]);
    if (remainingWords.length === 0) continue;
    await reader.runCheckpoint();
    const match = findBestTown(tiles, words.slice(start, end), center);
    if (match) matches.push({ ...match, remainingWords });
  }

  return matches
    .sort(
      (a, b) =>
        b.quality - a.quality ||
        a.remainingWords.length - b.remainingWords.length ||
        b.score - a.score,
    )
    .slice(0, MAX_TOWN_COUNT)
    .map(({ tile, entryIndex, quality, remainingWords }) => {
      const { place } = tile.readRecord(entryIndex);
      return { center: place, radiusM: TOWN_RADII_M[place.category] ?? 0, remainingWords, quality };
    });
}
