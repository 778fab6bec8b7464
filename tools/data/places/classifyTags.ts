import type { CategoryId } from "@/src/features/place/constants/categories";

import type { OsmTags } from "../osm/osm.types";
import { splitTagValues } from "../osm/splitTagValues";

/** For each category, the space-separated values of one OpenStreetMap key. "*" is any value. */
type Rule = [key: string, valuesByCategory: Partial<Record<CategoryId, string>>];

/** The first rule that matches gives the category, so specific tags precede general ones. */
const RULES: Rule[] = [
  [
    "place",
    {
      city: "city",
      town: "town",
      village: "village hamlet",
      neighborhood: "borough suburb quarter neighbourhood",
      region: "country state province region district county municipality",
      island: "island islet archipelago",
      square: "square",
    },
  ],
  ["aeroway", { airport: "aerodrome terminal" }],
  ["station", { metroStation: "subway" }],
  ["railway", { trainStation: "station halt", tramStop: "tram_stop" }],
  ["aerialway", { cableCar: "station" }],
  [
    "amenity",
    {
      restaurant: "restaurant food_court",
      cafe: "cafe",
      fastFood: "fast_food",
      bar: "bar",
      pub: "pub biergarten",
      iceCream: "ice_cream",
      market: "marketplace",
      atm: "atm",
      bank: "bank",
      currencyExchange: "bureau_de_change",
      fuel: "fuel",
      charging: "charging_station",
      parking: "parking",
      carRental: "car_rental car_sharing",
      carService: "car_wash",
      bicycleRental: "bicycle_rental",
      taxi: "taxi",
      busStation: "bus_station",
      ferryTerminal: "ferry_terminal",
      gallery: "arts_centre",
      placeOfWorship: "place_of_worship monastery",
      theater: "theatre concert_hall",
      cinema: "cinema",
      casino: "casino",
      nightclub: "nightclub",
      gym: "gym",
      cemetery: "grave_yard",
      pharmacy: "pharmacy",
      hospital: "hospital",
      doctor: "doctors clinic",
      dentist: "dentist",
      veterinary: "veterinary",
      toilets: "toilets",
      drinkingWater: "drinking_water",
      postOffice: "post_office",
      postBox: "post_box",
      police: "police",
      fireStation: "fire_station",
      government: "townhall courthouse public_building",
      embassy: "embassy",
      school: "school kindergarten",
      university: "university college",
      library: "library",
      communityCenter: "community_centre social_facility",
    },
  ],
  [
    "shop",
    {
      bakery: "bakery pastry",
      supermarket: "supermarket",
      convenience: "convenience kiosk",
      foodShop: "butcher greengrocer deli cheese seafood alcohol wine beverages confectionery",
      shoppingCenter: "mall department_store",
      clothes: "clothes shoes boutique fashion",
      bookshop: "books",
      bicycleShop: "bicycle",
      hairdresser: "hairdresser beauty",
      carService: "car_repair tyres",
      laundry: "laundry dry_cleaning",
      shop: "*",
    },
  ],
  [
    "tourism",
    {
      hotel: "hotel motel guest_house apartment chalet",
      hostel: "hostel alpine_hut",
      campsite: "camp_site caravan_site",
      museum: "museum",
      gallery: "gallery",
      zoo: "zoo aquarium",
      artwork: "artwork",
    },
  ],
  ["information", { information: "office visitor_centre" }],
  ["historic", { castle: "castle fort palace manor", monument: "monument" }],
  [
    "leisure",
    {
      park: "park garden nature_reserve common dog_park",
      playground: "playground",
      stadium: "stadium",
      sports: "sports_centre sports_hall pitch track golf_course ice_rink",
      gym: "fitness_centre",
      swimmingPool: "swimming_pool water_park",
      marina: "marina",
    },
  ],
  ["natural", { beach: "beach", peak: "peak volcano" }],
  ["tourism", { attraction: "attraction theme_park", viewpoint: "viewpoint" }],
  ["historic", { historicSite: "*" }],
  ["healthcare", { pharmacy: "pharmacy", hospital: "hospital", dentist: "dentist", doctor: "*" }],
  ["office", { government: "government", embassy: "diplomatic", office: "*" }],
  ["craft", { office: "*" }],
  ["highway", { busStop: "bus_stop platform", square: "pedestrian" }],
  ["bus", { busStop: "yes" }],
  ["tram", { tramStop: "yes" }],
  ["natural", { water: "water bay spring strait", naturalFeature: "*" }],
  ["waterway", { water: "river stream canal riverbank dock waterfall" }],
  ["landuse", { cemetery: "cemetery" }],
  ["building", { building: "*" }],
  ["boundary", { region: "administrative", park: "national_park protected_area" }],
];

const WORSHIP_CATEGORIES_BY_RELIGION = new Map<string | undefined, CategoryId>([
  ["christian", "church"],
  ["muslim", "mosque"],
  ["jewish", "synagogue"],
]);

const CATEGORY_TABLES = RULES.map(([key, valuesByCategory]) => {
  const pairs = Object.entries(valuesByCategory).flatMap(([categoryId, values]) =>
    values.split(" ").map((value) => [value, categoryId as CategoryId] as const),
  );
  return { key, categoriesByValue: new Map(pairs) };
});

/** Returns the distinct categories that `tags` give an element, its main category first. */
export function classifyTags(tags: OsmTags): CategoryId[] {
  const categoryIds = new Set<CategoryId>();
  for (const { key, categoriesByValue } of CATEGORY_TABLES) {
    if (tags[key] === undefined) continue;
    for (const value of splitTagValues(tags[key])) {
      if (value === "no" || value === "vacant") continue;
      const categoryId = categoriesByValue.get(value) ?? categoriesByValue.get("*");
      if (categoryId) categoryIds.add(categoryId);
    }
  }
  if (tags.atm === "yes") categoryIds.add("atm");
  const worshipCategoryId = WORSHIP_CATEGORIES_BY_RELIGION.get(tags.religion);
  if (worshipCategoryId && tags.amenity === "place_of_worship") categoryIds.add(worshipCategoryId);
  return [...categoryIds];
}
