import { findTermMatches, type TermLookup } from "./findTermMatches";
import { getCategoryTerm } from "../format/indexTerms";
import { TermDictionary } from "../format/TermDictionary";
import { COUNTRY_WORDS_BY_ALIAS, getEquivalentWords } from "../text/abbreviations";
import { CATEGORY_IDS_BY_PHRASE } from "../text/categoryPhrases";
import { splitWords } from "../text/splitWords";

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_CATEGORY_PREFIX_LENGTH = 3;
const MIN_CATEGORY_TYPO_LENGTH = 5;
const MIN_SHORTENED_WORD_LENGTH = 3;
const LAST_PREFIX_QUALITY = 0.95;
const EARLIER_PREFIX_QUALITY = 0.8;
const EQUIVALENT_WORD_QUALITY = 0.97;
const JOINED_WORDS_QUALITY = 0.97;

/** Every search prefers near places, so these phrases add nothing: "nearest Lidl to me". */
const PROXIMITY_PHRASES =
  /^(the )?(nearest|closest) |\bnearby\b|\b(near|around|close to|next to|to) (me|here)$/g;
const PREPOSITIONS = new Set(["in", "at", "near", "around", "to"]);

const CATEGORY_PHRASES = [...CATEGORY_IDS_BY_PHRASE.keys()].sort();
const CATEGORY_PHRASE_DICTIONARY = TermDictionary.fromSortedTerms(CATEGORY_PHRASES);

/** Consecutive words of a query, at indexes [start, end). */
interface WordSpan {
  start: number;
  end: number;
}

/** One word of a query, with every lookup that can satisfy it. */
export interface QueryWord {
  text: string;
  lookups: TermLookup[];
}

/** Returns the words of `text` without its proximity phrases, unless it has no other word. */
export function splitQueryWords(text: string): string[] {
  const words = splitWords(text);
  return words.join(" ").replace(PROXIMITY_PHRASES, "").match(/\S+/g) ?? words;
}

/** Removes the words that link a query to a town: "pizza in Sliema". */
export function removePrepositions(words: readonly string[]): string[] {
  return words.filter((word) => !PREPOSITIONS.has(word));
}

/** Returns every span of up to three words. */
export function getWordSpans(wordCount: number): WordSpan[] {
  const spans: WordSpan[] = [];
  for (let start = 0; start < wordCount; start++) {
    const maxEnd = Math.min(wordCount, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) spans.push({ start, end });
  }
  return spans;
}

/** Returns the categories that `words` name as a whole, or null when they name none. */
export function parseCategoryIds(words: readonly string[]): string[] | null {
  return CATEGORY_IDS_BY_PHRASE.get(removePrepositions(words).join("")) ?? null;
}

function createExactLookup(text: string, quality: number, wordCount: number): TermLookup {
  return { text, quality, wordCount, prefixQuality: 0, allowsTypo: false };
}

function createTextLookup(text: string, wordCount: number, isLast: boolean): TermLookup {
  const isNumber = /^\d/.test(text);
  // The last word is usually still being typed; an earlier one is seldom shortened.
  const canBeShortened = !isNumber && text.length >= MIN_SHORTENED_WORD_LENGTH;
  const prefixQuality = isLast ? LAST_PREFIX_QUALITY : canBeShortened ? EARLIER_PREFIX_QUALITY : 0;
  const quality = wordCount === 1 ? 1 : JOINED_WORDS_QUALITY;
  return { text, quality, wordCount, prefixQuality, allowsTypo: !isNumber && wordCount === 1 };
}

function createCategoryLookups(textLookup: TermLookup): TermLookup[] {
  const { length } = textLookup.text;
  const phraseMatches = findTermMatches(CATEGORY_PHRASE_DICTIONARY, {
    ...textLookup,
    prefixQuality: length >= MIN_CATEGORY_PREFIX_LENGTH ? textLookup.prefixQuality : 0,
    // "metro" is no misspelling of "petrol".
    allowsTypo: length >= MIN_CATEGORY_TYPO_LENGTH && !CATEGORY_IDS_BY_PHRASE.has(textLookup.text),
  });

  const qualitiesByCategory = new Map<string, number>();
  for (const { termIndex, quality } of phraseMatches) {
    const phrase = CATEGORY_PHRASES[termIndex];
    // With another first letter it is usually another word: "light" is no misspelling of "sight".
    if (phrase[0] !== textLookup.text[0]) continue;
    for (const id of CATEGORY_IDS_BY_PHRASE.get(phrase) ?? []) {
      qualitiesByCategory.set(id, Math.max(quality, qualitiesByCategory.get(id) ?? 0));
    }
  }
  return [...qualitiesByCategory].map(([id, quality]) =>
    createExactLookup(getCategoryTerm(id), quality, textLookup.wordCount),
  );
}

/** Only the last of several words can be a country: "london uk". */
function getAlternativeWords(words: readonly string[], index: number): string[] {
  const canBeCountry = index > 0 && index === words.length - 1;
  const countryWord = canBeCountry ? COUNTRY_WORDS_BY_ALIAS.get(words[index]) : undefined;
  return countryWord ? [countryWord] : getEquivalentWords(words[index]);
}

/**
 * Lists the lookups of each word: the word itself, its abbreviations, the word joined with its
 * neighbors ("goethe str" finds "Goethestraße") and the categories that any of these name.
 */
export function parseQueryWords(words: readonly string[]): QueryWord[] {
  const queryWords = words.map((text, index) => ({
    text,
    lookups: getAlternativeWords(words, index).map((word) =>
      createExactLookup(word, EQUIVALENT_WORD_QUALITY, 1),
    ),
  }));

  for (const { start, end } of getWordSpans(words.length)) {
    const text = words.slice(start, end).join("");
    // Joining "1" and "2" would find house number 12.
    if (end - start > 1 && /^\d+$/.test(text)) continue;
    const textLookup = createTextLookup(text, end - start, end === words.length);
    const spanLookups = [textLookup, ...createCategoryLookups(textLookup)];
    for (const { lookups } of queryWords.slice(start, end)) lookups.push(...spanLookups);
  }
  return queryWords;
}
