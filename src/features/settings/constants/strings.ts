export const SETTINGS_STRINGS = {
  title: "Settings",
  mapAndNavigation: "Map and navigation",
  units: "Units",
  metric: "Metric",
  imperial: "Imperial",
  voice: "Voice prompts",
};
