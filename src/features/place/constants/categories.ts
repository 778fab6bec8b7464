import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

type CategoryIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Categories of one group share a tint. */
export type CategoryGroup =
  | "food"
  | "shopping"
  | "money"
  | "transport"
  | "landmark"
  | "nature"
  | "health"
  | "lodging"
  | "service"
  | "location";

interface Category {
  label: string;
  icon: CategoryIconName;
  group: CategoryGroup;
}

export const CATEGORIES = {
  restaurant: { label: "Restaurant", icon: "silverware-fork-knife", group: "food" },
  cafe: { label: "Café", icon: "coffee", group: "food" },
  fastFood: { label: "Fast food", icon: "hamburger", group: "food" },
  bar: { label: "Bar", icon: "glass-cocktail", group: "food" },
  pub: { label: "Pub", icon: "glass-mug-variant", group: "food" },
  iceCream: { label: "Ice cream", icon: "ice-cream", group: "food" },
  bakery: { label: "Bakery", icon: "baguette", group: "food" },

  supermarket: { label: "Supermarket", icon: "cart", group: "shopping" },
  convenience: { label: "Convenience store", icon: "basket", group: "shopping" },
  foodShop: { label: "Food shop", icon: "food-apple", group: "shopping" },
  market: { label: "Market", icon: "storefront", group: "shopping" },
  shoppingCenter: { label: "Shopping centre", icon: "shopping", group: "shopping" },
  clothes: { label: "Clothes shop", icon: "tshirt-crew", group: "shopping" },
  bookshop: { label: "Bookshop", icon: "book-open-variant", group: "shopping" },
  bicycleShop: { label: "Bicycle shop", icon: "bicycle", group: "shopping" },
  hairdresser: { label: "Hair and beauty", icon: "content-cut", group: "shopping" },
  shop: { label: "Shop", icon: "store", group: "shopping" },

  atm: { label: "Cash machine", icon: "cash", group: "money" },
  bank: { label: "Bank", icon: "bank", group: "money" },
  currencyExchange: { label: "Currency exchange", icon: "swap-horizontal", group: "money" },

  fuel: { label: "Fuel station", icon: "gas-station", group: "transport" },
  charging: { label: "Charging point", icon: "ev-station", group: "transport" },
  parking: { label: "Car park", icon: "parking", group: "transport" },
  carRental: { label: "Car hire", icon: "car-key", group: "transport" },
  carService: { label: "Car service", icon: "car-wrench", group: "transport" },
  bicycleRental: { label: "Bike hire", icon: "bike", group: "transport" },
  taxi: { label: "Taxi rank", icon: "taxi", group: "transport" },
  busStop: { label: "Bus stop", icon: "bus-stop", group: "transport" },
  busStation: { label: "Bus station", icon: "bus", group: "transport" },
  tramStop: { label: "Tram stop", icon: "tram", group: "transport" },
  metroStation: { label: "Metro station", icon: "subway-variant", group: "transport" },
  trainStation: { label: "Railway station", icon: "train", group: "transport" },
  cableCar: { label: "Cable car", icon: "gondola", group: "transport" },
  ferryTerminal: { label: "Ferry terminal", icon: "ferry", group: "transport" },
  marina: { label: "Marina", icon: "sail-boat", group: "transport" },
  airport: { label: "Airport", icon: "airplane", group: "transport" },

  attraction: { label: "Attraction", icon: "star", group: "landmark" },
  museum: { label: "Museum", icon: "bank-outline", group: "landmark" },
  gallery: { label: "Gallery", icon: "palette", group: "landmark" },
  castle: { label: "Castle or palace", icon: "castle", group: "landmark" },
  monument: { label: "Monument", icon: "pillar", group: "landmark" },
  historicSite: { label: "Historic site", icon: "chess-rook", group: "landmark" },
  artwork: { label: "Artwork", icon: "brush", group: "landmark" },
  viewpoint: { label: "Viewpoint", icon: "binoculars", group: "landmark" },
  placeOfWorship: { label: "Place of worship", icon: "hands-pray", group: "landmark" },
  church: { label: "Church", icon: "church", group: "landmark" },
  mosque: { label: "Mosque", icon: "mosque", group: "landmark" },
  synagogue: { label: "Synagogue", icon: "synagogue", group: "landmark" },
  theater: { label: "Theatre", icon: "drama-masks", group: "landmark" },
  cinema: { label: "Cinema", icon: "movie-open", group: "landmark" },
  casino: { label: "Casino", icon: "cards-playing", group: "landmark" },
  nightclub: { label: "Nightclub", icon: "music", group: "landmark" },
  zoo: { label: "Zoo or aquarium", icon: "paw", group: "landmark" },
  stadium: { label: "Stadium", icon: "stadium-variant", group: "landmark" },

  park: { label: "Park", icon: "tree", group: "nature" },
  playground: { label: "Playground", icon: "slide", group: "nature" },
  beach: { label: "Beach", icon: "beach", group: "nature" },
  peak: { label: "Peak", icon: "image-filter-hdr", group: "nature" },
  water: { label: "Water", icon: "waves", group: "nature" },
  naturalFeature: { label: "Natural feature", icon: "leaf", group: "nature" },
  sports: { label: "Sports", icon: "basketball", group: "nature" },
  gym: { label: "Gym", icon: "dumbbell", group: "nature" },
  swimmingPool: { label: "Swimming pool", icon: "pool", group: "nature" },
  cemetery: { label: "Cemetery", icon: "grave-stone", group: "nature" },

  pharmacy: { label: "Pharmacy", icon: "pill", group: "health" },
  hospital: { label: "Hospital", icon: "hospital-building", group: "health" },
  doctor: { label: "Doctor or clinic", icon: "stethoscope", group: "health" },
  dentist: { label: "Dentist", icon: "tooth", group: "health" },
  veterinary: { label: "Vet", icon: "dog-side", group: "health" },

  hotel: { label: "Hotel", icon: "bed", group: "lodging" },
  hostel: { label: "Hostel", icon: "bunk-bed", group: "lodging" },
  campsite: { label: "Campsite", icon: "tent", group: "lodging" },

  toilets: { label: "Toilets", icon: "human-male-female", group: "service" },
  drinkingWater: { label: "Drinking water", icon: "water", group: "service" },
  postOffice: { label: "Post office", icon: "email", group: "service" },
  postBox: { label: "Postbox", icon: "mailbox", group: "service" },
  police: { label: "Police", icon: "police-badge", group: "service" },
  fireStation: { label: "Fire station", icon: "fire-truck", group: "service" },
  government: { label: "Public office", icon: "town-hall", group: "service" },
  embassy: { label: "Embassy", icon: "flag", group: "service" },
  school: { label: "School", icon: "school", group: "service" },
  university: { label: "University", icon: "school-outline", group: "service" },
  library: { label: "Library", icon: "bookshelf", group: "service" },
  communityCenter: { label: "Community centre", icon: "account-group", group: "service" },
  information: { label: "Tourist information", icon: "information", group: "service" },
  laundry: { label: "Laundry", icon: "washing-machine", group: "service" },
  office: { label: "Business", icon: "briefcase", group: "service" },

  city: { label: "City", icon: "city-variant", group: "location" },
  town: { label: "Town", icon: "city", group: "location" },
  village: { label: "Village", icon: "home-group", group: "location" },
  neighborhood: { label: "Neighbourhood", icon: "home-city", group: "location" },
  region: { label: "Region", icon: "map", group: "location" },
  island: { label: "Island", icon: "island", group: "location" },
  postcode: { label: "Postcode", icon: "map-marker-radius", group: "location" },
  square: { label: "Square", icon: "vector-square", group: "location" },
  street: { label: "Street", icon: "road-variant", group: "location" },
  address: { label: "Address", icon: "home", group: "location" },
  building: { label: "Building", icon: "office-building", group: "location" },
  droppedPin: { label: "Dropped pin", icon: "map-marker", group: "location" },
  place: { label: "Place", icon: "map-marker-outline", group: "location" },
} as const satisfies Record<string, Category>;

export type CategoryId = keyof typeof CATEGORIES;

export const DROPPED_PIN_CATEGORY_ID: CategoryId = "droppedPin";

export function isCategoryId(id: string): id is CategoryId {
  return Object.hasOwn(CATEGORIES, id);
}

/** Returns the generic "Place" category for an `id` that this release does not know. */
export function getCategory(id: string): Category {
  return isCategoryId(id) ? CATEGORIES[id] : CATEGORIES.place;
}

interface CategoryChip {
  id: string;
  /** Also the chip's search text: `PlaceSearch` resolves it to a category query. */
  label: string;
  icon: CategoryIconName;
}

export const CATEGORY_CHIPS: readonly CategoryChip[] = [
  { id: "food", label: "Food", icon: CATEGORIES.restaurant.icon },
  { id: "atm", label: "Cash machine", icon: CATEGORIES.atm.icon },
  { id: "fuel", label: "Fuel", icon: CATEGORIES.fuel.icon },
  { id: "landmark", label: "Landmark", icon: CATEGORIES.attraction.icon },
];
