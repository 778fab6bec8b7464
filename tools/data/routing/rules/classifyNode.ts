import {
  FORBIDDEN_TURN_FLAGS,
  NODE_FLAGS,
  PRIVATE_TURN_FLAGS,
} from "@/src/features/routing/engine/format/flags";
import { TRAVEL_MODES } from "@/src/features/routing/engine/format/roadType";
import type { TravelMode } from "@/src/services/types/router.types";
import type { OsmTags } from "@/tools/data/osm/osm.types";

import { getTaggedAccess, resolveAccess } from "./access";

/** Barriers that a car passes unless an access tag says otherwise. */
const DRIVABLE_BARRIERS = new Set([
  "border_control",
  "bump_gate",
  "cattle_grid",
  "checkpoint",
  "entrance",
  "gate",
  "height_restrictor",
  "kerb",
  "lift_gate",
  "no",
  "sally_port",
  "sliding_gate",
  "swing_gate",
  "toll_booth",
]);
const SOLID_BARRIERS = new Set(["fence", "wall", "retaining_wall", "hedge"]);
const PEDESTRIAN_BARRIERS = new Set([
  "stile",
  "turnstile",
  "full-height_turnstile",
  "kissing_gate",
]);

function isBarrierOpenByDefault(barrier: string, mode: TravelMode): boolean {
  if (mode === "drive") return DRIVABLE_BARRIERS.has(barrier);
  return !SOLID_BARRIERS.has(barrier) && (mode === "walk" || !PEDESTRIAN_BARRIERS.has(barrier));
}

/** Returns the turn rule flags that apply to every move through the node; 0 without a barrier. */
export function getBarrierFlags(tags: OsmTags): number {
  const { barrier } = tags;
  if (barrier === undefined) return 0;

  let flags = 0;
  for (const mode of TRAVEL_MODES) {
    const access = resolveAccess(
      getTaggedAccess(tags, mode),
      isBarrierOpenByDefault(barrier, mode),
    );
    const isPrivate = access === "private" || tags.locked === "yes";
    if (access === null) flags |= FORBIDDEN_TURN_FLAGS[mode];
    else if (isPrivate || (access === "destination" && mode === "drive")) {
      flags |= PRIVATE_TURN_FLAGS[mode];
    }
  }
  return flags;
}

export function getNodeFlags({ highway }: OsmTags): number {
  if (highway === "traffic_signals") return NODE_FLAGS.hasTrafficSignal;
  return highway === "mini_roundabout" ? NODE_FLAGS.isMiniRoundabout : 0;
}
