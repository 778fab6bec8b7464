import { getPaceMsPerMeter, MODE_PROFILES } from "./modeProfiles";
import { mapTravelModes, TRAVEL_MODES, type RoadType } from "../format/roadType";
import { LENGTH_UNITS_PER_METER } from "../format/units";

/** The distinct road types of a network, with the per-mode costs that the search looks up. */
export class RoadTypeTable {
  readonly types: RoadType[] = [];
  /** Milliseconds per length unit at `2 * typeIndex + direction`; 0 where travel is forbidden. */
  readonly costRates = mapTravelModes((): number[] => []);
  /** Milliseconds, indexed like `costRates`. */
  readonly entryPenalties = mapTravelModes((): number[] => []);
  private readonly indexByJson = new Map<string, number>();

  /** Returns the index of `type`, adding it when the table has no equal type. */
  addType(type: RoadType): number {
    const json = JSON.stringify(type);
    const existingIndex = this.indexByJson.get(json);
    if (existingIndex !== undefined) return existingIndex;

    this.appendCosts(type);
    this.indexByJson.set(json, this.types.length);
    return this.types.push(type) - 1;
  }

  private appendCosts({ roadClass, traversals }: RoadType): void {
    for (const mode of TRAVEL_MODES) {
      const profile = MODE_PROFILES[mode];
      for (const { [mode]: traversal } of traversals) {
        const costSpeedKmh = traversal && traversal.speedKmh / traversal.costFactor;
        const pace = costSpeedKmh && getPaceMsPerMeter(Math.min(costSpeedKmh, profile.maxSpeedKmh));
        this.costRates[mode].push((pace ?? 0) / LENGTH_UNITS_PER_METER);

        const penaltyS =
          profile.accessPenaltiesS[traversal?.access ?? "open"] +
          (profile.classPenaltiesS[roadClass] ?? 0) +
          (roadClass === "ferry" ? profile.ferryBoardingS : 0);
        this.entryPenalties[mode].push(penaltyS * 1000);
      }
    }
  }
}
