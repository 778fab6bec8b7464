export const MAX_REGION_AREA_KM2 = 200_000;
/** In bytes. Android reports a pack's size as a 32-bit integer. */
export const MAX_REGION_SIZE = 2_000_000_000;
/** In bytes. */
export const MIN_FREE_SPACE = 500_000_000;
export const MAX_REGION_NAME_LENGTH = 40;
export const OUTDATED_AFTER_DAYS = 90;
