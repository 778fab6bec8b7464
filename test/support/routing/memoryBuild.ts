import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { TileId } from "@/src/types/geo.types";
import { getTileKey } from "@/src/utils/geo/tiles";
import { getCoverageBounds } from "@/tools/data/getCoverageBounds";
import type { OsmElement } from "@/tools/data/osm/osm.types";
import { buildRoutingTilesFrom } from "@/tools/data/routing/buildRoutingTiles";
import type { OsmReader } from "@/tools/data/routing/readRoadSource";

interface MemoryBuild extends MapDataBuild {
  /** By tile key. A test may change the entries. */
  tiles: Map<string, Uint8Array>;
}

export function createMemoryReader(elements: OsmElement[]): OsmReader {
  return async ({ onNode, onWay, onRelation }) => {
    for (const element of elements) {
      if (element.type === "node") onNode?.(element);
      else if (element.type === "way") onWay?.(element);
      else onRelation?.(element);
    }
  };
}

/** Runs the real routing build on `elements`, and keeps the tiles in memory. */
export async function buildInMemory(
  elements: OsmElement[],
  buildId = "test",
): Promise<MemoryBuild> {
  const tiles = new Map<string, Uint8Array>();
  const tileIds: TileId[] = [];
  await buildRoutingTilesFrom(createMemoryReader(elements), {
    reportProgress() {},
    async writeTile(id, bytes) {
      tileIds.push(id);
      tiles.set(getTileKey(id), bytes);
    },
  });
  return {
    buildId,
    bounds: getCoverageBounds(tileIds),
    tiles,
    readTile: async (id) => tiles.get(getTileKey(id)) ?? null,
  };
}
