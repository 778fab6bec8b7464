/** The terms at indexes [start, end). */
interface TermRange {
  start: number;
  end: number;
}

/** Terms that start with a character below this one are markers, which no typo can produce. */
const FIRST_WORD_CHAR_CODE = "0".charCodeAt(0);

/**
 * Sorted, distinct terms in two typed arrays, searched like a trie: the terms that share a prefix
 * form a range, and each further character narrows it by binary search.
 */
export class TermDictionary {
  /** The UTF-16 code units of all terms. */
  readonly chars: Uint16Array;
  /** Term `i` is `chars[offsets[i], offsets[i + 1])`. */
  readonly offsets: Uint32Array;

  constructor(chars: Uint16Array, offsets: Uint32Array) {
    this.chars = chars;
    this.offsets = offsets;
  }

  /** `sortedTerms` must be distinct and in code unit order, the default order of `sort`. */
  static fromSortedTerms(sortedTerms: readonly string[]): TermDictionary {
    const text = sortedTerms.join("");
    const chars = new Uint16Array(text.length).map((_, index) => text.charCodeAt(index));
    const offsets = new Uint32Array(sortedTerms.length + 1);
    sortedTerms.forEach((term, index) => (offsets[index + 1] = offsets[index] + term.length));
    return new TermDictionary(chars, offsets);
  }

  getTermLength(termIndex: number): number {
    return this.offsets[termIndex + 1] - this.offsets[termIndex];
  }

  /** Returns the index of `term`, or -1. */
  findTerm(term: string): number {
    const range = this.findPrefix(term);
    return range && this.getTermLength(range.start) === term.length ? range.start : -1;
  }

  /** Returns the terms that start with `prefix`. A term equal to `prefix` is the first of them. */
  findPrefix(prefix: string): TermRange | null {
    return this.narrowByText(this.getFullRange(), 0, prefix, 0);
  }

  /**
   * Calls `onMatch` with each prefix that is one edit from `text`: a character added, dropped or
   * changed, or two neighbors swapped. It receives the prefix's terms and its length.
   */
  findPrefixesWithTypo(text: string, onMatch: (range: TermRange, length: number) => void): void {
    const matchSuffix = (range: TermRange | null, depth: number, textIndex: number) => {
      const matchedRange = range && this.narrowByText(range, depth, text, textIndex);
      if (matchedRange) onMatch(matchedRange, depth + text.length - textIndex);
    };

    // `range` holds the terms that start with the first `depth` characters of `text`.
    let range: TermRange | null = this.getFullRange();
    for (let depth = 0; range && depth <= text.length; depth++) {
      const charCode = text.charCodeAt(depth);
      const isInsideText = depth < text.length;

      if (isInsideText) matchSuffix(range, depth, depth + 1);
      if (depth + 1 < text.length && text[depth] !== text[depth + 1]) {
        const swappedPair = text[depth + 1] + text[depth];
        matchSuffix(this.narrowByText(range, depth, swappedPair, 0), depth + 2, depth + 2);
      }

      let start = this.findLowerBound(range.start, range.end, depth, FIRST_WORD_CHAR_CODE);
      while (start < range.end) {
        const branchCharCode = this.getCharCode(start, depth);
        const end = this.findLowerBound(start, range.end, depth, branchCharCode + 1);
        if (branchCharCode !== charCode) {
          matchSuffix({ start, end }, depth + 1, depth);
          if (isInsideText) matchSuffix({ start, end }, depth + 1, depth + 1);
        }
        start = end;
      }

      range = isInsideText ? this.narrowByText(range, depth, text[depth], 0) : null;
    }
  }

  private getFullRange(): TermRange {
    return { start: 0, end: this.offsets.length - 1 };
  }

  /** Returns -1 past the end of the term, which sorts a term before its extensions. */
  private getCharCode(termIndex: number, depth: number): number {
    const charIndex = this.offsets[termIndex] + depth;
    return charIndex < this.offsets[termIndex + 1] ? this.chars[charIndex] : -1;
  }

  /** Returns the first index in [start, end] whose character at `depth` is at least `charCode`. */
  private findLowerBound(start: number, end: number, depth: number, charCode: number): number {
    const { chars, offsets } = this;
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      // `getCharCode`, inlined: this loop is most of a search's time, and Hermes has no JIT.
      const charIndex = offsets[middle] + depth;
      if (charIndex >= offsets[middle + 1] || chars[charIndex] < charCode) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Keeps the terms of `range` that continue at `depth` with `text.slice(textIndex)`. */
  private narrowByText(
    range: TermRange,
    depth: number,
    text: string,
    textIndex: number,
  ): TermRange | null {
    let { start, end } = range;
    for (let offset = 0; textIndex + offset < text.length; offset++) {
      const charCode = text.charCodeAt(textIndex + offset);
      start = this.findLowerBound(start, end, depth + offset, charCode);
      if (start === end || this.getCharCode(start, depth + offset) !== charCode) return null;
      end = this.findLowerBound(start + 1, end, depth + offset, charCode + 1);
    }
    return start < end ? { start, end } : null;
  }
}
