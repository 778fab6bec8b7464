import type { LatLon } from "@/src/types/geo.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { CandidateList, type Candidate } from "./CandidateList";
import { getCategoryTerm } from "./format/indexTerms";
import type { PlaceTile } from "./format/placeTile";
import type { PyramidReader } from "./PyramidReader";

/** Calls `onEntry` for the entries of `tile` that a search accepts. */
export type EntrySelector = (tile: PlaceTile, onEntry: (entryIndex: number) => void) => void;

interface NearestSearch {
  selectEntries: EntrySelector;
  center: LatLon;
  count: number;
  radiusM?: number;
  onPartialResults?: (candidates: readonly Candidate[]) => void;
}

/** Selects one entry per place, so that places with many names do not fill the candidate list. */
export function createCategorySelector(categoryIds: readonly string[]): EntrySelector {
  return (tile, onEntry) => {
    for (const categoryId of categoryIds) {
      const termIndex = tile.dictionary.findTerm(getCategoryTerm(categoryId));
      if (termIndex === -1) continue;
      tile.visitPostings(termIndex, (entryIndex) => {
        if (tile.isFirstEntry(entryIndex)) onEntry(entryIndex);
      });
    }
  };
}

/** Resolves with the `count` nearest entries, nearest first. A score is the negated distance. */
export async function findNearest(
  reader: PyramidReader,
  { selectEntries, center, count, radiusM = Infinity, onPartialResults }: NearestSearch,
): Promise<readonly Candidate[]> {
  const candidates = new CandidateList(count);
  await reader.traverseTiles({
    center,
    getPriority: (distanceM) => distanceM,
    shouldRead: ({ distanceM }) => distanceM <= Math.min(radiusM, -candidates.minScore),
    onTile(tile) {
      selectEntries(tile, (entryIndex) => {
        const distanceM = getDistanceM(center, tile.getPosition(entryIndex));
        if (distanceM <= radiusM) candidates.add({ tile, entryIndex, score: -distanceM });
      });
      // Updates `minScore`, which decides whether the next tile is read.
      candidates.sortAndTruncate();
    },
    onWait: onPartialResults && (() => onPartialResults(candidates.sortAndTruncate())),
  });
  return candidates.sortAndTruncate();
}
