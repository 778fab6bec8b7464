import type { OsmTags } from "@/tools/data/osm/osm.types";

import type { Direction } from "./access";

const KMH_PER_UNIT: Record<string, number> = { mph: 1.609344, knots: 1.852 };

/** Typical limits of the zones in values such as "DE:urban". */
const ZONE_SPEEDS_KMH = new Map([
  ["walk", 7],
  ["living_street", 10],
  ["urban", 50],
  ["rural", 90],
  ["nsl_single", 96],
  ["nsl_dual", 112],
  ["trunk", 100],
  ["motorway", 120],
  ["none", 130],
]);

export type Surface = "paved" | "cobbled" | "compacted" | "loose" | "soft";

const SURFACE_VALUES: [Surface, string[]][] = [
  ["paved", ["paved", "asphalt", "concrete", "paving_stones", "grade1"]],
  ["cobbled", ["cobblestone", "cobblestone:flattened", "sett", "unhewn_cobblestone"]],
  ["compacted", ["compacted", "fine_gravel", "grade2"]],
  ["loose", ["unpaved", "gravel", "pebblestone", "grass_paver", "grade3"]],
  ["soft", ["ground", "dirt", "earth", "grass", "mud", "sand", "rock", "grade4", "grade5"]],
];

/** Returns null when the way has no limit that can be read. */
export function getMaxSpeedKmh(tags: OsmTags, direction: Direction): number | null {
  const value = (tags[`maxspeed:${direction}`] ?? tags.maxspeed)?.trim().toLowerCase();
  if (value === undefined) return null;
  const [, number, unit] = /^(?:[a-z]{2}:zone:?)?(\d+(?:\.\d+)?)\s*(mph|knots)?/.exec(value) ?? [];
  if (number === undefined) return ZONE_SPEEDS_KMH.get(value.replace(/^.*:/, "")) ?? null;
  const speedKmh = Number(number) * (KMH_PER_UNIT[unit] ?? 1);
  return speedKmh >= 1 ? speedKmh : null;
}

/** Returns null when neither `surface` nor `tracktype` has a recognized value. */
export function getSurface(tags: OsmTags): Surface | null {
  const findSurface = (value = "") => SURFACE_VALUES.find(([, list]) => list.includes(value))?.[0];
  return findSurface(tags.surface) ?? findSurface(tags.tracktype) ?? null;
}

/** Parses a ferry's `duration`: minutes, "HH:MM" or "HH:MM:SS". Returns null for other values. */
export function getDurationS(tags: OsmTags): number | null {
  const match = /^(\d+)(?::(\d\d))?(?::(\d\d))?$/.exec(tags.duration?.trim() ?? "");
  if (!match) return null;
  const [, first, minutes, seconds = 0] = match;
  const durationS =
    minutes === undefined
      ? Number(first) * 60
      : Number(first) * 3600 + Number(minutes) * 60 + Number(seconds);
  return durationS > 0 ? durationS : null;
}
