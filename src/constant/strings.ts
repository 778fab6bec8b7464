export const COMMON_STRINGS = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  loading: "Loading…",
  retry: "Retry",
  settingNotSaved: "That setting could not be saved. Try again.",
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
