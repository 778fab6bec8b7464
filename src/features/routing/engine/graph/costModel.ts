import type { TravelMode } from "@/src/services/types/router.types";
import { wrapDegrees } from "@/src/utils/geo/spherical";

import { getPaceMsPerMeter, MODE_PROFILES, type ModeProfile } from "./modeProfiles";
import { getTurnKey, type RoadNetwork } from "./RoadNetwork";
import {
  FORBIDDEN_TURN_FLAGS,
  JUNCTION_FLAGS,
  NODE_FLAGS,
  PRIVATE_TURN_FLAGS,
} from "../format/flags";
import { mapTravelModes } from "../format/roadType";
import { BEARING_STEP_COUNT } from "../format/units";

/** In place of a cost: the move is not allowed. Every real cost is 0 or more. */
export const FORBIDDEN = -1;

/**
 * Costs are whole milliseconds of travel time plus penalties; durations leave the penalties out.
 * A turn is given by two arcs that leave `node`: the traveler arrives against `entryArc`.
 */
export interface CostModel {
  getArcCost: (arc: number) => number;
  getTurnCost: (node: number, entryArc: number, exitArc: number) => number;
  getArcDurationS: (arc: number) => number;
  getTurnDurationS: (node: number, entryArc: number, exitArc: number) => number;
}

/** Returns turn durations in right-hand traffic, indexed by exit bearing minus entry bearing. */
function createTurnDurationsS(profile: ModeProfile): number[] {
  return Array.from({ length: BEARING_STEP_COUNT }, (_, stepCount) => {
    const angle = wrapDegrees((stepCount * 360) / BEARING_STEP_COUNT - 180);
    const rightAngleS = angle > 0 ? profile.nearSideTurnS : profile.farSideTurnS;
    // 0 straight ahead, 1 at a right angle, and 2 for a reversal.
    const sharpness = 1 - Math.cos((angle * Math.PI) / 180);
    return profile.junctionS + rightAngleS * sharpness;
  });
}

const TURN_DURATIONS_S = mapTravelModes((mode) => createTurnDurationsS(MODE_PROFILES[mode]));
const TURN_COSTS = mapTravelModes((mode) =>
  Int32Array.from(TURN_DURATIONS_S[mode], (durationS) => {
    return durationS * MODE_PROFILES[mode].turnCostFactor * 1000;
  }),
);

export function createCostModel(network: RoadNetwork, mode: TravelMode): CostModel {
  const { arcBearings, arcTypes, edgeLengths, nodeFlags, turnRules } = network;
  const { hasLeftHandTraffic, hasTrafficSignal, hasTurnRules } = NODE_FLAGS;
  const profile = MODE_PROFILES[mode];
  const costRates = network.roadTypes.costRates[mode];
  const entryPenalties = network.roadTypes.entryPenalties[mode];
  const turnCosts = TURN_COSTS[mode];
  const junctionFlag = JUNCTION_FLAGS[mode];
  const bearingMask = BEARING_STEP_COUNT - 1;
  const uTurnCost = (profile.uTurnS + profile.uTurnPenaltyS) * 1000;

  function getTurnIndex(flags: number, entryArc: number, exitArc: number): number {
    const stepCount = arcBearings[exitArc] - arcBearings[entryArc];
    return (flags & hasLeftHandTraffic ? -stepCount : stepCount) & bearingMask;
  }

  return {
    getArcCost(arc) {
      const costRate = costRates[arcTypes[arc]];
      return costRate === 0 ? FORBIDDEN : (edgeLengths[arc >> 1] * costRate) | 0;
    },

    getTurnCost(node, entryArc, exitArc) {
      const flags = nodeFlags[node];
      let cost = entryPenalties[arcTypes[exitArc]] - entryPenalties[arcTypes[entryArc ^ 1]];
      if (cost < 0) cost = 0;

      if (flags & hasTurnRules) {
        const ruleFlags = turnRules.get(getTurnKey(entryArc, exitArc)) ?? 0;
        if (ruleFlags & FORBIDDEN_TURN_FLAGS[mode]) return FORBIDDEN;
        if (ruleFlags & PRIVATE_TURN_FLAGS[mode]) cost += profile.accessPenaltiesS.private * 1000;
      }
      if (entryArc === exitArc) return flags & junctionFlag ? cost + uTurnCost : FORBIDDEN;
      if (flags & junctionFlag) cost += turnCosts[getTurnIndex(flags, entryArc, exitArc)];
      if (flags & hasTrafficSignal) cost += profile.trafficSignalS * 1000;
      return cost;
    },

    getArcDurationS(arc) {
      const speedKmh = network.getTraversal(arc, mode)?.speedKmh ?? 0;
      return (network.getLengthM(arc) * getPaceMsPerMeter(speedKmh)) / 1000;
    },

    getTurnDurationS(node, entryArc, exitArc) {
      if (entryArc === exitArc) return profile.uTurnS;
      const flags = nodeFlags[node];
      const isBoarding =
        network.getRoadType(exitArc).roadClass === "ferry" &&
        network.getRoadType(entryArc).roadClass !== "ferry";
      return (
        (flags & junctionFlag
          ? TURN_DURATIONS_S[mode][getTurnIndex(flags, entryArc, exitArc)]
          : 0) +
        (flags & hasTrafficSignal ? profile.trafficSignalS : 0) +
        (isBoarding ? profile.ferryBoardingS : 0)
      );
    },
  };
}
