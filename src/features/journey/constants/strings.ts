export const JOURNEY_STRINGS = {
  title: "Journey",
  emptyTitle: "Your journey starts here",
  emptyMessage:
    "Head out with the map. Your days, streaks, countries and achievements collect here.",
  openMap: "Open the map",
};
