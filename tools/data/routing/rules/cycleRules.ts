import type { RoadClass } from "@/src/features/routing/engine/format/roadType";
import type { OsmTags } from "@/tools/data/osm/osm.types";

import { getTaggedAccess } from "./access";
import type { ModeRules, Road } from "./modeRules.types";
import { getSurface, type Surface } from "./speedTags";

const SURFACE_SPEEDS_KMH: Record<Surface, number> = {
  paved: 17,
  cobbled: 12,
  compacted: 14,
  loose: 11,
  soft: 8,
};
const PUSHING_SPEED_KMH = 4.5;
const CARRYING_SPEED_KMH = 2;

/** Cyclists prefer cycleways, then quiet streets. */
const COST_FACTORS: Partial<Record<RoadClass, number>> = {
  trunk: 2,
  primary: 1.35,
  secondary: 1.25,
  tertiary: 1.15,
  unclassified: 1.08,
  residential: 1.08,
  livingStreet: 1.08,
  service: 1.15,
  track: 1.1,
  cycleway: 1,
  path: 1.05,
  footway: 1.15,
  steps: 3,
};
/** The highest cost factor of a road with a cycle lane or track. */
const CYCLE_LANE_COST_FACTOR = 1.05;
const SIDEPATH_COST_FACTOR = 3;

function hasCycleLane(tags: OsmTags): boolean {
  const values = [
    tags.cycleway,
    tags["cycleway:both"],
    tags["cycleway:left"],
    tags["cycleway:right"],
  ];
  return values.some((value) => value === "lane" || value === "track");
}

function mustDismount({ roadClass, tags }: Road): boolean {
  if (tags.bicycle === "dismount") return true;
  return roadClass === "footway" && !getTaggedAccess(tags, "cycle")?.isSpecific;
}

function getCostFactor({ roadClass, tags }: Road): number {
  if (tags.bicycle === "use_sidepath") return SIDEPATH_COST_FACTOR;
  if (tags.bicycle === "designated" && roadClass === "path") return 1;
  const classFactor = COST_FACTORS[roadClass] ?? 1;
  return hasCycleLane(tags) ? Math.min(classFactor, CYCLE_LANE_COST_FACTOR) : classFactor;
}

export const CYCLE_RULES: ModeRules = {
  getDefaultAccess({ roadClass, tags }) {
    const isMountainTrail = tags.sac_scale !== undefined && tags.sac_scale !== "hiking";
    const isClosed =
      roadClass === "motorway" ||
      tags.motorroad === "yes" ||
      tags.highway === "busway" ||
      tags.highway === "bridleway";
    return isClosed || isMountainTrail ? "no" : "yes";
  },

  getPace(road) {
    const { roadClass, tags } = road;
    const costFactor = getCostFactor(road);
    if (roadClass === "steps") return { speedKmh: CARRYING_SPEED_KMH, costFactor };
    if (mustDismount(road)) return { speedKmh: PUSHING_SPEED_KMH, costFactor };
    const isUnpavedByDefault =
      roadClass === "track" || (roadClass === "path" && tags.bicycle !== "designated");
    const surface = getSurface(tags) ?? (isUnpavedByDefault ? "loose" : "paved");
    return { speedKmh: SURFACE_SPEEDS_KMH[surface], costFactor };
  },
};
