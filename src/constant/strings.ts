export const COMMON_STRINGS = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  loading: "Loading…",
  retry: "Retry",
  seeAll: "See all",
  formatSeeAllLabel: (section: string) => `See all ${section.toLowerCase()}`,
  settingNotSaved: "That setting could not be saved. Try again.",
  systemSettingsUnavailable:
    "Couldn’t open Settings. Allow location for Wanderglyph in your phone’s settings.",
};
