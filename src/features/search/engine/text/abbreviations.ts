import { splitWords } from "./splitWords";

/** Each word of a group matches the other words of that group, in a query or in a name. */
// prettier-ignore
const EQUIVALENT_WORD_GROUPS = [
  "north n", "south s", "east e", "west w",
  "northeast ne", "northwest nw", "southeast se", "southwest sw",
  "first 1st", "second 2nd", "third 3rd", "fourth 4th", "fifth 5th",
  "sixth 6th", "seventh 7th", "eighth 8th", "ninth 9th", "tenth 10th",
  "street st str", "road rd", "avenue av ave", "boulevard bd blvd bvd boul", "drive dr",
  "lane ln", "court ct", "place pl", "square sq", "terrace ter terr", "crescent cres",
  "highway hwy", "parkway pkwy", "freeway fwy", "expressway expy", "circle cir", "alley aly",
  "gardens gdns", "heights hts", "park pk", "point pt", "mount mt", "fort ft", "bridge br",
  "centre center ctr", "theatre theater", "harbour harbor", "station stn", "building bldg",
  "international intl", "national natl", "junior jr", "doctor doktor docteur dr",
  "saint st", "sainte ste", "sankt st", "san s", "santa sta", "santo sto",
  "rue r", "route rte", "chemin ch", "impasse imp", "faubourg fbg", "premier 1er",
  "straße str", "platz pl", "bahnhof bf bhf", "hauptbahnhof hbf",
  "calle c", "avenida av avda", "plaza pl pza", "paseo po", "carretera ctra", "rua r",
  "viale vle", "piazza pza", "corso cso", "ulica ul", "aleja al", "náměstí nam",
  "улица ул", "проспект пр просп пркт", "переулок пер", "площадь пл", "бульвар бул бр",
  "шоссе ш", "набережная наб", "проезд пр", "вулиця вул",
].map(splitWords);

export function getEquivalentWords(word: string): string[] {
  return EQUIVALENT_WORD_GROUPS.filter((group) => group.includes(word))
    .flat()
    .filter((otherWord) => otherWord !== word);
}

/** For each short name of a country, the word that identifies the country's indexed name. */
export const COUNTRY_WORDS_BY_ALIAS: ReadonlyMap<string, string> = new Map([
  ["uk", "kingdom"],
  ["england", "kingdom"],
  ["scotland", "kingdom"],
  ["wales", "kingdom"],
  ["us", "states"],
  ["usa", "states"],
  ["uae", "emirates"],
]);
