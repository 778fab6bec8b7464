import type { TravelMode } from "@/src/services/types/router.types";
import type { Coordinate } from "@/src/types/geo.types";

import type { Leg } from "./guidance.types";
import { NODE_FLAGS } from "../format/flags";
import { formatRoadNumber } from "../format/formatRoadNumber";
import { createCostModel } from "../graph/costModel";
import type { TileGraph } from "../graph/TileGraph";
import type { QueryTask } from "../QueryTask";
import type { Path } from "../search/search.types";

/** A first or last leg below this length only touches a junction, so it is left out. */
const MIN_END_LEG_LENGTH_M = 0.5;
/** Less than the precision of stored coordinates. */
const SAME_POINT_DEGREES = 5e-7;
const ARCS_PER_CHECKPOINT = 32;

function isSamePoint([lonA, latA]: Coordinate, [lonB, latB]: Coordinate): boolean {
  return Math.abs(lonA - lonB) < SAME_POINT_DEGREES && Math.abs(latA - latB) < SAME_POINT_DEGREES;
}

/** Returns the geometry of `path`, and one leg for each of its arcs. */
export async function tracePath(
  graph: TileGraph,
  { arcs, origin, destination }: Path,
  mode: TravelMode,
  task: QueryTask,
): Promise<{ geometry: Coordinate[]; legs: Leg[] }> {
  const costModel = createCostModel(graph, mode);
  const geometry: Coordinate[] = [];
  const legs: Leg[] = [];

  for (let index = 0; index < arcs.length; index++) {
    const arc = arcs[index];
    const isFirst = index === 0;
    const isLast = index === arcs.length - 1;
    const share = (isLast ? destination.fraction : 1) - (isFirst ? origin.fraction : 0);
    const distanceM = graph.getLengthM(arc) * share;
    const isOnlyLeg = isLast && legs.length === 0;
    if ((isFirst || isLast) && !isOnlyLeg && distanceM < MIN_END_LEG_LENGTH_M) continue;

    let line = graph.getLine(arc);
    if (isLast) line = [...line.slice(0, destination.segmentIndex + 1), destination.coordinate];
    if (isFirst) line = [origin.coordinate, ...line.slice(origin.segmentIndex + 1)];

    const tail = graph.arcTails[arc];
    const isTailInterpolated = (graph.nodeFlags[tail] & NODE_FLAGS.isInterpolated) !== 0;
    if (legs.length === 0) geometry.push(line[0]);
    else if (isTailInterpolated && geometry.length > 1) geometry.pop();
    const pointIndex = geometry.length - 1;
    for (const point of line.slice(1)) {
      if (!isSamePoint(point, geometry[geometry.length - 1])) geometry.push(point);
    }

    const { name, ref, signposts } = graph.getLabel(arc);
    const turnS =
      legs.length === 0 ? 0 : costModel.getTurnDurationS(tail, arcs[index - 1] ^ 1, arc);
    legs.push({
      arc,
      roadType: graph.getRoadType(arc),
      name: name || formatRoadNumber(ref),
      ref,
      signpost: signposts[arc & 1],
      pointIndex,
      distanceM,
      durationS: turnS + costModel.getArcDurationS(arc) * share,
    });
    if (index % ARCS_PER_CHECKPOINT === 0) await task.runCheckpoint();
  }

  if (geometry.length === 1) geometry.push(destination.coordinate);
  return { geometry, legs };
}
