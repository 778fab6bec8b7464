export const NAVIGATION_STRINGS = {
  startNeedsLocation: "Turn on location to start navigation.",
  startNeedsPreciseLocation: "Turn on precise location to start navigation.",
} as const;
