import type { RoadClass, Traversal } from "@/src/features/routing/engine/format/roadType";
import type { OsmTags } from "@/tools/data/osm/osm.types";

import type { Direction } from "./access";

export interface Road {
  tags: OsmTags;
  roadClass: RoadClass;
  isLink: boolean;
}

export type Pace = Pick<Traversal, "speedKmh" | "costFactor">;

export interface ModeRules {
  /** Access when no tag names the mode; "never" holds against any tag. */
  getDefaultAccess: (road: Road) => "yes" | "no" | "never";
  /** Not called for ferries. */
  getPace: (road: Road, direction: Direction) => Pace;
}
