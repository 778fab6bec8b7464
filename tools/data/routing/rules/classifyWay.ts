import type { RoadLabel } from "@/src/features/routing/engine/format/roadLabel";
import {
  mapTravelModes,
  TRAVEL_MODES,
  type RoadClass,
  type RoadType,
  type Traversal,
} from "@/src/features/routing/engine/format/roadType";
import type { TravelMode } from "@/src/services/types/router.types";
import type { OsmTags } from "@/tools/data/osm/osm.types";
import { splitTagValues } from "@/tools/data/osm/splitTagValues";

import { getTaggedAccess, resolveAccess, type Direction } from "./access";
import { CYCLE_RULES } from "./cycleRules";
import { DRIVE_RULES } from "./driveRules";
import type { ModeRules, Pace, Road } from "./modeRules.types";
import { allowsDirection, isRoundabout } from "./oneway";
import { WALK_RULES } from "./walkRules";

const MODE_RULES: Record<TravelMode, ModeRules> = {
  drive: DRIVE_RULES,
  walk: WALK_RULES,
  cycle: CYCLE_RULES,
};

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ["motorway", "motorway"],
  ["trunk", "trunk"],
  ["primary", "primary"],
  ["secondary", "secondary"],
  ["tertiary", "tertiary"],
  ["unclassified", "unclassified"],
  ["road", "unclassified"],
  ["residential", "residential"],
  ["living_street", "livingStreet"],
  ["service", "service"],
  ["busway", "service"],
  ["track", "track"],
  ["cycleway", "cycleway"],
  ["path", "path"],
  ["bridleway", "path"],
  ["footway", "footway"],
  ["pedestrian", "footway"],
  ["platform", "footway"],
  ["corridor", "footway"],
  ["elevator", "footway"],
  ["steps", "steps"],
]);

const DEFAULT_FERRY_SPEED_KMH = 15;
const FERRY_COST_FACTOR = 1.5;
const MAX_SIGNPOST_ITEM_COUNT = 3;

function getRoadClass(tags: OsmTags): RoadClass | undefined {
  if (tags.route === "ferry" || tags.route === "shuttle_train") return "ferry";
  if (tags.highway !== undefined)
    return ROAD_CLASS_BY_HIGHWAY.get(tags.highway.replace(/_link$/, ""));
  const isWalkway = tags.man_made === "pier" || tags.railway === "platform";
  return isWalkway ? "footway" : undefined;
}

/** A ferry carries cars unless its tags name only other passengers. */
function isFerryOpenByDefault(tags: OsmTags, mode: TravelMode): boolean {
  if (mode !== "drive") return true;
  const carriesRoad = ROAD_CLASS_BY_HIGHWAY.has(tags.ferry) && tags.ferry !== "footway";
  return (
    carriesRoad || tags.vehicle === "yes" || (tags.foot ?? tags.bicycle ?? tags.ferry) === undefined
  );
}

function getTraversal(
  road: Road,
  mode: TravelMode,
  direction: Direction,
  ferryPace: Pace,
): Traversal | null {
  const { tags, roadClass } = road;
  const rules = MODE_RULES[mode];
  const isFerry = roadClass === "ferry";
  const defaultAccess = rules.getDefaultAccess(road);
  if (defaultAccess === "never" || !allowsDirection(tags, mode, direction)) return null;

  const isOpenByDefault = isFerry ? isFerryOpenByDefault(tags, mode) : defaultAccess === "yes";
  const access = resolveAccess(getTaggedAccess(tags, mode, direction), isOpenByDefault);
  if (!access) return null;
  const { speedKmh, costFactor } = isFerry ? ferryPace : rules.getPace(road, direction);
  // Rounded as the tile format stores it, so that the build and the app compute the same costs.
  return { access, speedKmh: Math.max(1, Math.round(speedKmh * 10) / 10), costFactor };
}

/** Returns null when no mode can use the way. */
export function classifyWay(
  tags: OsmTags,
  ferrySpeedKmh = DEFAULT_FERRY_SPEED_KMH,
): RoadType | null {
  const roadClass = getRoadClass(tags);
  if (!roadClass || tags.impassable === "yes") return null;

  const road = { tags, roadClass, isLink: tags.highway?.endsWith("_link") ?? false };
  const ferryPace = { speedKmh: ferrySpeedKmh, costFactor: FERRY_COST_FACTOR };
  const forward = mapTravelModes((mode) => getTraversal(road, mode, "forward", ferryPace));
  const backward = mapTravelModes((mode) => getTraversal(road, mode, "backward", ferryPace));
  if (!TRAVEL_MODES.some((mode) => forward[mode] ?? backward[mode])) return null;
  return {
    roadClass,
    isLink: road.isLink,
    isRoundabout: isRoundabout(tags),
    traversals: [forward, backward],
  };
}

/** Joins the first road number and the first destinations of two semicolon-separated lists. */
export function formatSignpost(destinations?: string, refs?: string): string {
  const items = [...splitTagValues(refs).slice(0, 1), ...splitTagValues(destinations)];
  return items.slice(0, MAX_SIGNPOST_ITEM_COUNT).join(", ");
}

function getSignpost(tags: OsmTags, direction: Direction): string {
  const getValue = (key: string) => {
    const plainDirection = tags.oneway === "-1" ? "backward" : "forward";
    return tags[`${key}:${direction}`] ?? (direction === plainDirection ? tags[key] : undefined);
  };
  const destinations = getValue("destination") ?? getValue("destination:street");
  return formatSignpost(destinations, getValue("destination:ref"));
}

export function getRoadLabel(tags: OsmTags): RoadLabel {
  return {
    name: tags.name?.trim() ?? "",
    ref: splitTagValues(tags.ref)[0] ?? "",
    signposts: [getSignpost(tags, "forward"), getSignpost(tags, "backward")],
    // Other values, such as "building_passage", are at street level.
    isTunnel: tags.tunnel === "yes",
  };
}
