import { CHUNK_INTERVAL_COUNT, type ChunkId } from "./chunkLayout";
import { GRID_COLUMN_COUNT } from "../data/cellGrid";

export const CHUNK_SAMPLE_COUNT = CHUNK_INTERVAL_COUNT + 1;
/** Cells on each side of a chunk that the blur kernel reads. */
export const CELL_PADDING = 2;
const NOISE_AMPLITUDE = 0.25;

export function getPaddedCellCount(samplesPerCell: number): number {
  return CHUNK_INTERVAL_COUNT / samplesPerCell + 2 * CELL_PADDING;
}

/**
 * Resamples each row of `values` with a quadratic B-spline, which equals a box blur of the cells
 * applied twice. The result is transposed, so that a second call resamples the columns.
 */
function resampleRows(values: ArrayLike<number>, rowCount: number, samplesPerCell: number) {
  const rowLength = values.length / rowCount;
  const samples = new Array<number>(CHUNK_SAMPLE_COUNT * rowCount).fill(0);

  for (let sampleIndex = 0; sampleIndex < CHUNK_SAMPLE_COUNT; sampleIndex++) {
    const cellIndex = Math.floor(sampleIndex / samplesPerCell) + CELL_PADDING;
    const fraction = (sampleIndex % samplesPerCell) / samplesPerCell;
    const previousWeight = (1 - fraction) ** 2 / 2;
    const nextWeight = fraction ** 2 / 2;
    const ownWeight = 1 - previousWeight - nextWeight;
    for (let row = 0; row < rowCount; row++) {
      const index = row * rowLength + cellIndex;
      samples[sampleIndex * rowCount + row] =
        values[index - 1] * previousWeight +
        values[index] * ownWeight +
        values[index + 1] * nextWeight;
    }
  }
  return samples;
}

/** Returns a pseudorandom value in [-0.5, 0.5) for a cell corner. */
function hashCorner(x: number, y: number): number {
  const mixed = Math.imul(Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32 - 0.5;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Returns value noise at a position in cells. It repeats every `columnCount` cells in `x`. */
function getNoise(x: number, y: number, columnCount: number): number {
  const westX = Math.floor(x) % columnCount;
  const eastX = (westX + 1) % columnCount;
  const southY = Math.floor(y);
  return interpolateSmoothly(
    interpolateSmoothly(hashCorner(westX, southY), hashCorner(eastX, southY), x % 1),
    interpolateSmoothly(hashCorner(westX, southY + 1), hashCorner(eastX, southY + 1), x % 1),
    y % 1,
  );
}

/**
 * Returns the fog density at each sample of `chunk`, row-major: 0 is clear and 1 is solid.
 * `cells` is the chunk's padded square of cells, where 1 is explored.
 */
export function sampleDensity(chunk: ChunkId, cells: Uint8Array): number[] {
  const { level, samplesPerCell } = chunk.resolution;
  const rowSamples = resampleRows(cells, getPaddedCellCount(samplesPerCell), samplesPerCell);
  const exploredFractions = resampleRows(rowSamples, CHUNK_SAMPLE_COUNT, samplesPerCell);

  return exploredFractions.map((exploredFraction, index) => {
    const density = 1 - exploredFraction;
    const edgeWeight = 4 * density * exploredFraction;
    if (edgeWeight === 0) return density;
    const sampleX = chunk.x * CHUNK_INTERVAL_COUNT + (index % CHUNK_SAMPLE_COUNT);
    const sampleY = chunk.y * CHUNK_INTERVAL_COUNT + Math.floor(index / CHUNK_SAMPLE_COUNT);
    const columnCount = GRID_COLUMN_COUNT >> level;
    const noise = getNoise(sampleX / samplesPerCell, sampleY / samplesPerCell, columnCount);
    return density + NOISE_AMPLITUDE * edgeWeight * noise;
  });
}
