export const MAP_STRINGS = {
  attribution: "© OpenMapTiles © OpenStreetMap",
  searchPrompt: "Where to?",
  searchHint: "Searches for a place",
  recenter: "Recentre",
  resetNorth: "Point the map north",
  findingLocation: "Finding your location…",
  locationOffTitle: "Location is off",
  locationOffMessage: "Navigation and fog need it. Search still works.",
  openSettings: "Settings",
  openSettingsLabel: "Open location settings",
  allowLocation: "Allow",
  allowLocationLabel: "Allow location",
};
