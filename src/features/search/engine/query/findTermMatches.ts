import type { TermDictionary } from "../format/TermDictionary";

const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_TYPO_LENGTH = 5;
/** A typo costs as much as this many missing characters, so it weighs more in a short word. */
const TYPO_COST = 1.5;
const MAX_TYPO_QUALITY = 0.8;
const PREFIX_TYPO_FACTOR = 0.9;

export interface TermLookup {
  text: string;
  /** The quality, in (0, 1], of a term equal to `text`. */
  quality: number;
  /** Multiplies `quality` for a term that only starts with `text`; 0 disables prefix matches. */
  prefixQuality: number;
  allowsTypo: boolean;
  /** The number of query words that `text` stands for. */
  wordCount: number;
}

export interface TermMatch {
  termIndex: number;
  quality: number;
  /** The number of the term's characters that one query word accounts for. */
  charCount: number;
  isPrefix: boolean;
}

/** Returns the terms that satisfy `lookup`. A term may appear more than once. */
export function findTermMatches(dictionary: TermDictionary, lookup: TermLookup): TermMatch[] {
  const { text, quality, prefixQuality, allowsTypo, wordCount } = lookup;
  const matches: TermMatch[] = [];

  const addRange = (
    start: number,
    end: number,
    length: number,
    wholeTermQuality: number,
    prefixFactor: number,
  ) => {
    const charCount = length / wordCount;
    const hasWholeTerm = dictionary.getTermLength(start) === length;
    if (hasWholeTerm)
      matches.push({ termIndex: start, quality: wholeTermQuality, charCount, isPrefix: false });
    if (prefixFactor === 0) return;
    for (let termIndex = hasWholeTerm ? start + 1 : start; termIndex < end; termIndex++) {
      matches.push({
        termIndex,
        quality: wholeTermQuality * prefixFactor,
        charCount,
        isPrefix: true,
      });
    }
  };

  const range = dictionary.findPrefix(text);
  if (range) addRange(range.start, range.end, text.length, quality, prefixQuality);

  if (allowsTypo && text.length >= MIN_TYPO_LENGTH) {
    const typoQuality = quality * Math.min(MAX_TYPO_QUALITY, 1 - TYPO_COST / text.length);
    const prefixFactor =
      text.length >= MIN_PREFIX_TYPO_LENGTH ? prefixQuality * PREFIX_TYPO_FACTOR : 0;
    dictionary.findPrefixesWithTypo(text, ({ start, end }, length) =>
      addRange(start, end, length, typoQuality, prefixFactor),
    );
  }
  return matches;
}
