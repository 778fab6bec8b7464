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
  settingsUnavailable:
    "Couldn’t open Settings. Allow location for Wanderglyph in your phone’s settings.",
  allowLocation: "Allow",
  allowLocationLabel: "Allow location",
};
