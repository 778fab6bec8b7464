import type { TravelMode } from "@/src/services/types/router.types";

export const NODE_FLAGS = {
  hasTurnRules: 1,
  hasTrafficSignal: 2,
  isMiniRoundabout: 4,
  hasLeftHandTraffic: 8,
  /** The build inserted the node into a long segment. Route geometry omits it. */
  isInterpolated: 16,
};

/**
 * Node flags for a junction or a dead end of the mode's roads. Only there does a turn take time,
 * and only there is a U-turn possible.
 */
export const JUNCTION_FLAGS: Record<TravelMode, number> = { drive: 32, cycle: 64, walk: 128 };

/** Turn rule flags for a turn restriction or a closed barrier. */
export const FORBIDDEN_TURN_FLAGS: Record<TravelMode, number> = { drive: 1, walk: 2, cycle: 4 };

/** Turn rule flags for a gate that is open only to those with a destination behind it. */
export const PRIVATE_TURN_FLAGS: Record<TravelMode, number> = { drive: 8, walk: 16, cycle: 32 };
