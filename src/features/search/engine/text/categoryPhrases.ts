import {
  CATEGORIES,
  type CategoryGroup,
  type CategoryId,
} from "@/src/features/place/constants/categories";

import { splitWords } from "./splitWords";

const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];

function getCategoriesInGroup(group: CategoryGroup): CategoryId[] {
  return CATEGORY_IDS.filter((id) => CATEGORIES[id].group === group);
}

/** Comma-separated phrases and the categories that they stand for. Labels need no entry. */
const SYNONYMS: [phrases: string, categoryIds: CategoryId[]][] = [
  ["food, eat, lunch, dinner", getCategoriesInGroup("food")],
  [
    "landmark, sight, sightseeing",
    ["attraction", "museum", "castle", "monument", "historicSite", "viewpoint", "zoo"],
  ],
  ["shop, store, shopping", getCategoriesInGroup("shopping")],
  ["accommodation, lodging", getCategoriesInGroup("lodging")],
  ["atm, cashpoint, cash, cash dispenser, bancomat", ["atm"]],
  ["fuel, petrol, gas, diesel, petrol station, gas station, filling station", ["fuel"]],
  ["charger, charging, charging station, ev charger, ev charging", ["charging"]],
  ["parking, parking lot, parking garage", ["parking"]],
  ["coffee, coffee shop", ["cafe"]],
  ["takeaway, takeout", ["fastFood"]],
  ["bar, pub, drinks, beer", ["bar", "pub"]],
  ["gelato", ["iceCream"]],
  ["grocery, grocery store", ["supermarket", "convenience"]],
  ["mall, shopping mall, shopping center", ["shoppingCenter"]],
  ["clothes, clothing", ["clothes"]],
  ["bookstore", ["bookshop"]],
  ["bike shop", ["bicycleShop"]],
  ["hairdresser, barber, hair salon", ["hairdresser"]],
  ["bureau de change, money exchange", ["currencyExchange"]],
  ["car rental", ["carRental"]],
  ["bike rental, bicycle rental", ["bicycleRental"]],
  ["taxi", ["taxi"]],
  ["bus", ["busStop", "busStation"]],
  ["tram", ["tramStop"]],
  ["metro, subway station, underground", ["metroStation"]],
  ["train, train station", ["trainStation"]],
  ["station", ["trainStation", "metroStation", "busStation"]],
  ["ferry", ["ferryTerminal"]],
  ["castle, palace", ["castle"]],
  ["worship", ["placeOfWorship"]],
  ["theater", ["theater"]],
  ["movie theater", ["cinema"]],
  ["zoo", ["zoo"]],
  ["fitness", ["gym"]],
  ["pool", ["swimmingPool"]],
  ["chemist, drugstore", ["pharmacy"]],
  ["doctor, clinic, gp", ["doctor"]],
  ["toilet, public toilet, wc, restroom, bathroom, loo", ["toilets"]],
  ["mailbox", ["postBox"]],
  ["police station", ["police"]],
  ["motel, guest house", ["hotel"]],
  ["camping, campground", ["campsite"]],
];

function getPlural(phrase: string): string {
  return /[^aeiou]y$/.test(phrase)
    ? `${phrase.slice(0, -1)}ies`
    : phrase.replace(/(ch|s|x)$/, "$1e") + "s";
}

function createPhraseTable(): Map<string, CategoryId[]> {
  const labels = CATEGORY_IDS.filter((id) => CATEGORIES[id].group !== "location").map(
    (id): [string, CategoryId[]] => [CATEGORIES[id].label, [id]],
  );
  const table = new Map<string, CategoryId[]>();
  for (const [phrases, categoryIds] of [...labels, ...SYNONYMS]) {
    for (const phrase of phrases.split(",")) {
      const joinedWords = splitWords(phrase).join("");
      table.set(joinedWords, categoryIds).set(getPlural(joinedWords), categoryIds);
    }
  }
  return table;
}

/** The keys are a phrase's words joined without spaces, so "cash point" equals "cashpoint". */
export const CATEGORY_IDS_BY_PHRASE: ReadonlyMap<string, CategoryId[]> = createPhraseTable();
