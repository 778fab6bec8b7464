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
  /** Index of `exit` in the route's legs. */
  legIndex: number;
  entry: Leg;
  exit: Leg;
  /** Of the route's own turn, measured like `Branch.angle`. */
  angle: number;
  branches: Branch[];
  /** True when any third road meets here, even one that the traveler may not take. */
  hasOtherRoads: boolean;
  nodeFlags: number;
}

/** A step at a junction, before its text, distance and duration are known. */
export interface Action extends Pick<
  Step,
  "maneuver" | "streetName" | "roundaboutExit" | "drivingSide" | "signpost"
> {
  /** Where the action starts. */
  junction: Junction;
  /** The leg on which it ends, which for a roundabout lies several junctions later. */
  exit: Leg;
  angle: number;
  /** True when `streetName` names the street at the far end of an unnamed link or connector. */
  isStreetAhead: boolean;
}
