import type { AccessKind } from "@/src/features/routing/engine/format/roadType";
import type { TravelMode } from "@/src/services/types/router.types";
import type { OsmTags } from "@/tools/data/osm/osm.types";
import { splitTagValues } from "@/tools/data/osm/splitTagValues";

export type Direction = "forward" | "backward";

/** OpenStreetMap's access keys for each mode, from the most to the least specific. */
export const ACCESS_KEYS: Record<TravelMode, readonly string[]> = {
  drive: ["motorcar", "motor_vehicle", "vehicle", "access"],
  cycle: ["bicycle", "vehicle", "access"],
  walk: ["foot", "access"],
};

/** These keys can close a way or a barrier, but do not open one that is built for other traffic. */
const GENERAL_KEYS = new Set(["vehicle", "access"]);

const ACCESS_VALUES: [AccessKind | "no", string[]][] = [
  ["open", ["yes", "designated", "permissive", "official", "public", "dismount", "use_sidepath"]],
  ["destination", ["destination", "customers", "delivery", "residents", "discouraged"]],
  ["private", ["private", "permit"]],
  ["no", ["no", "agricultural", "forestry", "emergency", "military", "psv", "bus", "restricted"]],
];

interface TaggedAccess {
  access: AccessKind | "no";
  /** True when the tag names the mode, as `bicycle` does and `access` does not. */
  isSpecific: boolean;
}

/** Returns the most permissive access of a value list such as "agricultural;destination". */
function parseAccess(value: string): AccessKind | "no" | undefined {
  const items = splitTagValues(value);
  return ACCESS_VALUES.find(([, values]) => items.some((item) => values.includes(item)))?.[0];
}

/** Returns the access that the most specific recognized tag gives; null when there is none. */
export function getTaggedAccess(
  tags: OsmTags,
  mode: TravelMode,
  direction?: Direction,
): TaggedAccess | null {
  for (const key of ACCESS_KEYS[mode]) {
    const value = (direction && tags[`${key}:${direction}`]) ?? tags[key];
    const access = value === undefined ? undefined : parseAccess(value);
    if (access) return { access, isSpecific: !GENERAL_KEYS.has(key) };
  }
  return null;
}

/** Combines the tags with the default of the way or barrier. Returns null when access is denied. */
export function resolveAccess(
  tagged: TaggedAccess | null,
  isOpenByDefault: boolean,
): AccessKind | null {
  if (!isOpenByDefault && !tagged?.isSpecific) return null;
  const access = tagged?.access ?? "open";
  return access === "no" ? null : access;
}
