export const WIDGET_STRINGS = {
  appName: "Wanderglyph",
  noPositionTitle: "Ready to wander?",
  noPositionMessage: "Open Wanderglyph to put yourself on the map.",
  locationOffTitle: "Location is off",
  locationOffMessage: "Allow it in Wanderglyph to see your map here.",
  describeMap: (skinName: string, areaName: string) =>
    `Map of ${areaName || "your surroundings"} in the ${skinName} skin`,

  helpTitle: "Widget",
  helpSummary: "Your mini-map, on your home screen",
  drawingMap: "Drawing your map…",
  drawingFailedTitle: "Couldn’t draw the map",
  drawingFailedMessage: "Check your connection, or download this area for offline use.",
  retry: "Retry",
  addWidget: "Add to home screen",
  addWidgetUnavailable: "Your home screen can’t add it from here. Follow the steps below.",
  stepsTitle: "How to add it",
  steps: {
    ios: [
      "Touch and hold an empty area of your Home Screen.",
      "Tap Edit, then Add Widget. On older iPhones, tap +.",
      "Search for Wanderglyph and choose a size.",
      "Tap Add Widget, then Done.",
    ],
    android: [
      "Touch and hold an empty area of your home screen.",
      "Tap Widgets and find Wanderglyph.",
      "Touch and hold a size, then drag it into place.",
    ],
  },
  factsTitle: "Good to know",
  refreshTitle: "Refreshes at most every 15 minutes",
  refreshCaption: "A new skin or position shows at the next refresh.",
  privacyTitle: "Drawn on your phone",
  privacyCaption: "The picture stays on it, and is left out of cloud backups.",
};
