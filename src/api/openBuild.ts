import { LRUCache } from "lru-cache";

import type { DataTileId, MapDataBuild } from "@/src/services/types/mapData.types";
import type { BuildIndex } from "@/src/services/types/offline.types";

import type { MapDataFile } from "./formats/fileDigest";
import { decodeIndexShard, findTileDigest, getShardKey } from "./formats/indexShard";
import type { IndexShard } from "./formats/indexShard";
import type { Manifest } from "./formats/manifest";
import { getDataTilePath, getIndexShardPath, type IndexedLayer } from "./formats/paths";

const MAX_DECODED_SHARD_COUNT = 24;

/** Resolves with bytes that match the digest of `file`. */
type ReadVerifiedFile = (file: MapDataFile, signal?: AbortSignal) => Promise<Uint8Array>;

/** Resolves tile ids to files through the index of `manifest`. */
export function openBuild(
  manifest: Manifest,
  readFile: ReadVerifiedFile,
): MapDataBuild & BuildIndex {
  const { buildId, bounds } = manifest;

  // Concurrent readers share a shard's request, so no reader's signal may abort it.
  const shards = new LRUCache<string, IndexShard, MapDataFile>({
    max: MAX_DECODED_SHARD_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (_path, _stale, { context }) => decodeIndexShard(await readFile(context)),
  });

  function getShardFile(layer: IndexedLayer, shardKey: string): MapDataFile | null {
    const digest = manifest.index[layer][shardKey];
    return digest ? { ...digest, path: getIndexShardPath(buildId, layer, shardKey) } : null;
  }

  function readShard(file: MapDataFile): Promise<IndexShard> {
    return shards.forceFetch(file.path, { context: file });
  }

  async function findTileFile(tile: DataTileId): Promise<MapDataFile | null> {
    const shardFile = getShardFile(tile.layer, getShardKey(tile));
    const tileDigest = shardFile && findTileDigest(await readShard(shardFile), tile);
    return tileDigest && { ...tileDigest, path: getDataTilePath(buildId, tile) };
  }

  return {
    buildId,
    bounds,
    getShardFile,
    readShard,
    async readTile(tile, signal) {
      const file = await findTileFile(tile);
      return file && readFile(file, signal);
    },
  };
}
