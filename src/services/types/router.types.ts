import type { Coordinate, LatLon } from "@/src/types/geo.types";

export type TravelMode = "drive" | "walk" | "cycle";

export interface RouteRequest {
  origin: LatLon & { headingDegrees?: number };
  destination: LatLon & { placeId?: string };
  mode: TravelMode;
}

export type Maneuver =
  | "depart"
  | "straight"
  | "slightLeft"
  | "left"
  | "sharpLeft"
  | "slightRight"
  | "right"
  | "sharpRight"
  | "uTurn"
  | "forkLeft"
  | "forkRight"
  | "rampLeft"
  | "rampRight"
  | "merge"
  | "roundabout"
  | "ferry"
  | "arrive";

export type Side = "left" | "right";

export interface Step {
  /** A sentence without a distance or a full stop, e.g. "Turn left onto Rue Grimaldi". */
  instruction: string;
  maneuver: Maneuver;
  /** Distance from this maneuver to the next one; 0 for "arrive". */
  distanceM: number;
  /** Travel time from this maneuver to the next one. */
  durationS: number;
  /** The street after the maneuver; empty when it has no name. */
  streetName: string;
  /** Index of the maneuver's position in `Route.geometry`. */
  pointIndex: number;
  /** One-based exit number; only for "roundabout". */
  roundaboutExit?: number;
  /** Only for "roundabout" and "uTurn", whose arrows depend on it. */
  drivingSide?: Side;
  /** Signposted destination of a ramp or fork. */
  signpost?: string;
  /** Side of the destination; only for "arrive", and absent when it lies on the route. */
  arrivalSide?: Side;
}

/** From `pointIndex` of `Route.geometry` on, the street has this name; empty when it has none. */
export interface StreetName {
  pointIndex: number;
  name: string;
}

export interface Route {
  id: string;
  request: RouteRequest;
  /** From the snapped origin to the snapped destination; at least two coordinates. */
  geometry: Coordinate[];
  distanceM: number;
  durationS: number;
  /** Starts with "depart" and ends with "arrive". */
  steps: Step[];
  /** Every change of name along the route, with or without a step. Starts at `pointIndex` 0. */
  streetNames: StreetName[];
  /** Epoch milliseconds. */
  fetchedAt: number;
}

export interface RouteOptions {
  signal?: AbortSignal;
  /** Upper limit on the number of routes, from 1 to 3. Default: 3. */
  maxRouteCount?: number;
}

export interface Router {
  /** Resolves with at least one route, best first. Rejects with `RouteError`. */
  findRoutes: (request: RouteRequest, options?: RouteOptions) => Promise<Route[]>;
}
