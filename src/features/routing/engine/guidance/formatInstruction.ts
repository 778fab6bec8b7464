import { isHighway } from "./classifyJunction";
import type { Action } from "./guidance.types";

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

const TURN_PHRASES = {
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

function formatTarget({ streetName, signpost, previousLeg }: Action): string {
  if (signpost) return ` towards ${signpost}`;
  if (streetName === "") return "";
  return streetName === previousLeg?.name ? ` to stay on ${streetName}` : ` onto ${streetName}`;
}

function formatRoundabout(action: Action): string {
  const { roundaboutExit, previousLeg } = action;
  if (roundaboutExit === undefined) return "Enter the roundabout";
  const ordinal = ORDINALS[roundaboutExit - 1];
  const exit = ordinal ? `the ${ordinal} exit` : `exit ${roundaboutExit}`;
  const opening = previousLeg?.roadType.isRoundabout ? "Take" : "At the roundabout, take";
  return `${opening} ${exit}${formatTarget(action)}`;
}

/** Returns the text of a step, in British English. */
export function formatInstruction(action: Action): string {
  const { maneuver, streetName, previousLeg } = action;
  switch (maneuver) {
    case "depart": {
      const direction = COMPASS_POINTS[Math.round(action.angle / 45) % COMPASS_POINTS.length];
      return streetName ? `Head ${direction} on ${streetName}` : `Head ${direction}`;
    }
    case "straight": {
      const isLeavingFerry = previousLeg?.roadType.roadClass === "ferry";
      return `${isLeavingFerry ? "Leave the ferry" : "Continue straight"}${formatTarget(action)}`;
    }
    case "rampLeft":
    case "rampRight": {
      const road = previousLeg && isHighway(previousLeg.roadType) ? "exit" : "slip road";
      const side = maneuver === "rampLeft" ? "left" : "right";
      return `Take the ${road} on the ${side}${formatTarget(action)}`;
    }
    case "merge":
      return streetName ? `Merge onto ${streetName}` : "Merge with the traffic";
    case "roundabout":
      return formatRoundabout(action);
    case "ferry":
      return streetName ? `Take the ferry: ${streetName}` : "Take the ferry";
    case "arrive":
      return action.arrivalSide
        ? `Arrive at your destination on the ${action.arrivalSide}`
        : "Arrive at your destination";
    default:
      return `${TURN_PHRASES[maneuver]}${formatTarget(action)}`;
  }
}
