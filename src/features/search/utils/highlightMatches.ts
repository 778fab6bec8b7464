import { splitWords } from "../engine/text/splitWords";

const WORD = /[\p{L}\p{M}\p{N}]+/gu;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function foldText(text: string): string {
  return splitWords(text).join("");
}

/** Returns the longest prefix of `word` that equals one of `foldedTerms` once folded. */
function findMatchedPrefix(word: string, foldedTerms: readonly string[]): string {
  for (let length = word.length; length > 0; length--) {
    const prefix = word.slice(0, length);
    if (foldedTerms.includes(foldText(prefix))) return prefix;
  }
  return "";
}

/** Splits `name` at the word prefixes that `queryText` contains, ignoring case and accents. */
export function splitAtMatches(name: string, queryText: string): TextSegment[] {
  const foldedTerms = (queryText.match(WORD) ?? []).map(foldText);
  const segments: TextSegment[] = [];
  let endIndex = 0;

  for (const { 0: word, index } of name.matchAll(WORD)) {
    const prefix = findMatchedPrefix(word, foldedTerms);
    if (!prefix) continue;
    segments.push(
      { text: name.slice(endIndex, index), isMatch: false },
      { text: prefix, isMatch: true },
    );
    endIndex = index + prefix.length;
  }
  segments.push({ text: name.slice(endIndex), isMatch: false });
  return segments.filter((segment) => segment.text);
}
