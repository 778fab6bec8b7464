export const PLACE_STRINGS = {
  directions: "Directions",
  save: "Save",
  unsave: "Unsave",
  saveFailedToast: "Couldn’t update your saved places. Try again.",
  linkFailedToast: "No app on this phone can open that",
  findingAddress: "Finding the nearest address…",
  address: "Address",
  coordinates: "Coordinates",
  openingHours: "Opening hours",
  phone: "Phone",
  website: "Website",
  invalidLinkTitle: "This link doesn’t lead to a place",
  invalidLinkMessage: "Its position is missing or incomplete. Try searching for the place by name.",
  searchPlaces: "Search places",
  formatDistanceAway: (distance: string) => `${distance} away`,
  formatNearAddress: (address: string) => `Near ${address}`,
  formatImageLabel: (placeName: string) => `Picture of ${placeName}`,
  formatImageCredit: (author: string, license: string) =>
    `Picture: ${[author, license].filter(Boolean).join(" · ")}`,
};

/** Replacements for the keywords of OpenStreetMap's `opening_hours` syntax. */
export const OPENING_HOURS_WORDS = new Map([
  ["24/7", "open 24 hours"],
  ["Mo", "Mon"],
  ["Tu", "Tue"],
  ["We", "Wed"],
  ["Th", "Thu"],
  ["Fr", "Fri"],
  ["Sa", "Sat"],
  ["Su", "Sun"],
  ["PH", "public holidays"],
  ["SH", "school holidays"],
  ["off", "closed"],
]);
