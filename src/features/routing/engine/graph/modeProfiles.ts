import type { TravelMode } from "@/src/services/types/router.types";

import type { AccessKind, RoadClass } from "../format/roadType";

/** The rules of a mode that do not depend on one road's tags. Penalties add cost but no duration. */
export interface ModeProfile {
  /** No road costs less than travel at this speed, which keeps the A* heuristic admissible. */
  maxSpeedKmh: number;
  /** Limit on the straight-line distance between origin and destination. */
  maxDistanceM: number;
  /** Highest hierarchy level that the build assigns. */
  topLevel: number;
  /** Duration of a right-angle turn on the curb side. */
  nearSideTurnS: number;
  /** Duration of a right-angle turn across oncoming traffic. */
  farSideTurnS: number;
  /** Duration of passing straight through a junction. */
  junctionS: number;
  /** Search cost of a turn as a multiple of its duration; above 1, routes have fewer turns. */
  turnCostFactor: number;
  uTurnS: number;
  uTurnPenaltyS: number;
  trafficSignalS: number;
  ferryBoardingS: number;
  /** Paid on entering such a road from one with a lower penalty. */
  accessPenaltiesS: Record<AccessKind, number>;
  classPenaltiesS: Partial<Record<RoadClass, number>>;
}

export const MODE_PROFILES: Record<TravelMode, ModeProfile> = {
  drive: {
    maxSpeedKmh: 115,
    maxDistanceM: 1_500_000,
    topLevel: 5,
    nearSideTurnS: 4,
    farSideTurnS: 7,
    junctionS: 0.5,
    turnCostFactor: 1.5,
    uTurnS: 20,
    uTurnPenaltyS: 100,
    trafficSignalS: 4,
    ferryBoardingS: 300,
    accessPenaltiesS: { open: 0, destination: 900, private: 1_800 },
    classPenaltiesS: { service: 20, livingStreet: 20, track: 300 },
  },
  walk: {
    maxSpeedKmh: 5,
    maxDistanceM: 100_000,
    topLevel: 3,
    nearSideTurnS: 1,
    farSideTurnS: 1,
    junctionS: 0,
    turnCostFactor: 4,
    uTurnS: 0,
    uTurnPenaltyS: 600,
    trafficSignalS: 2,
    ferryBoardingS: 300,
    accessPenaltiesS: { open: 0, destination: 0, private: 1_800 },
    classPenaltiesS: {},
  },
  cycle: {
    maxSpeedKmh: 18,
    maxDistanceM: 250_000,
    topLevel: 4,
    nearSideTurnS: 2,
    farSideTurnS: 4,
    junctionS: 0,
    turnCostFactor: 2,
    uTurnS: 10,
    uTurnPenaltyS: 60,
    trafficSignalS: 4,
    ferryBoardingS: 300,
    accessPenaltiesS: { open: 0, destination: 60, private: 1_800 },
    classPenaltiesS: { steps: 60 },
  },
};

/** Returns the time to travel one meter at `speedKmh`. */
export function getPaceMsPerMeter(speedKmh: number): number {
  return 3_600 / speedKmh;
}
