import { TRAVEL_MODES } from "@/src/features/routing/engine/format/roadType";
import { encodeRoutingTile } from "@/src/features/routing/engine/format/routingTile";

import type { LayerBuildContext } from "../layerBuild.types";
import { buildHierarchy } from "./buildHierarchy";
import { buildRoadGraph } from "./buildRoadGraph";
import { markConnectedEdges } from "./markConnectedEdges";
import type { OsmReader } from "./readRoadSource";
import { splitIntoTiles } from "./splitIntoTiles";
import { readOsmFile } from "../osm/readOsmFile";

export async function buildRoutingTilesFrom(
  readOsm: OsmReader,
  { writeTile, reportProgress }: Pick<LayerBuildContext, "writeTile" | "reportProgress">,
): Promise<void> {
  reportProgress("reading roads");
  const graph = await buildRoadGraph(readOsm);
  const { network } = graph;

  for (const mode of TRAVEL_MODES) {
    reportProgress(`ranking ${network.edgeCount} road edges for mode "${mode}"`);
    markConnectedEdges(network, mode);
    buildHierarchy(network, mode, graph.originalEdges);
  }

  reportProgress("writing tiles");
  for (const tile of splitIntoTiles(graph)) await writeTile(tile.id, encodeRoutingTile(tile));
}

export function buildRoutingTiles(context: LayerBuildContext): Promise<void> {
  return buildRoutingTilesFrom((visitor) => readOsmFile(context.extractPath, visitor), context);
}
