import type { RoadClass } from "@/src/features/routing/engine/format/roadType";

import type { ModeRules } from "./modeRules.types";
import { getMaxSpeedKmh, getSurface, type Surface } from "./speedTags";

/** Average speeds where no limit is tagged. The other classes are closed to cars by default. */
const SPEEDS_KMH: Partial<Record<RoadClass, number>> = {
  motorway: 100,
  trunk: 85,
  primary: 65,
  secondary: 55,
  tertiary: 45,
  unclassified: 32,
  residential: 28,
  livingStreet: 12,
  service: 17,
  track: 10,
};
const OTHER_SPEED_KMH = 10;
const LINK_SPEED_RATIO = 0.6;
/** Traffic averages this share of the posted limit. */
const SPEED_LIMIT_RATIO = 0.88;

/** At an equal travel time, drivers prefer through roads. */
const COST_FACTORS: Partial<Record<RoadClass, number>> = {
  unclassified: 1.05,
  residential: 1.1,
  livingStreet: 1.2,
  service: 1.3,
  track: 2,
};

const SURFACE_MAX_SPEEDS_KMH: Record<Surface, number> = {
  paved: Infinity,
  cobbled: 35,
  compacted: 50,
  loose: 30,
  soft: 10,
};

export const DRIVE_RULES: ModeRules = {
  getDefaultAccess({ roadClass, tags }) {
    if (roadClass === "steps" || tags.area === "yes") return "never";
    if (tags.service === "emergency_access" || tags.smoothness === "impassable") return "no";
    return roadClass in SPEEDS_KMH && tags.highway !== "busway" ? "yes" : "no";
  },

  getPace({ roadClass, isLink, tags }, direction) {
    const classSpeedKmh = SPEEDS_KMH[roadClass] ?? OTHER_SPEED_KMH;
    const limitKmh = getMaxSpeedKmh(tags, direction);
    const speedKmh = limitKmh
      ? limitKmh * SPEED_LIMIT_RATIO
      : classSpeedKmh * (isLink ? LINK_SPEED_RATIO : 1);
    return {
      speedKmh: Math.min(speedKmh, SURFACE_MAX_SPEEDS_KMH[getSurface(tags) ?? "paved"]),
      costFactor: COST_FACTORS[roadClass] ?? 1,
    };
  },
};
