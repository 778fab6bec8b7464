import type { Coordinate } from "@/src/types/geo.types";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/src/utils/geo/spherical";

import { FRAGMENT_LEVEL, HIERARCHY_LEVELS, LOCAL_LEVEL } from "../format/hierarchy";
import { UNITS_PER_DEGREE } from "../format/units";
import { getPaceMsPerMeter, type ModeProfile } from "../graph/modeProfiles";
import type { RoadNetwork } from "../graph/RoadNetwork";

const FULL_CIRCLE = 360 * UNITS_PER_DEGREE;
const HALF_CIRCLE = FULL_CIRCLE / 2;
const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;

/** What the search derives from a node's distances to the two ends, computed once per node. */
export class SearchArea {
  readonly isMeasured: Uint8Array;
  /** The average A* potential: half the lower bound to the destination less that to the origin. */
  readonly potentials: Int32Array;
  /** The lowest hierarchy level that the search follows from each node. */
  readonly minLevels: Uint8Array;
  private readonly network: RoadNetwork;
  private originLon = 0;
  private originLat = 0;
  private destinationLon = 0;
  private destinationLat = 0;
  private lonScale = 1;
  private potentialPerUnit = 0;
  /** In coordinate units, for each level above `LOCAL_LEVEL`. */
  private levelDistances: number[] = [];

  constructor(network: RoadNetwork) {
    this.network = network;
    this.isMeasured = new Uint8Array(network.nodeFlags.length);
    this.potentials = new Int32Array(network.nodeFlags.length);
    this.minLevels = new Uint8Array(network.nodeFlags.length);
  }

  /** `radiusFactor` scales the distance around both ends within which each level is searched. */
  setEndpoints(
    origin: Coordinate,
    destination: Coordinate,
    profile: ModeProfile,
    radiusFactor: number,
  ) {
    this.isMeasured.fill(0);
    const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);
    [this.originLon, this.originLat] = origin.map(toUnits);
    [this.destinationLon, this.destinationLat] = destination.map(toUnits);
    const polewardLat = Math.max(Math.abs(origin[1]), Math.abs(destination[1]));
    this.lonScale = Math.cos(polewardLat * RADIANS_PER_DEGREE);
    this.potentialPerUnit = (getPaceMsPerMeter(profile.maxSpeedKmh) * METERS_PER_UNIT) / 2;
    this.levelDistances = HIERARCHY_LEVELS.slice(LOCAL_LEVEL + 1, profile.topLevel + 1).map(
      ({ minDistanceM }) => (minDistanceM * radiusFactor) / METERS_PER_UNIT,
    );
  }

  measureNode(node: number): void {
    const lon = this.network.nodeLons[node];
    const lat = this.network.nodeLats[node];
    const toOrigin = this.getDistance(lon - this.originLon, lat - this.originLat);
    const toDestination = this.getDistance(lon - this.destinationLon, lat - this.destinationLat);
    const toNearerEnd = toOrigin < toDestination ? toOrigin : toDestination;

    let levelCount = 0;
    const { levelDistances } = this;
    while (levelCount < levelDistances.length && toNearerEnd > levelDistances[levelCount]) {
      levelCount++;
    }
    this.minLevels[node] = levelCount === 0 ? FRAGMENT_LEVEL : LOCAL_LEVEL + levelCount;
    this.potentials[node] = (toDestination - toOrigin) * this.potentialPerUnit;
    this.isMeasured[node] = 1;
  }

  /** Returns an equirectangular distance, along the short arc across the antimeridian. */
  private getDistance(lonDelta: number, latDelta: number): number {
    const lonSpan = lonDelta < 0 ? -lonDelta : lonDelta;
    const east = (lonSpan > HALF_CIRCLE ? FULL_CIRCLE - lonSpan : lonSpan) * this.lonScale;
    return Math.sqrt(east * east + latDelta * latDelta);
  }
}
