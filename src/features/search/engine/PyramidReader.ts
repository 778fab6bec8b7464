import FlatQueue from "flatqueue";

import { MapDataError } from "@/src/api/mapDataError";
import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { LatLon, TileId } from "@/src/types/geo.types";
import { clamp } from "@/src/utils/clamp";
import { getDistanceM, wrapDegrees } from "@/src/utils/geo/spherical";
import { getTileBounds } from "@/src/utils/geo/tiles";
import { createTimeSlicer } from "@/src/utils/timeSlicer";

import type { TileCache } from "./createTileCache";
import { ROOT_PLACE_TILE, type PlaceTile } from "./format/placeTile";

const CONCURRENT_READ_COUNT = 4;
const SLICE_DURATION_MS = 12;
/** One traversal reads at most about this much, whatever it has found. */
const MAX_TRAVERSAL_BYTES = 12 * 1024 * 1024;
/** A small or unreachable tile still costs a request, so it counts as this size. */
const MIN_TILE_COST_BYTES = 96 * 1024;

interface Traversal {
  center: LatLon;
  /** Tiles are read in ascending order of this value. `distanceM` is 0 for a tile at `center`. */
  getPriority: (distanceM: number, zoom: number) => number;
  /** Returns false to skip a tile and its descendants. */
  shouldRead: (tile: { priority: number; distanceM: number }, readByteCount: number) => boolean;
  onTile: (tile: PlaceTile) => void;
  /** Called before waiting for tiles that are not in memory. */
  onWait?: () => void;
}

interface PyramidReaderOptions {
  /** Null when no build is readable. */
  build: MapDataBuild | null;
  tileCache: TileCache;
  /** Tiles outside the pyramid that every traversal visits first, such as the saved places. */
  localTiles: readonly PlaceTile[];
  signal?: AbortSignal;
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof MapDataError && error.code === "unreachable";
}

function getDistanceToTileM(position: LatLon, tileId: TileId): number {
  const [west, south, east, north] = getTileBounds(tileId);
  const halfWidth = (east - west) / 2;
  const lonOffset = wrapDegrees(position.lon - (west + halfWidth));
  return getDistanceM(position, {
    lat: clamp(position.lat, south, north),
    lon: west + halfWidth + clamp(lonOffset, -halfWidth, halfWidth),
  });
}

/** Reads the place tiles of one build for one request, outward from a position. */
export class PyramidReader {
  /** True once a needed tile was unreachable. */
  isLimited: boolean;
  /** Every tile that a traversal has visited. */
  readonly visitedTiles = new Set<PlaceTile>();

  private readonly options: PyramidReaderOptions;
  private readonly slicer = createTimeSlicer(SLICE_DURATION_MS);

  constructor(options: PyramidReaderOptions) {
    this.options = options;
    this.isLimited = options.build === null;
  }

  /** Rejects when the signal is aborted, or when a tile is corrupt or of another version. */
  async traverseTiles(traversal: Traversal): Promise<void> {
    const { center, getPriority, shouldRead, onTile, onWait } = traversal;
    const { build, tileCache, localTiles } = this.options;
    const visitTile = async (tile: PlaceTile) => {
      await this.runCheckpoint();
      this.visitedTiles.add(tile);
      onTile(tile);
    };

    for (const tile of localTiles) await visitTile(tile);
    if (!build) return;

    const queue = new FlatQueue<{ tileId: TileId; priority: number; distanceM: number }>();
    let readByteCount = 0;
    let batch = [ROOT_PLACE_TILE];
    while (batch.length > 0) {
      if (batch.some((tileId) => !tileCache.hasTile(build, tileId))) onWait?.();
      for (const tile of await Promise.all(batch.map((tileId) => this.loadTile(build, tileId)))) {
        readByteCount += Math.max(MIN_TILE_COST_BYTES, tile?.byteLength ?? 0);
        if (!tile) continue;
        await visitTile(tile);
        for (const tileId of tile.children) {
          const distanceM = getDistanceToTileM(center, tileId);
          const priority = getPriority(distanceM, tileId.zoom);
          queue.push({ tileId, priority, distanceM }, priority);
        }
      }

      batch = [];
      while (batch.length < CONCURRENT_READ_COUNT && readByteCount < MAX_TRAVERSAL_BYTES) {
        const next = queue.pop();
        if (!next) break;
        if (shouldRead(next, readByteCount)) batch.push(next.tileId);
      }
    }
  }

  /** Lets input and rendering run when the time slice is over. Rejects once aborted. */
  async runCheckpoint(): Promise<void> {
    if (this.slicer.isExpired()) await this.slicer.yieldToEventLoop();
    if (this.options.signal?.aborted) throw new Error("the search was aborted");
  }

  private async loadTile(build: MapDataBuild, tileId: TileId): Promise<PlaceTile | null> {
    try {
      return await this.options.tileCache.loadTile(build, tileId);
    } catch (error) {
      if (!isUnreachableError(error)) throw error;
      this.isLimited = true;
      return null;
    }
  }
}
