import { LRUCache } from "lru-cache";

import { createTimeSlicer } from "@/src/utils/timeSlicer";

import {
  CHUNK_INTERVAL_COUNT,
  type ChunkId,
  type ChunkRange,
  getChunkColumnCount,
} from "./chunkLayout";
import { CELL_PADDING, getPaddedCellCount } from "./sampleDensity";
import { type ChunkGeometry, traceChunk } from "./traceChunk";
import type { ExploredCells } from "../data/exploredCells";

const MAX_CACHED_CHUNK_COUNT = 400;
const SLICE_DURATION_MS = 12;

/** Resolves with the geometry of each chunk of `range`. An unchanged chunk keeps its identity. */
export type FogTracer = (range: ChunkRange) => Promise<ChunkGeometry[]>;

function copySquare(grid: Uint8Array, gridWidth: number, firstIndex: number, size: number) {
  const square = new Uint8Array(size * size);
  for (let row = 0; row < size; row++) {
    const rowStart = firstIndex + row * gridWidth;
    square.set(grid.subarray(rowStart, rowStart + size), row * size);
  }
  return square;
}

export function createFogTracer(readGrid: ExploredCells["readGrid"]): FogTracer {
  const cache = new LRUCache<string, ChunkGeometry>({ max: MAX_CACHED_CHUNK_COUNT });

  /** The key holds the cells, so an entry needs no invalidation. */
  function getChunkGeometry(chunk: ChunkId, cells: Uint8Array): ChunkGeometry {
    const { level, samplesPerCell } = chunk.resolution;
    const key = `${level}/${samplesPerCell}/${chunk.x}/${chunk.y}/${String.fromCharCode(...cells)}`;
    const geometry = cache.get(key) ?? traceChunk(chunk, cells);
    cache.set(key, geometry);
    return geometry;
  }

  return async ({ resolution, x, y, width, height }) => {
    const cellsPerChunk = CHUNK_INTERVAL_COUNT / resolution.samplesPerCell;
    const paddedCellCount = getPaddedCellCount(resolution.samplesPerCell);
    const gridWidth = width * cellsPerChunk + 2 * CELL_PADDING;
    const grid = await readGrid({
      level: resolution.level,
      x: x * cellsPerChunk - CELL_PADDING,
      y: y * cellsPerChunk - CELL_PADDING,
      width: gridWidth,
      height: height * cellsPerChunk + 2 * CELL_PADDING,
    });

    const slicer = createTimeSlicer(SLICE_DURATION_MS);
    const chunks: ChunkGeometry[] = [];
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const chunk = { resolution, x: (x + column) % getChunkColumnCount(resolution), y: y + row };
        const firstIndex = (row * gridWidth + column) * cellsPerChunk;
        const cells = copySquare(grid, gridWidth, firstIndex, paddedCellCount);
        chunks.push(getChunkGeometry(chunk, cells));
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
    }
    return chunks;
  };
}
