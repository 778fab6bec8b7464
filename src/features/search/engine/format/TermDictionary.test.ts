import fc from "fast-check";

import { TermDictionary } from "./TermDictionary";

const ALPHABET = ["a", "b", "c"];
const word = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 1, maxLength: 5 });
const sortedTerms = fc
  .uniqueArray(word, { maxLength: 60, size: "max" })
  .map((terms) => terms.sort());

function listEdits(text) {
  const edits = new Set();
  for (let index = 0; index <= text.length; index++) {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    edits.add(head + tail.slice(1));
    if (tail.length > 1) edits.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const char of ALPHABET) edits.add(head + char + tail).add(head + char + tail.slice(1));
  }
  edits.delete(text);
  return edits;
}

function findTermsWithTypo(terms, text) {
  const dictionary = TermDictionary.fromSortedTerms(terms);
  const found = new Set();
  dictionary.findPrefixesWithTypo(text, ({ start }, length) => {
    if (dictionary.getTermLength(start) === length) found.add(terms[start]);
  });
  return [...found].sort();
}

describe("TermDictionary", () => {
  it("finds the index of exactly the terms that it holds", () => {
    fc.assert(
      fc.property(sortedTerms, word, (terms, text) => {
        expect(TermDictionary.fromSortedTerms(terms).findTerm(text)).toBe(terms.indexOf(text));
      }),
      { seed: 1 },
    );
  });

  it("finds the terms that start with a prefix", () => {
    fc.assert(
      fc.property(sortedTerms, word, (terms, prefix) => {
        const range = TermDictionary.fromSortedTerms(terms).findPrefix(prefix);
        const found = range ? terms.slice(range.start, range.end) : [];
        expect(found).toEqual(terms.filter((term) => term.startsWith(prefix)));
      }),
      { seed: 1 },
    );
  });

  it("finds exactly the terms that are one edit away", () => {
    fc.assert(
      fc.property(sortedTerms, word, (terms, text) => {
        const edits = listEdits(text);
        expect(findTermsWithTypo(terms, text)).toEqual(terms.filter((term) => edits.has(term)));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("never turns a word into a marker term by a typo", () => {
    expect(findTermsWithTypo(["#atm", "$atm"], "atm")).toEqual([]);
  });
});
