import type { Maneuver } from "@/src/services/types/router.types";

/** An arrow in a 48 by 48 view box. */
interface ManeuverShape {
  stem: string;
  /** Position of the arrowhead's base, and its direction in degrees clockwise from up. */
  head: [x: number, y: number, degrees: number];
  /** The road that is not taken, drawn faintly. */
  branch?: string;
  isMirrored?: boolean;
}

const STRAIGHT: ManeuverShape = { stem: "M24 44V18", head: [24, 18, 0] };
const SLIGHT_RIGHT: ManeuverShape = { stem: "M16 44V32q0-5 4-9l6-6", head: [26, 17, 45] };
const RIGHT: ManeuverShape = { stem: "M10 43V27q0-11 11-11h9", head: [30, 16, 90] };
const SHARP_RIGHT: ManeuverShape = { stem: "M11 44V13q0-7 6-2l14 14", head: [31, 25, 135] };
const FORK_RIGHT: ManeuverShape = {
  stem: "M22 44V34q0-5 3-9l6-8",
  head: [31, 17, 37],
  branch: "M22 36q0-7-3-11L7 9",
};
const RAMP_RIGHT: ManeuverShape = {
  stem: "M13 44V38q0-5 4-9l12-11",
  head: [29, 18, 47],
  branch: "M13 40V4",
};

function mirrorShape(shape: ManeuverShape): ManeuverShape {
  return { ...shape, isMirrored: true };
}

/** "uTurn" and "roundabout" are drawn for right-hand traffic. */
export const MANEUVER_SHAPES: Record<Exclude<Maneuver, "ferry" | "arrive">, ManeuverShape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slightRight: SLIGHT_RIGHT,
  slightLeft: mirrorShape(SLIGHT_RIGHT),
  right: RIGHT,
  left: mirrorShape(RIGHT),
  sharpRight: SHARP_RIGHT,
  sharpLeft: mirrorShape(SHARP_RIGHT),
  forkRight: FORK_RIGHT,
  forkLeft: mirrorShape(FORK_RIGHT),
  rampRight: RAMP_RIGHT,
  rampLeft: mirrorShape(RAMP_RIGHT),
  uTurn: { stem: "M37 44V18a11 11 0 0 0-22 0v9", head: [15, 27, 180] },
  merge: { stem: "M11 43q13-8 13-20v-6", head: [24, 17, 0], branch: "M37 43q-13-8-13-20" },
  roundabout: { stem: "M28 47v-8a16 16 0 1 0-15.5-20", head: [12.5, 19, 185] },
};
