import { findWordMatches, MAX_UNMATCHED_WORD_COUNT, type WordMatches } from "./findWordMatches";
import type { QueryWord } from "./parseQuery";
import { TERM_ROLES } from "../format/indexTerms";
import type { PlaceTile } from "../format/placeTile";

/** How much a query word counts in each role, indexed by `TermRole`. */
const ROLE_WEIGHTS = [1, 1, 1, 0.8, 0.75, 0.75];

const NAME_ROLES = (1 << TERM_ROLES.firstNameWord) | (1 << TERM_ROLES.nameWord);
const SELF_SUFFICIENT_ROLES = NAME_ROLES | (1 << TERM_ROLES.descriptor);
const ADDRESS_ROLES = (1 << TERM_ROLES.houseNumber) | (1 << TERM_ROLES.street);

/** A match may ignore one word in a query, if that word has at most this share of the weight. */
const MAX_UNMATCHED_SHARE = 0.4;
const UNMATCHED_WORD_FACTOR = 0.75;
const MIN_QUALIFIED_QUALITY = 0.76;

// The parts of a text score, which add up to 1.
const BASE_WEIGHT = 0.6;
const COVERAGE_WEIGHT = 0.22;
const WHOLE_NAME_WEIGHT = 0.12;
const NAME_START_WEIGHT = 0.06;

export interface TextMatch {
  /** In (0, 1]; 1 when the query is exactly the name. */
  score: number;
  /** Every query word matched a word of the name. */
  isInName: boolean;
  /** `isInName`, and the query covers all of the name. */
  isWholeName: boolean;
  /** The query's first word matched the name's first word. */
  startsName: boolean;
  /** Every query word matched, in any role. */
  hasAllWords: boolean;
  /** Every query word matched closely, and some as the category, the street or the town. */
  isQualified: boolean;
}

function sumWeights(words: readonly WordMatches[]): number {
  return words.reduce((sum, word) => sum + word.weight, 0);
}

/** Sums, for each entry of a tile, the best match of each query word. */
class EntryTotals {
  readonly entryIndexes: number[] = [];
  readonly wordCounts: Uint8Array;
  readonly weights: Uint16Array;
  readonly weightedQualities: Float32Array;
  readonly nameCharCounts: Float32Array;
  /** Bit sets of `TermRole`. */
  readonly roles: Uint8Array;
  readonly nameStartFlags: Uint8Array;

  private readonly tile: PlaceTile;
  // The best match so far of the word that `addWord` is processing.
  private readonly bestQualities: Float32Array;
  private readonly bestCharCounts: Float32Array;
  private readonly bestRoles: Uint8Array;

  constructor(tile: PlaceTile) {
    const { entryCount } = tile;
    this.tile = tile;
    this.wordCounts = new Uint8Array(entryCount);
    this.weights = new Uint16Array(entryCount);
    this.weightedQualities = new Float32Array(entryCount);
    this.nameCharCounts = new Float32Array(entryCount);
    this.roles = new Uint8Array(entryCount);
    this.nameStartFlags = new Uint8Array(entryCount);
    this.bestQualities = new Float32Array(entryCount);
    this.bestCharCounts = new Float32Array(entryCount);
    this.bestRoles = new Uint8Array(entryCount);
  }

  addWord({ matches, weight }: WordMatches, isFirstWord: boolean): void {
    const { bestQualities, bestCharCounts, bestRoles } = this;
    const { dictionary, nameLengths } = this.tile;
    const matchedIndexes: number[] = [];
    for (const { termIndex, quality, charCount } of matches) {
      const termLength = dictionary.getTermLength(termIndex);
      this.tile.visitPostings(termIndex, (entryIndex, role) => {
        const roleQuality = quality * ROLE_WEIGHTS[role];
        if (roleQuality <= bestQualities[entryIndex]) return;
        if (bestQualities[entryIndex] === 0) matchedIndexes.push(entryIndex);
        bestQualities[entryIndex] = roleQuality;
        bestCharCounts[entryIndex] = role <= TERM_ROLES.houseNumber ? charCount : 0;
        // A joined spelling, such as "mcdonalds" for "McDonald's", is not indexed as the first word.
        const isJoinedName = role === TERM_ROLES.nameWord && termLength === nameLengths[entryIndex];
        bestRoles[entryIndex] = isJoinedName ? TERM_ROLES.firstNameWord : role;
      });
    }

    for (const entryIndex of matchedIndexes) {
      const role = bestRoles[entryIndex];
      if (this.wordCounts[entryIndex]++ === 0) this.entryIndexes.push(entryIndex);
      this.weights[entryIndex] += weight;
      this.weightedQualities[entryIndex] += weight * bestQualities[entryIndex];
      this.nameCharCounts[entryIndex] += bestCharCounts[entryIndex];
      this.roles[entryIndex] |= 1 << role;
      if (isFirstWord && role === TERM_ROLES.firstNameWord) this.nameStartFlags[entryIndex] = 1;
      bestQualities[entryIndex] = 0;
    }
  }
}

/**
 * Calls `onMatch` for each entry of `tile` that matches `queryWords` in any order. A street or locality
 * alone is no match: an entry needs its name, a descriptor, or its house number with its street.
 */
export function matchEntries(
  tile: PlaceTile,
  queryWords: readonly QueryWord[],
  onMatch: (entryIndex: number, match: TextMatch) => void,
): void {
  const words = findWordMatches(tile.dictionary, queryWords);
  if (!words) return;
  const minWordCount = words.length - MAX_UNMATCHED_WORD_COUNT;
  const queryWeight = sumWeights(words);
  const minWeight = queryWeight * (1 - MAX_UNMATCHED_SHARE);
  if (sumWeights(words.filter(({ matches }) => matches.length > 0)) < minWeight) return;

  const totals = new EntryTotals(tile);
  words.forEach((word, index) => totals.addWord(word, index === 0));

  for (const entryIndex of totals.entryIndexes) {
    if (totals.wordCounts[entryIndex] < minWordCount) continue;
    if (totals.weights[entryIndex] < minWeight) continue;
    const roles = totals.roles[entryIndex];
    const isAddress = (roles & ADDRESS_ROLES) === ADDRESS_ROLES;
    if (!isAddress && (roles & SELF_SUFFICIENT_ROLES) === 0) continue;

    // Two query words can match the same name word, so an excess also lowers the coverage.
    const charCount = Math.round(totals.nameCharCounts[entryIndex]);
    const nameLength = tile.nameLengths[entryIndex];
    const coverage = Math.min(charCount, nameLength) / Math.max(charCount, nameLength, 1);

    const hasAllWords = totals.wordCounts[entryIndex] === words.length;
    const isInName = hasAllWords && (roles & ~NAME_ROLES) === 0;
    const isWholeName = isInName && coverage === 1;
    const isWholeAddress = isAddress && hasAllWords && coverage === 1;
    const startsName = totals.nameStartFlags[entryIndex] === 1;
    const quality = totals.weightedQualities[entryIndex] / queryWeight;
    const isQualified = hasAllWords && !isInName && quality >= MIN_QUALIFIED_QUALITY;
    const nameFit =
      BASE_WEIGHT +
      COVERAGE_WEIGHT * coverage +
      (isWholeName || isWholeAddress ? WHOLE_NAME_WEIGHT : 0) +
      (startsName || isWholeAddress ? NAME_START_WEIGHT : 0);
    const score = quality * nameFit * (hasAllWords ? 1 : UNMATCHED_WORD_FACTOR);
    onMatch(entryIndex, { score, isInName, isWholeName, startsName, hasAllWords, isQualified });
  }
}
