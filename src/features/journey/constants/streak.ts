/** The distance that makes a day count toward a streak. */
export const STREAK_MIN_DISTANCE_M = 500;
