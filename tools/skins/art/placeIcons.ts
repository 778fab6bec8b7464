import type { CategoryGroup } from "@/src/features/place/constants/categories";

export type PlaceGroup = Exclude<CategoryGroup, "location">;

export interface PlaceIcon {
  id: string;
  group: PlaceGroup;
  /** The kinds of `poi` feature that show this icon. Empty when another tile layer supplies it. */
  kinds: string[];
  minZoom: number;
  /** An SVG path to stroke about 1.5 wide. It lies within 6 of the origin. */
  path: string;
}

export function getPlaceSpriteName(iconId: string): string {
  return `place-${iconId}`;
}

export const PLACE_ICONS: readonly PlaceIcon[] = [
  {
    id: "rail",
    group: "transport",
    minZoom: 13,
    kinds: ["railway"],
    path: "M-4-3.5Q-4-5.5-2-5.5H2Q4-5.5 4-3.5V3H-4ZM-4-1H4M-2 3-4 6M2 3 4 6",
  },
  {
    id: "hospital",
    group: "health",
    minZoom: 14,
    kinds: ["hospital"],
    path: "M-1.8-5H1.8V-1.8H5V1.8H1.8V5H-1.8V1.8H-5V-1.8H-1.8Z",
  },
  {
    id: "harbor",
    group: "transport",
    minZoom: 15,
    kinds: ["ferry_terminal", "marina"],
    path: "M0-5.5V5.5M-2.6-2.6H2.6M-5 1Q-4.5 5.5 0 5.5Q4.5 5.5 5 1",
  },
  {
    id: "landmark",
    group: "landmark",
    minZoom: 14,
    kinds: ["attraction", "castle", "monument", "ruins", "zoo", "aquarium", "theme_park"],
    path: "M0-5.8 1.7-1.9 5.8-1.6 2.7 1.2 3.6 5.3 0 3.1-3.6 5.3-2.7 1.2-5.8-1.6-1.7-1.9Z",
  },
  {
    id: "museum",
    group: "landmark",
    minZoom: 15,
    kinds: ["museum", "gallery", "arts_centre"],
    path: "M-5.5-2 0-5.5 5.5-2ZM-3.5.5V3M0 .5V3M3.5.5V3M-5.5 5H5.5",
  },
  {
    id: "food",
    group: "food",
    minZoom: 15,
    kinds: ["restaurant", "fast_food", "food_court"],
    path: "M-5-5V-1Q-3 1-1-1V-5M-3-5V6M4 6V-5Q1-2 2 1H4",
  },
  {
    id: "cafe",
    group: "food",
    minZoom: 15,
    kinds: ["cafe", "ice_cream", "bakery"],
    path: "M-5-3H3V2Q3 5-1 5Q-5 5-5 2ZM3-2Q7-2 6 1Q5 2 3 2",
  },
  {
    id: "fuel",
    group: "transport",
    minZoom: 15,
    kinds: ["fuel", "charging_station"],
    path: "M-4.5 5.5V-5H1.5V5.5ZM-4.5-1H1.5M1.5 1H3V3.5Q5.2 5 5.2 3V-2L3.6-3.8",
  },
  {
    id: "bar",
    group: "food",
    minZoom: 16,
    kinds: ["bar", "pub", "biergarten", "nightclub"],
    path: "M-5-4.5H5L0 1ZM0 1V5.5M-3 5.5H3",
  },
  {
    id: "grocery",
    group: "shopping",
    minZoom: 16,
    kinds: ["supermarket", "convenience", "greengrocer", "marketplace", "department_store"],
    path: "M-6-4.5H-4L-2.4 2H3.8L5.2-2.6H-3.4M-1.8 4.8H-1.3M2.8 4.8H3.3",
  },
  {
    id: "lodging",
    group: "lodging",
    minZoom: 16,
    kinds: ["hotel", "motel", "hostel", "guest_house", "bed_and_breakfast", "camp_site"],
    path: "M-5.5-4V4.5M-5.5 2H5.5M5.5 4.5V0Q5.5-1.8 3.5-1.8H-1V2M-3.4-.8H-3.1",
  },
  {
    id: "worship",
    group: "landmark",
    minZoom: 16,
    kinds: ["place_of_worship"],
    path: "M-4.5 5.5V0Q-4.5-3 0-5.8Q4.5-3 4.5 0V5.5ZM0 5.5V1.5",
  },
  {
    id: "entertainment",
    group: "landmark",
    minZoom: 16,
    kinds: ["theatre", "cinema", "casino"],
    path: "M-4.5-4.8Q0-3.2 4.5-4.8V0Q4.5 5.5 0 5.5T-4.5 0ZM-2-1H-1.7M1.7-1H2M-1.7 2Q0 3.4 1.7 2",
  },
  {
    id: "park",
    group: "nature",
    minZoom: 16,
    kinds: ["park", "viewpoint"],
    path: "M0-6 3.2-1.5H1.8L4.8 3H-4.8L-1.8-1.5H-3.2ZM0 3V6",
  },
  {
    id: "money",
    group: "money",
    minZoom: 16,
    kinds: ["atm", "bank", "bureau_de_change"],
    path: "M-6-3.8H6V3.8H-6ZM-1.5 0A1.5 1.5 0 1 0 1.5 0A1.5 1.5 0 1 0-1.5 0",
  },
  {
    id: "pharmacy",
    group: "health",
    minZoom: 16,
    kinds: ["pharmacy", "doctors", "clinic", "dentist"],
    path: "M-4.4.6.6-4.4A2.7 2.7 0 0 1 4.4-.6L-.6 4.4A2.7 2.7 0 0 1-4.4.6ZM-1.9-1.9 1.9 1.9",
  },
  {
    id: "civic",
    group: "service",
    minZoom: 16,
    kinds: ["townhall", "police", "fire_station", "embassy", "courthouse"],
    path: "M-3.5 6V-5.5M-3.5-5H5L2.8-2.2 5 .6H-3.5",
  },
  {
    id: "education",
    group: "service",
    minZoom: 16,
    kinds: ["school", "college", "university", "library"],
    path: "M0-3Q-2.5-5-5.5-4V4Q-2.5 3 0 5Q2.5 3 5.5 4V-4Q2.5-5 0-3V5",
  },
  {
    id: "sports",
    group: "nature",
    minZoom: 16,
    kinds: ["stadium", "sports_centre", "golf_course"],
    path: "M-3-5H3V-1Q3 2 0 2T-3-1ZM-3-3.5H-5.5Q-5.5-.5-3-.3M3-3.5H5.5Q5.5-.5 3-.3M0 2V5.3M-2.6 5.3H2.6",
  },
  {
    id: "shop",
    group: "shopping",
    minZoom: 17,
    kinds: ["shop", "clothes", "books", "mall", "bicycle", "wine", "alcohol"],
    path: "M-4-2H4L4.8 5H-4.8ZM-2-2Q-2-5.5 0-5.5T2-2",
  },
  {
    id: "bus",
    group: "transport",
    minZoom: 17,
    kinds: ["bus_stop", "bus_station", "tram_stop"],
    path: "M-4.5-5H4.5V3.5H-4.5ZM-4.5-.5H4.5M-2.8 3.5V5.5M2.8 3.5V5.5",
  },
  {
    id: "parking",
    group: "transport",
    minZoom: 17,
    kinds: ["parking"],
    path: "M-2.6 5.5V-5H.8Q4-5 4-2T.8 1H-2.6",
  },
  {
    id: "post",
    group: "service",
    minZoom: 17,
    kinds: ["post_office"],
    path: "M-5.5-3.8H5.5V4H-5.5ZM-5.5-3.5 0 1 5.5-3.5",
  },
  {
    id: "toilets",
    group: "service",
    minZoom: 17,
    kinds: ["toilets"],
    path: "M-4-5.5H-1.5V-.5H5Q5 3 1.5 3.3V5.5H-2.8V2.5Q-4 1.5-4-.5Z",
  },
  { id: "peak", group: "nature", minZoom: 12, kinds: [], path: "M-6 4-1.8-4.5 1 .5 2.8-1.8 6 4Z" },
  {
    id: "airport",
    group: "transport",
    minZoom: 10,
    kinds: [],
    path: "M0-6V5M-5.8 1.8 0-2 5.8 1.8M-2.4 5.8 0 4.2 2.4 5.8",
  },
];
