import type { TravelMode } from "@/src/services/types/router.types";
import type { OsmTags } from "@/tools/data/osm/osm.types";

import type { Direction } from "./access";

type Flow = Direction | "both" | "neither";

const FLOW_BY_VALUE = new Map<string | undefined, Flow>([
  ["yes", "forward"],
  ["true", "forward"],
  ["1", "forward"],
  ["-1", "backward"],
  ["reverse", "backward"],
  ["no", "both"],
  ["false", "both"],
  ["0", "both"],
  ["alternating", "both"],
  // The direction changes with the time of day, which a route does not know.
  ["reversible", "neither"],
]);

const CYCLEWAY_KEYS = ["cycleway", "cycleway:left", "cycleway:right", "cycleway:both"];

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === "roundabout" || tags.junction === "circular";
}

function getVehicleFlow(tags: OsmTags): Flow {
  const isImplied =
    isRoundabout(tags) || tags.highway === "motorway" || tags.highway === "motorway_link";
  return (
    FLOW_BY_VALUE.get(tags["oneway:vehicle"] ?? tags.oneway) ?? (isImplied ? "forward" : "both")
  );
}

function hasContraflowCycling(tags: OsmTags, vehicleFlow: Flow): boolean {
  const oppositeDirection = vehicleFlow === "backward" ? "forward" : "backward";
  if (["yes", "designated"].includes(tags[`bicycle:${oppositeDirection}`] ?? "")) return true;
  return CYCLEWAY_KEYS.some((key) => {
    const laneFlow = FLOW_BY_VALUE.get(tags[`${key}:oneway`]);
    const hasOppositeLane =
      tags[key] !== "no" && (laneFlow === "both" || laneFlow === oppositeDirection);
    return hasOppositeLane || tags[key]?.startsWith("opposite");
  });
}

function getFlow(tags: OsmTags, mode: TravelMode): Flow {
  if (mode === "walk") return FLOW_BY_VALUE.get(tags["oneway:foot"]) ?? "both";
  const vehicleFlow = getVehicleFlow(tags);
  if (mode === "drive") {
    return (
      FLOW_BY_VALUE.get(tags["oneway:motorcar"] ?? tags["oneway:motor_vehicle"]) ?? vehicleFlow
    );
  }
  return (
    FLOW_BY_VALUE.get(tags["oneway:bicycle"]) ??
    (hasContraflowCycling(tags, vehicleFlow) ? "both" : vehicleFlow)
  );
}

export function allowsDirection(tags: OsmTags, mode: TravelMode, direction: Direction): boolean {
  const flow = getFlow(tags, mode);
  return flow === "both" || flow === direction;
}
