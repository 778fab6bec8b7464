import type { TravelMode } from "@/src/services/types/router.types";

export const OFF_ROUTE_DISTANCE_M = 40;
export const OFF_ROUTE_FIX_COUNT = 3;
/** Less than `OFF_ROUTE_DISTANCE_M`, so that the state does not alternate at the threshold. */
export const JOIN_DISTANCE_M = 25;
export const REROUTE_RETRY_INTERVAL_MS = 30_000;
export const MAX_ACCURACY_M = 50;
export const TICK_INTERVAL_MS = 1000;
export const MAX_EXTRAPOLATION_MS = 300_000;

interface ModeProfile {
  arrivalRadiusM: number;
  /** The shortest distances before a maneuver at which its prompts are due. */
  minNowDistanceM: number;
  minPrepareDistanceM: number;
  /** Power spectral density of the acceleration, in m²/s³. */
  accelerationNoise: number;
  /** Standard deviation of the speed before any has been measured. */
  initialSpeedDeviationMps: number;
}

export const MODE_PROFILES: Record<TravelMode, ModeProfile> = {
  drive: {
    arrivalRadiusM: 30,
    minNowDistanceM: 40,
    minPrepareDistanceM: 150,
    accelerationNoise: 2.5,
    initialSpeedDeviationMps: 20,
  },
  cycle: {
    arrivalRadiusM: 30,
    minNowDistanceM: 30,
    minPrepareDistanceM: 120,
    accelerationNoise: 0.8,
    initialSpeedDeviationMps: 8,
  },
  walk: {
    arrivalRadiusM: 15,
    minNowDistanceM: 15,
    minPrepareDistanceM: 60,
    accelerationNoise: 0.3,
    initialSpeedDeviationMps: 5,
  },
};
