export const STARTUP_STRINGS = {
  storageErrorTitle: "Wanderglyph can’t open your data",
  storageErrorMessage:
    "Nothing has been changed or deleted. Check that your phone has free space and that the app is up to date, then try again.",
  crashTitle: "Something went wrong",
  crashMessage:
    "This screen couldn’t be shown. Your journey, saved places and offline maps are safe.",
};
