export const STARTUP_STRINGS = {
  storageErrorTitle: "Wanderglyph can’t open your data",
  storageErrorMessage:
    "Nothing has been changed or deleted. Check that your phone has free space and that the app is up to date, then try again.",
  crashTitle: "Something went wrong",
  crashMessage:
    "This screen couldn’t be shown. Your journey, saved places and offline maps are safe.",
};

export const TAB_STRINGS = {
  map: "Map",
  journey: "Journey",
  offline: "Offline",
  settings: "Settings",
};

export const NOT_FOUND_STRINGS = {
  title: "Page not found",
  heading: "This link leads off the map",
  message: "The page may have moved, or the link may be incomplete.",
  openMap: "Open the map",
};
