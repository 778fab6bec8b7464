import type { MapDataFile } from "@/src/api/formats/fileDigest";
import { getTileFromOrdinal, type IndexShard } from "@/src/api/formats/indexShard";
import { MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import { getDataTilePath, type IndexedLayer } from "@/src/api/formats/paths";
import type { BuildIndex } from "@/src/services/types/offline.types";
import type { Bounds } from "@/src/types/geo.types";
import { fromMercatorX, fromMercatorY } from "@/src/utils/geo/tiles";

import { expandBounds } from "./regionGeometry";
import {
  getRangesAtAllZooms,
  getShardKeys,
  getTileRanges,
  type TileRange,
  visitRowRuns,
} from "./tileSelection";

/** Routing and place tiles reach this far past a region, for routes that briefly leave it. */
const DATA_MARGIN_M = 1_000;
const INDEXED_LAYERS: IndexedLayer[] = ["display", "routing", "places", "details"];

/** The index shards that describe one area of a build. */
export interface RegionIndex {
  buildId: string;
  shards: { layer: IndexedLayer; file: MapDataFile; shard: IndexShard }[];
}

export interface RegionSize {
  /** In bytes, as an offline pack stores them. */
  displaySize: number;
  /** The routing, place and details tiles, and the index shards of every layer, in bytes. */
  dataSize: number;
  /** False when no street-level display tile lies in the region. */
  hasMapData: boolean;
}

const cumulativeSizesByShard = new WeakMap<IndexShard, Float64Array>();

/** Element `i` is the total size of the rows before `i`. */
function getCumulativeSizes(shard: IndexShard): Float64Array {
  let sums = cumulativeSizesByShard.get(shard);
  if (!sums) {
    const { sizes } = shard;
    sums = new Float64Array(sizes.length + 1);
    for (let index = 0; index < sizes.length; index++) sums[index + 1] = sums[index] + sizes[index];
    cumulativeSizesByShard.set(shard, sums);
  }
  return sums;
}

export function getRegionShardKeys(bounds: Bounds): string[] {
  return getShardKeys(expandBounds(bounds, DATA_MARGIN_M));
}

export function getDataRanges(bounds: Bounds): TileRange[] {
  return getRangesAtAllZooms(expandBounds(bounds, DATA_MARGIN_M));
}

export async function loadRegionIndex(
  build: BuildIndex,
  shardKeys: string[],
): Promise<RegionIndex> {
  const reads = INDEXED_LAYERS.flatMap((layer) =>
    shardKeys
      .flatMap((shardKey) => build.getShardFile(layer, shardKey) ?? [])
      .map(async (file) => ({ layer, file, shard: await build.readShard(file) })),
  );
  return { buildId: build.buildId, shards: await Promise.all(reads) };
}

/** `index` must hold the shards of `getRegionShardKeys(bounds)`. */
export function measureRegion(index: RegionIndex, bounds: Bounds): RegionSize {
  const displayRanges = getRangesAtAllZooms(bounds);
  const dataRanges = getDataRanges(bounds);
  const size = { displaySize: 0, dataSize: 0, hasMapData: false };

  for (const { layer, file, shard } of index.shards) {
    const isDisplay = layer === "display";
    const sums = getCumulativeSizes(shard);
    let tileSize = 0;
    for (const range of isDisplay ? displayRanges : dataRanges) {
      visitRowRuns(shard, range, (start, end) => {
        tileSize += sums[end] - sums[start];
        if (isDisplay && range.zoom === MAX_DISPLAY_ZOOM) size.hasMapData = true;
      });
    }
    size.dataSize += file.size;
    size[isDisplay ? "displaySize" : "dataSize"] += tileSize;
  }
  return size;
}

/** Yields the files that `measureRegion` counts in `dataSize`. */
export function* iterateDataFiles(index: RegionIndex, bounds: Bounds): Generator<MapDataFile> {
  const ranges = getDataRanges(bounds);

  for (const { layer, file, shard } of index.shards) {
    yield file;
    if (layer === "display") continue;

    const runs: [start: number, end: number][] = [];
    for (const range of ranges) visitRowRuns(shard, range, (start, end) => runs.push([start, end]));
    for (const [start, end] of runs) {
      for (let rowIndex = start; rowIndex < end; rowIndex++) {
        const tile = { ...getTileFromOrdinal(shard.ordinals[rowIndex]), layer };
        const path = getDataTilePath(index.buildId, tile);
        yield { path, size: shard.sizes[rowIndex], checksum: shard.checksums[rowIndex] };
      }
    }
  }
}

/**
 * Returns the bounds of the region's packs: one on each side of the antimeridian, shrunk to the
 * street-level tiles that exist, because a pack requests every tile in its bounds.
 */
export function getPackBounds(index: RegionIndex, bounds: Bounds): Bounds[] {
  const displayShards = index.shards.filter(({ layer }) => layer === "display");

  return getTileRanges(bounds, MAX_DISPLAY_ZOOM).flatMap((range): Bounds[] => {
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { shard } of displayShards) {
      visitRowRuns(shard, range, (start, end) => {
        const { x, y } = getTileFromOrdinal(shard.ordinals[start]);
        minX = Math.min(minX, x);
        maxX = Math.max(maxX, x);
        minY = Math.min(minY, y);
        maxY = Math.max(maxY, getTileFromOrdinal(shard.ordinals[end - 1]).y);
      });
    }
    if (minX > maxX) return [];

    // An edge on a tile border could round into the neighboring tile.
    const toLon = (x: number) => fromMercatorX(x / 2 ** MAX_DISPLAY_ZOOM);
    const toLat = (y: number) => fromMercatorY(y / 2 ** MAX_DISPLAY_ZOOM);
    return [[toLon(minX + 0.25), toLat(maxY + 0.75), toLon(maxX + 0.75), toLat(minY + 0.25)]];
  });
}
