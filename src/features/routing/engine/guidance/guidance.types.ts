import type { RouteRequest, Step } from "@/src/services/types/router.types";
import type { Coordinate } from "@/src/types/geo.types";

import type { RoadType } from "../format/roadType";
import type { TileGraph } from "../graph/TileGraph";

/** The traveled part of one arc. */
export interface Leg {
  arc: number;
  roadType: RoadType;
  /** The name, or the road number of an unnamed road; empty when it has neither. */
  name: string;
  ref: string;
  signpost: string;
  /** Index of the leg's first point in the route geometry. */
  pointIndex: number;
  distanceM: number;
  /** Includes the turn onto the leg. */
  durationS: number;
}

export interface TracedRoute {
  graph: TileGraph;
  request: RouteRequest;
  geometry: Coordinate[];
  legs: Leg[];
}

/** Another road that the traveler could take at a junction. */
export interface Branch {
  /** From -180 to 180 degrees; 0 is straight ahead and positive is to the right. */
  angle: number;
  roadType: RoadType;
  isPrivate: boolean;
}

/** The node between two legs, as the traveler sees it. */
export interface Junction {
  entry: Leg;
  exit: Leg;
  /** Of the route's own turn, measured like `Branch.angle`. */
  angle: number;
  branches: Branch[];
  /** True when any third road meets here, even one that the traveler may not take. */
  hasOtherRoads: boolean;
  nodeFlags: number;
}

/** A step before its text, distance and duration are known. */
export interface Action extends Pick<
  Step,
  "maneuver" | "streetName" | "roundaboutExit" | "drivingSide" | "signpost" | "arrivalSide"
> {
  /** The action takes place at the start of this leg; `legs.length` for the arrival. */
  legIndex: number;
  /** The turn angle, or the compass bearing of a departure. */
  angle: number;
  /** The leg before the action; null for the departure. */
  previousLeg: Leg | null;
}
