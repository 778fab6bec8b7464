import { contours } from "d3-contour";
import type { Position } from "geojson";

import { clamp } from "@/src/utils/clamp";

import { CHUNK_INTERVAL_COUNT, type ChunkId, createProjection } from "./chunkLayout";
import { CHUNK_SAMPLE_COUNT, sampleDensity } from "./sampleDensity";

const MIN_THRESHOLD = 0.3;
const MAX_THRESHOLD = 0.84;
const LAST = CHUNK_INTERVAL_COUNT;
const CHUNK_OUTLINE: Position[] = [
  [0, 0],
  [LAST, 0],
  [LAST, LAST],
  [0, LAST],
  [0, 0],
];

type Polygon = Position[][];

export interface ChunkGeometry {
  /** The fog of each band, thinnest first. Each band contains the next one. */
  bands: Polygon[][];
  /** The boundary of the densest band, without the parts that lie on the chunk's border. */
  edges: Position[][];
}

const contourGenerator = contours().size([CHUNK_SAMPLE_COUNT, CHUNK_SAMPLE_COUNT]);

function areOnSameBorder(first: Position, second: Position): boolean {
  return (
    (first[0] === second[0] && first[0] % LAST === 0) ||
    (first[1] === second[1] && first[1] % LAST === 0)
  );
}

/**
 * d3-contour puts sample `i` at `i + 0.5` and closes rings half an interval outside the samples.
 * Clamping moves those parts onto the border, where they meet the neighboring chunk exactly.
 */
function clipRing(ring: Position[]): Position[] {
  const toSampleUnits = (value: number) => clamp(value - 0.5, 0, LAST);
  const clippedRing: Position[] = [];
  for (const [x, y] of ring) {
    const point = [toSampleUnits(x), toSampleUnits(y)];
    const count = clippedRing.length;
    const continuesBorder =
      count >= 2 &&
      areOnSameBorder(clippedRing[count - 2], point) &&
      areOnSameBorder(clippedRing[count - 1], point) &&
      areOnSameBorder(clippedRing[count - 2], clippedRing[count - 1]);
    clippedRing[continuesBorder ? count - 1 : count] = point;
  }
  return clippedRing;
}

/** Returns the polygons, in sample units, where `density` reaches `threshold`. */
function traceBand(density: number[], threshold: number): Polygon[] {
  if (Math.min(...density) >= threshold) return [[CHUNK_OUTLINE]];
  if (Math.max(...density) < threshold) return [];
  const { coordinates } = contourGenerator.contour(density, threshold);
  return coordinates.map((polygon) => polygon.map(clipRing));
}

function splitAtBorder(ring: Position[]): Position[][] {
  const lines = [[ring[0]]];
  for (let index = 1; index < ring.length; index++) {
    if (areOnSameBorder(ring[index - 1], ring[index])) lines.push([]);
    lines[lines.length - 1].push(ring[index]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Contours the fog of one chunk. `cells` is its padded square of cells, where 1 is explored. */
export function traceChunk(chunk: ChunkId, cells: Uint8Array): ChunkGeometry {
  const { bandCount } = chunk.resolution;
  const density = sampleDensity(chunk, cells);
  const thresholdStep = (MAX_THRESHOLD - MIN_THRESHOLD) / (bandCount - 1);
  const bands = Array.from({ length: bandCount }, (_, bandIndex) =>
    traceBand(density, MIN_THRESHOLD + bandIndex * thresholdStep),
  );
  const edges = bands[bandCount - 1].flat().flatMap(splitAtBorder);

  const projectPoint = createProjection(chunk);
  const projectLines = (lines: Position[][]) => lines.map((line) => line.map(projectPoint));
  return { bands: bands.map((band) => band.map(projectLines)), edges: projectLines(edges) };
}
