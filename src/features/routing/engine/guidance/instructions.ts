import type { Maneuver, Side } from "@/src/services/types/router.types";

import { isHighway } from "./classifyJunction";
import type { Action } from "./guidance.types";
import type { RoadClass } from "../format/roadType";

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

const ORDINALS = [
  "first",
  "second",
  "third",
  "fourth",
  "fifth",
  "sixth",
  "seventh",
  "eighth",
  "ninth",
  "tenth",
];

const TURN_PHRASES: Partial<Record<Maneuver, string>> = {
  straight: "Continue straight",
  slightLeft: "Bear left",
  left: "Turn left",
  sharpLeft: "Turn sharp left",
  slightRight: "Bear right",
  right: "Turn right",
  sharpRight: "Turn sharp right",
  forkLeft: "Keep left",
  forkRight: "Keep right",
  uTurn: "Make a U-turn",
};

/** Replaces the name of an unnamed way. */
const WAY_DESCRIPTIONS: Partial<Record<RoadClass, string>> = {
  track: "the track",
  cycleway: "the cycle path",
  path: "the path",
  footway: "the footpath",
  steps: "the steps",
};

function formatTarget({ streetName, isStreetAhead, signpost, junction, exit }: Action): string {
  if (signpost) return ` towards ${signpost}`;
  if (isStreetAhead) return ` towards ${streetName}`;
  if (streetName !== "") {
    return streetName === junction.entry.name ? ` to stay on ${streetName}` : ` onto ${streetName}`;
  }
  const description = WAY_DESCRIPTIONS[exit.roadType.roadClass];
  const isSameClass = exit.roadType.roadClass === junction.entry.roadType.roadClass;
  return description && !isSameClass ? ` onto ${description}` : "";
}

function formatRoundabout(action: Action): string {
  const { roundaboutExit, junction } = action;
  if (roundaboutExit === undefined) return "Enter the roundabout";
  const ordinal = ORDINALS[roundaboutExit - 1];
  const exit = ordinal ? `the ${ordinal} exit` : `exit ${roundaboutExit}`;
  const opening = junction.entry.roadType.isRoundabout ? "Take" : "At the roundabout, take";
  return `${opening} ${exit}${formatTarget(action)}`;
}

export function formatAction(action: Action): string {
  const { maneuver, streetName } = action;
  const entryType = action.junction.entry.roadType;
  switch (maneuver) {
    case "rampLeft":
    case "rampRight": {
      const side = maneuver === "rampLeft" ? "left" : "right";
      const road = isHighway(entryType) ? "exit" : "slip road";
      return `Take the ${road} on the ${side}${formatTarget(action)}`;
    }
    case "merge":
      return streetName ? `Merge onto ${streetName}` : "Merge with the traffic";
    case "roundabout":
      return formatRoundabout(action);
    case "ferry":
      return streetName ? `Take the ferry: ${streetName}` : "Take the ferry";
    default: {
      const phrase = entryType.roadClass === "ferry" ? "Leave the ferry" : TURN_PHRASES[maneuver];
      return `${phrase}${formatTarget(action)}`;
    }
  }
}

export function formatDeparture(bearingDegrees: number, streetName: string): string {
  const direction = COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
  return streetName ? `Head ${direction} on ${streetName}` : `Head ${direction}`;
}

export function formatArrival(side: Side | undefined): string {
  return side ? `Arrive at your destination on the ${side}` : "Arrive at your destination";
}
