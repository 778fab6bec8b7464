export const ONBOARDING_STRINGS = {
  title: "Your streets,\ndrawn like a game",
  exploreTitle: "Explore to lift the fog",
  exploreCaption: "Twelve skins, directions and offline maps",
  privacyTitle: "Your location stays on this phone",
  privacyCaption: "Your journey too. No account, no ads",
  mapDataTitle: "Maps load by area",
  mapDataCaption: "Only the area is sent, not your position",
  useLocation: "Use my location",
  skip: "Not now",
  permissionFailed: "Location could not be turned on. Try again from the map.",
};
