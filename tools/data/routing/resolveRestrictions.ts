import type { RoadSource } from "./readRoadSource";
import type { Restriction } from "./rules/parseRestriction";
import type { SplitWays } from "./splitWays";

/** Bounds the search for a chain through the via ways of a malformed relation. */
const MAX_CHAIN_COUNT = 1_000;

/** A restriction as consecutive arcs: one from arc, any via arcs, and one to arc. */
export interface ArcRestriction extends Pick<Restriction, "mode" | "kind"> {
  arcs: number[];
}

function indexArcsByWayId(source: RoadSource, { edgeList }: SplitWays): Map<number, number[]> {
  const arcsByWayId = new Map<number, number[]>();
  for (const { fromWayIds, viaWayIds, toWayIds } of source.restrictions) {
    for (const wayId of [...fromWayIds, ...viaWayIds, ...toWayIds]) arcsByWayId.set(wayId, []);
  }
  edgeList.edgeWays.toArray().forEach((way, edge) => {
    arcsByWayId.get(source.wayIds[way])?.push(2 * edge, 2 * edge + 1);
  });
  return arcsByWayId;
}

/** Finds the arcs of each restriction. One whose members are missing or do not connect has none. */
export function resolveRestrictions(source: RoadSource, split: SplitWays): ArcRestriction[] {
  const { arcTails, edgeWays } = split.edgeList;
  const arcsByWayId = indexArcsByWayId(source, split);
  const getArcs = (wayIds: number[]) => wayIds.flatMap((wayId) => arcsByWayId.get(wayId) ?? []);
  const getHead = (arc: number) => arcTails.get(arc ^ 1);
  const getWay = (arc: number) => edgeWays.get(arc >> 1);
  const getSuccessors = (arc: number, candidates: number[]) => {
    return candidates.filter((candidate) => arcTails.get(candidate) === getHead(arc));
  };

  function findViaNodeChains({ fromWayIds, toWayIds }: Restriction, viaNodeId: number): number[][] {
    const viaNode = split.pointNodes[source.points.findIndex(viaNodeId)];
    const fromArcs = getArcs(fromWayIds).filter((arc) => getHead(arc) === viaNode);
    return fromArcs.flatMap((fromArc) => {
      return (
        getSuccessors(fromArc, getArcs(toWayIds))
          // From a way onto itself, the relation means a U-turn.
          .filter((toArc) => getWay(toArc) !== getWay(fromArc) || toArc === (fromArc ^ 1))
          .map((toArc) => [fromArc, toArc])
      );
    });
  }

  function findViaWayChains({ fromWayIds, viaWayIds, toWayIds }: Restriction): number[][] {
    const viaArcs = getArcs(viaWayIds);
    const toArcs = getArcs(toWayIds);
    const completeChains: number[][] = [];
    const chains = getArcs(fromWayIds).map((arc) => [arc]);
    for (let index = 0; index < Math.min(chains.length, MAX_CHAIN_COUNT); index++) {
      const chain = chains[index];
      const lastArc = chain[chain.length - 1];
      if (new Set(chain.slice(1).map(getWay)).size === new Set(viaWayIds).size) {
        completeChains.push(...getSuccessors(lastArc, toArcs).map((arc) => [...chain, arc]));
      }
      for (const arc of getSuccessors(lastArc, viaArcs)) {
        if (!chain.includes(arc) && !chain.includes(arc ^ 1)) chains.push([...chain, arc]);
      }
    }
    return completeChains;
  }

  return source.restrictions.flatMap((restriction) => {
    const { mode, kind, viaNodeId } = restriction;
    const chains =
      viaNodeId === undefined
        ? findViaWayChains(restriction)
        : findViaNodeChains(restriction, viaNodeId);
    return chains.map((arcs) => ({ mode, kind, arcs }));
  });
}
