import type { Services } from "@/src/services/types/services.types";
import type { Coordinate, LatLon } from "@/src/types/geo.types";
import type { ReadableStore } from "@/src/utils/store";

export type JourneyServices = Pick<
  Services,
  "clock" | "database" | "fileExchange" | "reverseGeocoder"
>;

/** A local date as YYYY-MM-DD. */
export type DayKey = string;

export interface TrackPoint extends LatLon {
  /** Epoch milliseconds. */
  ts: number;
  speedMps: number;
}

/** A non-empty run of points in time order, with no gap in the signal. */
export interface TrackSegment {
  dayKey: DayKey;
  points: TrackPoint[];
}

export interface CountryVisit {
  dayKey: DayKey;
  countryCode: string;
  /** Epoch milliseconds. */
  firstSeen: number;
}

/** A navigation that ended in an arrival on `dayKey`. */
export interface CompletedRoute {
  /** Epoch milliseconds; identifies the navigation. */
  startedAt: number;
  dayKey: DayKey;
}

export interface JourneyDay {
  dayKey: DayKey;
  distanceM: number;
  routeCount: number;
  countryCodes: string[];
}

export interface VisitedCountry {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  firstVisitDayKey: DayKey;
}

export type AchievementId =
  | "first-navigation"
  | "countries-1"
  | "countries-5"
  | "countries-10"
  | "countries-25"
  | "streak-7"
  | "streak-30"
  | "area-1"
  | "area-10"
  | "area-100";

export interface Achievement {
  id: AchievementId;
  /** A count of navigations, countries or days, or an area in km². */
  target: number;
  progress: number;
  /** Epoch milliseconds; null while locked. */
  earnedAt: number | null;
}

export interface EarnedAchievement {
  id: string;
  earnedAt: number;
}

export interface JourneyTotals {
  distanceM: number;
  exploredAreaKm2: number;
  currentStreak: number;
  longestStreak: number;
}

export interface JourneyOverview {
  todayKey: DayKey;
  totals: JourneyTotals;
  /** Every recorded day, newest first. */
  days: JourneyDay[];
  /** In order of first visit. */
  countries: VisitedCountry[];
  achievements: Achievement[];
  /** Epoch milliseconds. */
  lastBackupAt: number | null;
}

export interface Journey {
  /** Increases after every committed change to the journey or the explored area. */
  revision: ReadableStore<number>;
  /** Achievements earned since start-up that the user has not been told about, oldest first. */
  unannouncedAchievementIds: ReadableStore<readonly AchievementId[]>;
  markAchievementsAnnounced: (ids: readonly AchievementId[]) => void;
  getOverview: () => Promise<JourneyOverview>;
  /** Returns the day's segments in time order. A segment may have a single point. */
  getDaySegments: (dayKey: DayKey) => Promise<TrackPoint[][]>;
  /** Returns the day's segments with about 100 points in total, for a thumbnail. */
  getDayOutline: (dayKey: DayKey) => Promise<Coordinate[][]>;
  /** Returns the area in km² of the cells first seen at or after epoch milliseconds `ts`. */
  getAreaExploredSince: (ts: number) => Promise<number>;
  /** Recomputes streaks, countries and achievements, and keeps the explored cells. */
  deleteDay: (dayKey: DayKey) => Promise<void>;
  /** Deletes every explored cell, which locks the area achievements again. */
  resetFog: () => Promise<void>;
  /** Deletes every day, country, achievement and explored cell. Saved places stay. */
  eraseAllData: () => Promise<void>;
}
