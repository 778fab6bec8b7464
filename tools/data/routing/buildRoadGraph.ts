import { decodeRoadLabel, encodeRoadLabel } from "@/src/features/routing/engine/format/roadLabel";
import { TRAVEL_MODES } from "@/src/features/routing/engine/format/roadType";
import { NONE, type RoadNetwork } from "@/src/features/routing/engine/graph/RoadNetwork";

import type { BlobColumnBuilder } from "./BlobColumnBuilder";
import { addBarrier, flagJunctions, flagLeftHandTraffic } from "./junctionRules";
import { readRoadSource, type OsmReader } from "./readRoadSource";
import { resolveRestrictions } from "./resolveRestrictions";
import { RestrictionAutomaton } from "./RestrictionAutomaton";
import { splitWays } from "./splitWays";

export interface RoadGraph {
  network: RoadNetwork;
  edgeShapes: BlobColumnBuilder;
  edgeLabels: Int32Array;
  /** Label 0 is empty. */
  labels: BlobColumnBuilder;
  /** For each edge that was copied for a restriction, the edge that it copies. */
  originalEdges: ReadonlyMap<number, number>;
}

/** Gives the links that leave `node` this signpost, unless their own tags have one. */
function addExitSignpost({ network, edgeLabels, labels }: RoadGraph, node: number, text: string) {
  for (const arc of network.getArcsFrom(node)) {
    if (!network.getRoadType(arc).isLink || !network.getTraversal(arc, "drive")) continue;
    const label = decodeRoadLabel(labels.get(edgeLabels[arc >> 1]));
    label.signposts[arc & 1] ||= text;
    edgeLabels[arc >> 1] = labels.push(encodeRoadLabel(label));
  }
}

/** Builds the whole network with its turn rules. Its edges have no hierarchy levels yet. */
export async function buildRoadGraph(readOsm: OsmReader): Promise<RoadGraph> {
  const source = await readRoadSource(readOsm);
  const split = splitWays(source);
  const { edgeList, pointNodes } = split;
  const { edgeShapes, originalEdges } = edgeList;

  const restrictions = resolveRestrictions(source, split);
  const automata = TRAVEL_MODES.map((mode) => {
    return new RestrictionAutomaton(mode, restrictions, edgeList, source.roadTypes);
  });
  const network = edgeList.createNetwork(source.roadTypes);
  for (const automaton of automata) automaton.writeTurnRules(network);
  source.pointBarriers.forEach((flags, point) => {
    if (flags !== 0 && pointNodes[point] !== NONE) addBarrier(network, pointNodes[point], flags);
  });
  flagJunctions(network, originalEdges);
  flagLeftHandTraffic(network);

  const edgeLabels = edgeList.edgeWays.toArray().map((way) => source.wayLabels[way]);
  const graph = { network, edgeShapes, edgeLabels, labels: source.labels, originalEdges };
  for (const [point, text] of source.pointSignposts) {
    if (pointNodes[point] !== NONE) addExitSignpost(graph, pointNodes[point], text);
  }
  return graph;
}
