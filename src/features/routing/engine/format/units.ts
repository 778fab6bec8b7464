/** Coordinates are stored in microdegrees (11 cm of latitude). */
export const UNITS_PER_DEGREE = 1e6;

/** Edge lengths are stored in decimeters. */
export const LENGTH_UNITS_PER_METER = 10;

/** Bearings are stored in this many steps per full circle. A power of two. */
export const BEARING_STEP_COUNT = 128;
