import { LRUCache } from "lru-cache";

import type { DataTileId, MapDataBuild } from "@/src/services/types/mapData.types";

import type { MapDataFile } from "./formats/fileDigest";
import { decodeIndexShard, findTileDigest, getShardKey } from "./formats/indexShard";
import type { IndexShard } from "./formats/indexShard";
import type { Manifest } from "./formats/manifest";
import { getDataTilePath, getIndexShardPath } from "./formats/paths";

const MAX_DECODED_SHARD_COUNT = 24;

/** Resolves with bytes that match the digest of `file`. */
export type ReadVerifiedFile = (file: MapDataFile, signal?: AbortSignal) => Promise<Uint8Array>;

/** Resolves tile ids to files through the index of `manifest`. */
export function openBuild(manifest: Manifest, readFile: ReadVerifiedFile): MapDataBuild {
  const { buildId, bounds } = manifest;

  // Concurrent readers share a shard's request, so no reader's signal may abort it.
  const shards = new LRUCache<string, IndexShard, MapDataFile>({
    max: MAX_DECODED_SHARD_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (_path, _stale, { context }) => decodeIndexShard(await readFile(context)),
  });

  async function findTileFile(tile: DataTileId): Promise<MapDataFile | null> {
    const shardKey = getShardKey(tile);
    const shardDigest = manifest.index[tile.layer][shardKey];
    if (!shardDigest) return null;

    const path = getIndexShardPath(buildId, tile.layer, shardKey);
    const shard = await shards.forceFetch(path, { context: { ...shardDigest, path } });
    const tileDigest = findTileDigest(shard, tile);
    return tileDigest && { ...tileDigest, path: getDataTilePath(buildId, tile) };
  }

  return {
    buildId,
    bounds,
    async readTile(tile, signal) {
      const file = await findTileFile(tile);
      return file && readFile(file, signal);
    },
  };
}
