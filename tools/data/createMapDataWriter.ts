import { createHash } from "node:crypto";
import { existsSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { computeDigest } from "@/src/api/formats/fileDigest";
import { encodeIndexShard } from "@/src/api/formats/indexShard";
import {
  encodeManifest,
  type Manifest,
  MAP_DATA_FORMAT,
  MAP_DATA_VERSION,
} from "@/src/api/formats/manifest";
import { PACK_STYLE } from "@/src/api/formats/packStyle";
import {
  BUILD_PARENT_DIRECTORIES,
  COVERAGE_PATH,
  getDataTilePath,
  getDisplayTilePath,
  getIndexShardPath,
  type IndexedLayer,
  MANIFEST_PATH,
  PACK_STYLE_PATH,
} from "@/src/api/formats/paths";
import type { DataTileId } from "@/src/services/types/mapData.types";
import type { Bounds, TileId } from "@/src/types/geo.types";
import { createBoundsFeature } from "@/src/utils/geo/boundsFeature";
import { getTileKey } from "@/src/utils/geo/tiles";

import { getCoverageBounds } from "./getCoverageBounds";
import { TileIndexBuilder } from "./TileIndexBuilder";

/** The build id is a hash of the content, so files are written under this one until it is known. */
const PENDING_BUILD_ID = "pending";

export interface MapDataWriter {
  indexes: Readonly<Record<IndexedLayer, TileIndexBuilder>>;
  writeDataTile: (tile: DataTileId, bytes: Uint8Array) => void;
  /** `compressedSize` is what the tile takes in an offline pack. */
  writeDisplayTile: (tile: TileId, bytes: Uint8Array, compressedSize: number) => void;
  writeDisplayCoverage: (bounds: Bounds) => void;
  /** Writes the index, the pack style and the manifest. Requires a routing or place tile. */
  finishBuild: () => Manifest;
}

/** Writes one build into the empty `directory`. */
export function createMapDataWriter(directory: string): MapDataWriter {
  const indexes = {
    display: new TileIndexBuilder(),
    routing: new TileIndexBuilder(),
    places: new TileIndexBuilder(),
    details: new TileIndexBuilder(),
  };

  /** Fails when the file exists: a tile that is written twice would corrupt the index. */
  function writeFile(relativePath: string, content: Uint8Array | string): void {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content, { flag: "wx" });
  }

  function assignBuildId(buildId: string): void {
    for (const parentDirectory of BUILD_PARENT_DIRECTORIES) {
      const pendingPath = path.join(directory, parentDirectory, PENDING_BUILD_ID);
      if (existsSync(pendingPath)) renameSync(pendingPath, path.join(pendingPath, "..", buildId));
    }
  }

  function finishBuild(): Manifest {
    const contentHash = createHash("sha256").update(`${MAP_DATA_VERSION}`);

    function writeIndex(layer: IndexedLayer): Manifest["index"][IndexedLayer] {
      const digests: Manifest["index"][IndexedLayer] = {};
      for (const [shardKey, shard] of indexes[layer].iterateShards()) {
        const shardPath = getIndexShardPath(PENDING_BUILD_ID, layer, shardKey);
        const bytes = encodeIndexShard(shard);
        writeFile(shardPath, bytes);
        contentHash.update(shardPath).update(bytes);
        digests[shardKey] = computeDigest(bytes);
      }
      return digests;
    }

    const index = {
      display: writeIndex("display"),
      routing: writeIndex("routing"),
      places: writeIndex("places"),
      details: writeIndex("details"),
    };
    // A sparse area may have only a coarse place tile, so routing tiles give the tighter box.
    const boundingIndex = indexes.routing.tileCount > 0 ? indexes.routing : indexes.places;
    const manifest: Manifest = {
      format: MAP_DATA_FORMAT,
      version: MAP_DATA_VERSION,
      buildId: contentHash.digest("hex").slice(0, 16),
      bounds: getCoverageBounds(boundingIndex.getTiles()),
      index,
    };

    assignBuildId(manifest.buildId);
    writeFile(PACK_STYLE_PATH, JSON.stringify(PACK_STYLE));
    writeFile(MANIFEST_PATH, encodeManifest(manifest));
    return manifest;
  }

  return {
    indexes,
    writeDataTile(tile, bytes) {
      indexes[tile.layer].addTile(tile, computeDigest(bytes));
      writeFile(getDataTilePath(PENDING_BUILD_ID, tile), bytes);
    },
    writeDisplayTile(tile, bytes, compressedSize) {
      indexes.display.addTile(tile, { size: compressedSize });
      writeFile(getDisplayTilePath(getTileKey(tile)), bytes);
    },
    writeDisplayCoverage(bounds) {
      writeFile(COVERAGE_PATH, JSON.stringify(createBoundsFeature(bounds)));
    },
    finishBuild,
  };
}
