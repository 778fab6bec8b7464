import type { Coordinate } from "@/src/types/geo.types";

/** A point on an arc where a route may start or end. */
export interface Anchor {
  arc: number;
  /** Share of the arc's length that lies before the point. */
  fraction: number;
  coordinate: Coordinate;
  /** The point lies between this point of the arc's line and the next. */
  segmentIndex: number;
}

/** The first arc is traveled from `origin` on, and the last one up to `destination`. */
export interface Path {
  arcs: number[];
  origin: Anchor;
  destination: Anchor;
  cost: number;
}
