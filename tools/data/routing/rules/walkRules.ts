import type { RoadClass } from "@/src/features/routing/engine/format/roadType";

import type { ModeRules } from "./modeRules.types";

const WALKING_SPEED_KMH = 5;
const STEPS_SPEED_KMH = 3.5;

/** Walkers accept a small detour to avoid heavy traffic. */
const COST_FACTORS: Partial<Record<RoadClass, number>> = { trunk: 1.1, primary: 1.03 };

const CLIMBING_SCALES = ["alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"];

export const WALK_RULES: ModeRules = {
  getDefaultAccess({ roadClass, tags }) {
    if (roadClass === "motorway" || CLIMBING_SCALES.includes(tags.sac_scale ?? "")) return "never";
    return tags.motorroad === "yes" || tags.highway === "busway" ? "no" : "yes";
  },

  getPace({ roadClass }) {
    return {
      speedKmh: roadClass === "steps" ? STEPS_SPEED_KMH : WALKING_SPEED_KMH,
      costFactor: COST_FACTORS[roadClass] ?? 1,
    };
  },
};
