import { driveSide } from "@rapideditor/country-coder";

import {
  FORBIDDEN_TURN_FLAGS,
  JUNCTION_FLAGS,
  NODE_FLAGS,
} from "@/src/features/routing/engine/format/flags";
import { TRAVEL_MODES } from "@/src/features/routing/engine/format/roadType";
import { getTurnKey, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";
import type { TravelMode } from "@/src/services/types/router.types";

/** The driving side is looked up once per cell of this size, about 1 km. */
const DRIVING_SIDE_CELLS_PER_DEGREE = 100;

export function addTurnRule(
  network: RoadNetwork,
  entryArc: number,
  exitArc: number,
  flags: number,
): void {
  const key = getTurnKey(entryArc, exitArc);
  network.turnRules.set(key, (network.turnRules.get(key) ?? 0) | flags);
  network.nodeFlags[network.arcTails[exitArc]] |= NODE_FLAGS.hasTurnRules;
}

/** Applies turn rule `flags` to every move through `node`; turning back stays possible. */
export function addBarrier(network: RoadNetwork, node: number, flags: number): void {
  const arcs = network.getArcsFrom(node);
  for (const entryArc of arcs) {
    for (const exitArc of arcs) {
      if (entryArc !== exitArc) addTurnRule(network, entryArc, exitArc, flags);
    }
  }
  for (const mode of TRAVEL_MODES) {
    if (flags & FORBIDDEN_TURN_FLAGS[mode]) network.nodeFlags[node] |= JUNCTION_FLAGS[mode];
  }
}

/** Returns true when exactly two of `arcs` are open to `mode`, and either leads on to the other. */
function isThroughNode(network: RoadNetwork, arcs: number[], mode: TravelMode): boolean {
  const isOpen = (arc: number) => network.getTraversal(arc, mode) !== null;
  const usableArcs = arcs.filter((arc) => isOpen(arc) || isOpen(arc ^ 1));
  const [first, second] = usableArcs;
  return (
    usableArcs.length === 2 &&
    isOpen(first ^ 1) === isOpen(second) &&
    isOpen(second ^ 1) === isOpen(first)
  );
}

/** `copiedEdges` holds the copies made for restrictions, which are no roads of their own. */
export function flagJunctions(
  network: RoadNetwork,
  copiedEdges: ReadonlyMap<number, number>,
): void {
  for (let node = 0; node < network.nodeCount; node++) {
    const arcs = network.getArcsFrom(node).filter((arc) => !copiedEdges.has(arc >> 1));
    for (const mode of TRAVEL_MODES) {
      if (!isThroughNode(network, arcs, mode)) network.nodeFlags[node] |= JUNCTION_FLAGS[mode];
    }
  }
}

export function flagLeftHandTraffic(network: RoadNetwork): void {
  const isLeftByCell = new Map<number, boolean>();
  for (let node = 0; node < network.nodeCount; node++) {
    const coordinate = network.getCoordinate(node);
    const [column, row] = coordinate.map((value) =>
      Math.floor(value * DRIVING_SIDE_CELLS_PER_DEGREE),
    );
    const cell = column * 180 * DRIVING_SIDE_CELLS_PER_DEGREE + row;
    const isLeft = isLeftByCell.get(cell) ?? driveSide(coordinate) === "left";
    isLeftByCell.set(cell, isLeft);
    if (isLeft) network.nodeFlags[node] |= NODE_FLAGS.hasLeftHandTraffic;
  }
}
