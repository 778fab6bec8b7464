import type { LatLon } from "@/src/types/geo.types";
import { EARTH_RADIUS_M, getDistanceM } from "@/src/utils/geo/spherical";

import { CandidateList, type Candidate } from "./CandidateList";
import type { PyramidReader } from "./PyramidReader";
import { matchEntries, type TextMatch } from "./query/matchEntries";
import { parseQueryWords } from "./query/parseQuery";
import { MAX_RESULT_COUNT } from "./readDistinctPlaces";

/** Leaves room for the duplicates that are removed later. */
const CANDIDATE_COUNT = 4 * MAX_RESULT_COUNT;

const IMPORTANCE_WEIGHT = 0.18;
const PROXIMITY_WEIGHT = 0.12;
/** Proximity falls linearly with the logarithm of the distance, from 1 to 0 between these two. */
const NEAR_DISTANCE_M = 300;
const FAR_DISTANCE_M = 300_000;
/** A match whose text score is below this share of the best one's is noise. */
const MIN_RELATIVE_TEXT_SCORE = 0.55;
const LOOSE_TEXT_SCORE = 0.6;

/** A tile is always read when its distance is at most this share of its own width. */
const NEAR_TILE_PRIORITY = 0.25;
/** Farther tiles are read up to this total, and beyond it only while nothing matches well. */
const MIN_TRAVERSAL_BYTES = 4 * 1024 * 1024;
const GOOD_TEXT_SCORE = 0.9;

export interface NameCandidate extends Candidate {
  match: TextMatch;
}

interface NameSearch {
  words: readonly string[];
  center: LatLon;
  radiusM?: number;
  onPartialResults?: (candidates: readonly NameCandidate[]) => void;
}

export function getProximity(distanceM: number): number {
  const farLog = Math.log1p(FAR_DISTANCE_M / NEAR_DISTANCE_M);
  return Math.max(0, 1 - Math.log1p(distanceM / NEAR_DISTANCE_M) / farLog);
}

/** Some city in the world loosely matches almost any text, so such a match counts only nearby. */
function isLooseMatch({ score, isInName, hasAllWords }: TextMatch): boolean {
  return !hasAllWords || (isInName && score < LOOSE_TEXT_SCORE);
}

function getTileWidthM(zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M) / 2 ** zoom;
}

/** Resolves with the entries that match `words`, ranked by match, importance and proximity. */
export async function findByName(
  reader: PyramidReader,
  { words, center, radiusM = Infinity, onPartialResults }: NameSearch,
): Promise<NameCandidate[]> {
  const queryWords = parseQueryWords(words);
  const candidates = new CandidateList<NameCandidate>(CANDIDATE_COUNT);
  let bestTextScore = 0;
  let matchCountWithAllWords = 0;
  let hasGoodMatch = false;

  const getResults = () =>
    candidates
      .sortAndTruncate()
      .filter(({ match }) => match.score >= bestTextScore * MIN_RELATIVE_TEXT_SCORE);

  await reader.traverseTiles({
    center,
    getPriority: (distanceM, zoom) => distanceM / getTileWidthM(zoom),
    shouldRead({ priority, distanceM }, readByteCount) {
      if (distanceM > radiusM) return false;
      if (priority <= NEAR_TILE_PRIORITY || readByteCount < MIN_TRAVERSAL_BYTES) return true;
      return !hasGoodMatch && matchCountWithAllWords < CANDIDATE_COUNT;
    },
    onTile: (tile) =>
      matchEntries(tile, queryWords, (entryIndex, match) => {
        const baseScore = match.score + IMPORTANCE_WEIGHT * tile.getImportance(entryIndex);
        if (baseScore + PROXIMITY_WEIGHT < candidates.minScore) return;
        const distanceM = getDistanceM(center, tile.getPosition(entryIndex));
        if (distanceM > radiusM || (distanceM > FAR_DISTANCE_M && isLooseMatch(match))) return;

        bestTextScore = Math.max(bestTextScore, match.score);
        hasGoodMatch ||= match.score >= GOOD_TEXT_SCORE || match.isQualified;
        if (match.hasAllWords) matchCountWithAllWords++;
        const score = baseScore + PROXIMITY_WEIGHT * getProximity(distanceM);
        candidates.add({ tile, entryIndex, score, match });
      }),
    onWait: onPartialResults && (() => onPartialResults(getResults())),
  });
  return getResults();
}
