import { findTermMatches, type TermLookup, type TermMatch } from "./findTermMatches";
import type { QueryWord } from "./parseQuery";
import type { TermDictionary } from "../format/TermDictionary";

export const MAX_UNMATCHED_WORD_COUNT = 1;

const MIN_COMPOUND_LENGTH = 6;
const MIN_COMPOUND_PART_LENGTH = 2;
const COMPOUND_PART_QUALITY = 0.85;

/** The terms of one tile that satisfy one query word. */
export interface WordMatches {
  /** How much the word counts in the query; a longer word says more. */
  weight: number;
  matches: TermMatch[];
}

function createWordMatches(text: string, matches: TermMatch[]): WordMatches {
  return { weight: text.length + 2, matches };
}

/** Reads `text` as two terms with the space between them dropped. Returns null if it is not. */
function splitCompound(dictionary: TermDictionary, text: string): WordMatches[] | null {
  if (text.length < MIN_COMPOUND_LENGTH) return null;
  const lastSplitIndex = text.length - MIN_COMPOUND_PART_LENGTH;
  for (let splitIndex = lastSplitIndex; splitIndex >= MIN_COMPOUND_PART_LENGTH; splitIndex--) {
    const parts = [text.slice(0, splitIndex), text.slice(splitIndex)];
    if (parts.some((part) => dictionary.findTerm(part) === -1)) continue;
    return parts.map((part) => {
      const match = {
        termIndex: dictionary.findTerm(part),
        quality: COMPOUND_PART_QUALITY,
        charCount: part.length,
        isPrefix: false,
      };
      return createWordMatches(part, [match]);
    });
  }
  return null;
}

/**
 * Returns the matching terms of each word. A word is no prefix of a term that another word spells
 * out: in "valley v", the "v" must find "view". A word without matches may become two words.
 * Returns null when too many words match nothing.
 */
export function findWordMatches(
  dictionary: TermDictionary,
  words: readonly QueryWord[],
): WordMatches[] | null {
  const spelledTermIndexes = new Set(words.map(({ text }) => dictionary.findTerm(text)));
  // A lookup that spans several words runs once.
  const matchesByLookup = new Map<TermLookup, TermMatch[]>();

  function findMatches(lookup: TermLookup): TermMatch[] {
    const matches =
      matchesByLookup.get(lookup) ??
      findTermMatches(dictionary, lookup).filter(
        ({ termIndex, isPrefix }) => !isPrefix || !spelledTermIndexes.has(termIndex),
      );
    matchesByLookup.set(lookup, matches);
    return matches;
  }

  const wordMatches: WordMatches[] = [];
  let unmatchedCount = 0;
  for (const { text, lookups } of words) {
    const matches = lookups.flatMap(findMatches);
    const parts = matches.length === 0 ? splitCompound(dictionary, text) : null;
    if (matches.length === 0 && !parts && ++unmatchedCount > MAX_UNMATCHED_WORD_COUNT) return null;
    wordMatches.push(...(parts ?? [createWordMatches(text, matches)]));
  }
  return wordMatches;
}
