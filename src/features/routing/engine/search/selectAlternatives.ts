import { NONE } from "../graph/RoadNetwork";
import type { QueryTask } from "../QueryTask";
import type { BidirectionalSearch } from "./BidirectionalSearch";
import type { Path } from "./search.types";

/** An alternative costs at most this much more than the best path, relative to its roads' cost. */
const MAX_STRETCH = 0.25;
/** At most this share of a path's length may lie on another offered path. */
const MAX_SHARED_RATIO = 0.7;
/** The plateau must cover this share of the length by which a path leaves the best one. */
const MIN_PLATEAU_RATIO = 0.1;
const MAX_LENGTH_RATIO = 1.5;
const MAX_CANDIDATE_COUNT = 24;
const ARCS_PER_CHECKPOINT = 1_024;

/** A run of arcs that the forward and the backward tree share, so it is a shortest path itself. */
interface Plateau {
  firstArc: number;
  lengthM: number;
  /** Of the whole path through the plateau. */
  pathCost: number;
}

/** Returns by how much the cost of an alternative may exceed that of `bestPath`. */
export function getCostMargin(search: BidirectionalSearch, bestPath: Path): number {
  // Turn costs are left out: a penalty for a private destination must not widen the margin.
  const roadCost = bestPath.arcs.reduce((sum, arc) => sum + search.costModel.getArcCost(arc), 0);
  return MAX_STRETCH * Math.min(roadCost, bestPath.cost);
}

/** Returns the arc after the meeting arc `arc` on its plateau; `NONE` at the plateau's end. */
function getNextPlateauArc(search: BidirectionalSearch, arc: number): number {
  const { forward, backward } = search.workspace;
  const nextLabel = backward.parents[arc ^ 1];
  const nextArc = nextLabel ^ 1;
  return nextLabel >= 0 && forward.parents[nextArc] === arc && search.isMeetingArc(nextArc)
    ? nextArc
    : NONE;
}

/** Returns the plateau that starts with the meeting arc `firstArc`; null when it starts earlier. */
function measurePlateau(search: BidirectionalSearch, firstArc: number): Plateau | null {
  const previousArc = search.workspace.forward.parents[firstArc];
  const hasPrevious = previousArc >= 0 && search.isMeetingArc(previousArc);
  if (hasPrevious && getNextPlateauArc(search, previousArc) === firstArc) return null;

  let lengthM = 0;
  for (let arc = firstArc; arc >= 0; arc = getNextPlateauArc(search, arc)) {
    lengthM += search.network.getLengthM(arc);
  }
  return { firstArc, lengthM, pathCost: search.getCostVia(firstArc) };
}

async function findPlateaus(search: BidirectionalSearch, maxCost: number, task: QueryTask) {
  const { labeledArcs } = search.workspace.forward;
  const plateaus: Plateau[] = [];
  for (let index = 0; index < labeledArcs.length; index++) {
    if (index % ARCS_PER_CHECKPOINT === 0) await task.runCheckpoint();
    const arc = labeledArcs[index];
    if (!search.isMeetingArc(arc) || search.getCostVia(arc) > maxCost) continue;
    const plateau = measurePlateau(search, arc);
    if (plateau) plateaus.push(plateau);
  }
  return plateaus;
}

/**
 * Returns `bestPath` followed by up to `maxPathCount - 1` alternatives, cheapest first. This is the
 * plateau method: a long plateau means that the path through it has no needless detour.
 */
export async function selectAlternatives(
  search: BidirectionalSearch,
  bestPath: Path,
  maxPathCount: number,
  task: QueryTask,
): Promise<Path[]> {
  const { network } = search;
  const sumLengthsM = (arcs: number[]) =>
    arcs.reduce((sum, arc) => sum + network.getLengthM(arc), 0);
  const countRevisits = ({ arcs }: Path) => {
    return arcs.length - new Set(arcs.map((arc) => network.getHead(arc))).size;
  };
  const bestLengthM = sumLengthsM(bestPath.arcs);
  const maxRevisitCount = countRevisits(bestPath);
  const getScore = ({ pathCost, lengthM }: Plateau) => {
    return pathCost / bestPath.cost - lengthM / bestLengthM;
  };
  const maxCost = bestPath.cost + getCostMargin(search, bestPath);
  const minPlateauLengthM = bestLengthM * (1 - MAX_SHARED_RATIO) * MIN_PLATEAU_RATIO;
  const plateaus = (await findPlateaus(search, maxCost, task))
    .filter(({ lengthM }) => lengthM >= minPlateauLengthM)
    .sort((a, b) => getScore(a) - getScore(b))
    .slice(0, MAX_CANDIDATE_COUNT);

  const alternatives: Path[] = [];
  const offeredArcSets = [new Set(bestPath.arcs)];
  let shortestLengthM = bestLengthM;
  for (const plateau of plateaus) {
    if (offeredArcSets.length === maxPathCount) break;
    await task.runCheckpoint();
    const path = search.getPathVia(plateau.firstArc);
    const lengthM = sumLengthsM(path.arcs);
    const sharedLengthsM = offeredArcSets.map((offeredArcs) => {
      return sumLengthsM(path.arcs.filter((arc) => offeredArcs.has(arc)));
    });
    if (
      lengthM <= MAX_LENGTH_RATIO * bestLengthM &&
      Math.max(...sharedLengthsM) <= MAX_SHARED_RATIO * Math.min(lengthM, shortestLengthM) &&
      plateau.lengthM >= MIN_PLATEAU_RATIO * (lengthM - sharedLengthsM[0]) &&
      countRevisits(path) <= maxRevisitCount
    ) {
      alternatives.push(path);
      offeredArcSets.push(new Set(path.arcs));
      shortestLengthM = Math.min(shortestLengthM, lengthM);
    }
  }
  return [bestPath, ...alternatives.sort((a, b) => a.cost - b.cost)];
}
