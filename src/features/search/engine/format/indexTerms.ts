import type { IndexedPlace } from "./indexedPlace.types";
import { splitWords } from "../text/splitWords";

/** What a term is to an entry. Stored in 3 bits. When a term has two roles, the lower is kept. */
export const TERM_ROLES = {
  firstNameWord: 0,
  nameWord: 1,
  houseNumber: 2,
  descriptor: 3,
  street: 4,
  locality: 5,
} as const;
export type TermRole = (typeof TERM_ROLES)[keyof typeof TERM_ROLES];

/** The categories whose name in a query moves the search, and how far each extends. */
export const TOWN_RADII_M: Readonly<Record<string, number | undefined>> = {
  city: 15_000,
  town: 6_000,
  village: 3_000,
  neighborhood: 2_000,
  island: 15_000,
};

/** One searchable name of a place. */
interface IndexEntry {
  /** The number of characters in the name's words. */
  nameLength: number;
  rolesByTerm: Map<string, TermRole>;
}

export const TOWN_TERM_MARKER = "$";

const UMLAUT_SPELLINGS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", å: "aa", ø: "oe" };

export function getCategoryTerm(categoryId: string): string {
  return `#${categoryId}`;
}

export function getTownTerm(nameWords: readonly string[]): string {
  return TOWN_TERM_MARKER + nameWords.join("");
}

/** Returns other spellings of the words in `name`: "montecarlo", "mcdonalds", "muenchen". */
function getSpellingVariants(name: string): string[] {
  const joinedWords = name
    .split(/\s+/)
    .filter((chunk) => /[-'’.&]./.test(chunk))
    .map((chunk) => splitWords(chunk).join(""));
  const withoutUmlauts = name.toLowerCase().replace(/[äöüåø]/g, (char) => UMLAUT_SPELLINGS[char]);
  return withoutUmlauts === name.toLowerCase()
    ? joinedWords
    : [...joinedWords, ...splitWords(withoutUmlauts)];
}

/** Returns one term per number in the tag: "12 A" is "12a", and "12-14" is "12" and "14". */
function getHouseNumberTerms(houseNumber: string): string[] {
  return splitWords(houseNumber)
    .join(" ")
    .replace(/ (?=\D)/g, "")
    .split(" ");
}

function addTerms(entry: IndexEntry, terms: readonly string[], role: TermRole): void {
  for (const term of terms) {
    if (term !== "" && !entry.rolesByTerm.has(term)) entry.rolesByTerm.set(term, role);
  }
}

function createNameEntries({ names, place }: IndexedPlace): IndexEntry[] {
  const entriesByName = new Map<string, IndexEntry>();
  for (const name of names) {
    const words = splitWords(name);
    const key = words.join(" ");
    if (words.length === 0 || entriesByName.has(key)) continue;

    const entry: IndexEntry = { nameLength: words.join("").length, rolesByTerm: new Map() };
    addTerms(entry, [words[0]], TERM_ROLES.firstNameWord);
    addTerms(entry, [...words, ...getSpellingVariants(name)], TERM_ROLES.nameWord);
    if (TOWN_RADII_M[place.category]) addTerms(entry, [getTownTerm(words)], TERM_ROLES.descriptor);
    entriesByName.set(key, entry);
  }
  return [...entriesByName.values()];
}

function createUnnamedEntry({ houseNumber }: IndexedPlace): IndexEntry {
  const terms = houseNumber ? getHouseNumberTerms(houseNumber) : [""];
  const entry: IndexEntry = { nameLength: terms[0].length, rolesByTerm: new Map() };
  addTerms(entry, terms, TERM_ROLES.houseNumber);
  return entry;
}

/** Returns one entry per distinct name of the place, or a single entry when it has none. */
export function createIndexEntries(indexedPlace: IndexedPlace): IndexEntry[] {
  const {
    place,
    extraCategoryIds = [],
    descriptors = [],
    street = "",
    locality = "",
  } = indexedPlace;
  const descriptorTerms = [
    ...[place.category, ...extraCategoryIds].map(getCategoryTerm),
    ...descriptors.flatMap(splitWords),
  ];
  const streetTerms = [...splitWords(street), ...getSpellingVariants(street)];
  const localityTerms = [...splitWords(locality), ...getSpellingVariants(locality)];

  const entries = createNameEntries(indexedPlace);
  if (entries.length === 0) entries.push(createUnnamedEntry(indexedPlace));
  for (const entry of entries) {
    addTerms(entry, descriptorTerms, TERM_ROLES.descriptor);
    addTerms(entry, streetTerms, TERM_ROLES.street);
    addTerms(entry, localityTerms, TERM_ROLES.locality);
  }
  return entries;
}
