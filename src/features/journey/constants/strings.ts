import { formatNumber } from "@/src/utils/format";

function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export const JOURNEY_STRINGS = {
  title: "Journey",
  loadFailed: "Your journey could not be loaded",
  emptyTitle: "Take a short walk",
  formatEmptyMessage: (distance: string) =>
    `The fog lifts as you go. Cover ${distance} today to start your first streak.`,
  openMap: "Open the map",

  explored: "Explored",
  travelled: "Travelled",
  formatCountriesUnit: (count: number) => (count === 1 ? "Country" : "Countries"),
  currentStreak: "Current streak",
  longestStreak: "Longest streak",
  formatDaysUnit: (count: number) => (count === 1 ? "day" : "days"),
  formatDayCount: (count: number) => formatCount(count, "day"),
  formatRouteCount: (count: number) => formatCount(count, "route"),

  recordingOffTitle: "Journey recording is off",
  recordingOffMessage: "New days and streaks are not being saved.",
  recordingFailedTitle: "Your journey isn’t being saved",
  recordingFailedMessage: "Free up some storage to carry on.",
  turnOn: "Turn on",
  locationOffTitle: "Location is off",
  locationOffMessage: "Your journey needs it to record.",
  approximateTitle: "Precise location is off",

  calendar: "Streak calendar",
  formatCalendarLabel: (activeDayCount: number, weekCount: number) =>
    `Streak calendar: ${formatCount(activeDayCount, "active day")} in the last ${weekCount} weeks`,
  weekdayInitials: ["M", "", "W", "", "F", "", "S"],
  less: "Less",
  more: "More",
  streakDone: "Today counts towards your streak",
  formatStreakToKeep: (distance: string) => `${distance} more today keeps your streak going`,
  formatStreakToStart: (distance: string) => `${distance} more today starts a streak`,

  countries: "Countries",
  byFirstVisit: "By first visit",
  formatVisitedCount: (count: number) => `${formatNumber(count)} visited`,
  formatFirstVisit: (date: string) => `First visit ${date}`,
  noCountriesTitle: "No countries yet",
  noCountriesMessage: "Each country you travel in stamps your journey.",

  history: "History",
  today: "Today",
  yesterday: "Yesterday",
  noDaysTitle: "No days yet",
  noDaysMessage: "Head out with the map, and each day’s track appears here.",

  achievements: "Achievements",
  earned: "Earned",
  locked: "Still to earn",
  formatFraction: (part: string, whole: string) => `${part} of ${whole}`,
  formatEarnedDate: (date: string) => `Earned ${date}`,
  formatLockedProgress: (progress: string) => `Locked, ${progress}`,
  achievementEarned: "Achievement earned",
  formatAchievementsEarned: (count: number) => `${count} achievements earned`,
  addedToJourney: "Added to your Journey",
  fogLifted: "Fog lifted",
};

export const DAY_STRINGS = {
  title: "Day",
  distance: "Distance",
  movingTime: "Moving",
  formatRoutesUnit: (count: number) => (count === 1 ? "Route" : "Routes"),
  previousDay: "Previous day",
  nextDay: "Next day",
  noTrack: "No track was recorded on this day",
  notFoundTitle: "Nothing recorded on this day",
  notFoundMessage: "It may have been deleted.",
  openJourney: "Open Journey",
  exportGpx: "Export GPX",
  delete: "Delete",
  deleteDay: "Delete day",
  deleteTitle: "Delete this day?",
  formatDeleteMessage: (date: string) =>
    `The track for ${date} is removed for good. Your streaks, countries and achievements are worked out again. The fog you lifted stays lifted.`,
  deleted: "Day deleted",
  deleteFailed: "The day could not be deleted. Try again.",
};

export const TRANSFER_STRINGS = {
  section: "Your data",
  backUp: "Back up",
  neverBackedUp: "No backup yet. Keep a copy safe",
  formatLastBackup: (date: string) => `Last backup: ${date}`,
  restore: "Restore a backup",
  restoreCaption: "Merges with what is on this phone",
  importGpx: "Import GPX",
  importGpxCaption: "Past trips lift the fog too",
  dismiss: "OK",

  progress: {
    exportBackup: "Preparing your backup…",
    restoreBackup: "Restoring your backup…",
    exportDayGpx: "Preparing the GPX file…",
    importGpx: "Importing your trips…",
  },
  failure: {
    exportBackup: "The backup could not be made",
    restoreBackup: "The backup could not be restored",
    exportDayGpx: "The day could not be exported",
    importGpx: "The file could not be imported",
  },
  restored: "Backup restored",
  imported: "Trips imported",
  restoreCancelled: "Restore cancelled",
  importCancelled: "Import cancelled",
  formatAddedItems: (items: string) => `Added ${items}.`,
  formatAddedTravel: (distance: string) => `${distance} travelled`,
  formatAddedArea: (area: string) => `${area} explored`,
  formatAddedSavedPlaces: (count: number) => formatCount(count, "saved place"),
  nothingNew: "Everything in it was already in your journey.",

  notBackup: "That file is not a Wanderglyph backup. If it is zipped, unzip it first.",
  notGpx: "That file is not a GPX track in UTF-8 text. If it is zipped, unzip it first.",
  damaged: "The file is damaged or incomplete. Try another copy.",
  formatDamagedLine: (lineNumber: number) =>
    `The file is damaged or cut off at line ${lineNumber}. Export it again.`,
  formatInvalidValue: (lineNumber: number, value: string) =>
    `“${value}” on line ${lineNumber} is not a valid GPX position or time. Export the file again.`,
  newerVersion: "A newer version of Wanderglyph made it. Update the app, then try again.",
  formatSizeLimitError: (limit: string) => `The file is larger than the ${limit} limit.`,
  empty: "The file holds no trips.",
  noUsablePoints: "Its positions are all too inaccurate to count, or too fast, as on a flight.",
  unknownCause: "Check that your phone has free space, then try again.",
  unchanged: "Nothing was changed.",
};

export function formatAreaGoal(area: string): string {
  return `Lift the fog from ${area}`;
}

/** `caption` is the handwriting on the badge. */
export const ACHIEVEMENT_STRINGS = {
  "first-navigation": {
    title: "First navigation",
    caption: "First route",
    goal: "Follow directions all the way to a place",
  },
  "countries-1": { title: "First country", caption: "1 country", goal: "Travel in any country" },
  "countries-5": { title: "Five countries", caption: "5 countries", goal: "Visit 5 countries" },
  "countries-10": { title: "Ten countries", caption: "10 countries", goal: "Visit 10 countries" },
  "countries-25": { title: "Globetrotter", caption: "25 countries", goal: "Visit 25 countries" },
  "streak-7": { title: "Week streak", caption: "7 days", goal: "Keep a streak for 7 days" },
  "streak-30": { title: "Month streak", caption: "30 days", goal: "Keep a streak for 30 days" },
  "area-1": { title: "Pathfinder", caption: "1 km²", goal: formatAreaGoal("1 km²") },
  "area-10": { title: "Fog lifter", caption: "10 km²", goal: formatAreaGoal("10 km²") },
  "area-100": { title: "Cartographer", caption: "100 km²", goal: formatAreaGoal("100 km²") },
};
