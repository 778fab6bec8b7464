export const SETTINGS_STRINGS = {
  title: "Settings",
  yourMap: "Your map",
  pro: "Wanderglyph Pro",
  proOffer: "Extra looks for every skin",
  proOwned: "Every look is unlocked",
  unlock: "Unlock",
  plans: { lifetime: "Lifetime", yearly: "Yearly" },

  mapAndNavigation: "Map and navigation",
  units: "Units",
  metric: "Metric",
  imperial: "Imperial",
  voice: "Voice prompts",
  voiceCaption: "Hear each turn",
  fog: "Fog of war",
  fogCaption: "Lifts as you explore",
  backgroundLocation: "Background location",
  backgroundLocationOn: "On – works in your pocket",
  backgroundLocationOff: "Off – fog and journey need the app open",
  locationOff: "Location is off",

  yourData: "Your data",
  recordJourney: "Record journey",
  recordJourneyCaption: "Kept only on this phone",
  analytics: "Anonymous analytics",
  analyticsCaption: "Never places or coordinates",
  backUpAndRestore: "Back up and restore",
  backUpAndRestoreCaption: "Move to a new phone",
  backupTitle: "Your journey lives only on this phone",
  backupMessage:
    "It is kept out of cloud backups. Save a backup file, then restore it on your next phone.",

  more: "More",
  restorePurchases: "Restore purchases",
  restorePurchasesCaption: "If you bought Pro before",
  widgetHelp: "Widget help",
  widgetHelpCaption: "A map on your home screen",
  privacy: "Privacy",
  privacyCaption: "What stays on this phone",
  credits: "Credits and licences",
  creditsCaption: "Map data, fonts and libraries",
  formatVersion: (version: string) => `Wanderglyph ${version}`,
};

export const RESET_FOG_STRINGS = {
  label: "Reset fog",
  title: "Reset the fog?",
  message:
    "Fog covers everything you have explored again, and your explored area and its achievements go back to zero. Your days, streaks and countries stay. This can’t be undone.",
  done: "Fog reset",
  failed: "The fog couldn’t be reset. Try again.",
};

export const ERASE_DATA_STRINGS = {
  label: "Erase all journey data",
  title: "Erase all journey data?",
  message:
    "This deletes every day and track, your countries, streaks and achievements, the explored area, recent searches and viewed maps, any route in progress and the widget’s map. Saved places, offline maps and purchases stay. This can’t be undone.",
  done: "Journey data erased",
  failed: "Not everything could be erased. Try again.",
};

export const CREDITS_STRINGS = {
  data: "Map data",
  fonts: "Fonts",
  libraries: "Libraries",
};
