import { contours } from "d3-contour";
import type { Position } from "geojson";

import { clamp } from "@/src/utils/clamp";

import { CHUNK_INTERVAL_COUNT, type ChunkId, createProjection } from "./chunkLayout";
import { CHUNK_SAMPLE_COUNT, sampleDensity } from "./sampleDensity";

const MIN_THRESHOLD = 0.3;
const MAX_THRESHOLD = 0.84;
/** Next to a sample of this magnitude, every contour passes through the neighboring samples. */
const EXTREME_DENSITY = 1e6;
const LAST_SAMPLE_INDEX = CHUNK_INTERVAL_COUNT;
const CHUNK_OUTLINE: Position[] = [
  [0, 0],
  [LAST_SAMPLE_INDEX, 0],
  [LAST_SAMPLE_INDEX, LAST_SAMPLE_INDEX],
  [0, LAST_SAMPLE_INDEX],
  [0, 0],
];

type Polygon = Position[][];

export interface ChunkGeometry {
  /** The fog of each band, thinnest first. All but the densest band exclude `interior`. */
  bands: Polygon[][];
  /** The part of the densest band that is away from its boundary. */
  interior: Polygon[];
  /** The boundary of the densest band, without the parts that lie on the chunk's border. */
  edges: Position[][];
}

const contourGenerator = contours().size([CHUNK_SAMPLE_COUNT, CHUNK_SAMPLE_COUNT]);

function areOnSameBorder(first: Position, second: Position): boolean {
  return (
    (first[0] === second[0] && first[0] % LAST_SAMPLE_INDEX === 0) ||
    (first[1] === second[1] && first[1] % LAST_SAMPLE_INDEX === 0)
  );
}

/**
 * d3-contour puts sample `i` at `i + 0.5` and closes rings half an interval outside the samples.
 * Clamping moves those parts onto the border, where they meet the neighboring chunk exactly.
 */
function clipRing(ring: Position[]): Position[] {
  const toSampleUnits = (value: number) => clamp(value - 0.5, 0, LAST_SAMPLE_INDEX);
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

/** Returns whether each sample and all of its neighbors are in the densest band. */
function createInteriorMask(density: number[]): boolean[] {
  const mask = new Array<boolean>(density.length).fill(true);
  density.forEach((value, index) => {
    if (value >= MAX_THRESHOLD) return;
    const x = index % CHUNK_SAMPLE_COUNT;
    const y = Math.floor(index / CHUNK_SAMPLE_COUNT);
    for (let row = Math.max(0, y - 1); row <= Math.min(LAST_SAMPLE_INDEX, y + 1); row++) {
      const rowStart = row * CHUNK_SAMPLE_COUNT;
      mask.fill(
        false,
        rowStart + Math.max(0, x - 1),
        rowStart + Math.min(LAST_SAMPLE_INDEX, x + 1) + 1,
      );
    }
  });
  return mask;
}

/** Contours the fog of one chunk. `cells` is its padded square of cells, where 1 is explored. */
export function traceChunk(chunk: ChunkId, cells: Uint8Array): ChunkGeometry {
  const { bandCount } = chunk.resolution;
  const density = sampleDensity(chunk, cells);
  const thresholdStep = (MAX_THRESHOLD - MIN_THRESHOLD) / (bandCount - 1);
  const interiorMask = createInteriorMask(density);
  const edgeDensity = density.map((value, index) =>
    interiorMask[index] ? -EXTREME_DENSITY : value,
  );
  const interiorDensity = interiorMask.map((isInterior) => (isInterior ? EXTREME_DENSITY : 0));

  const thinBands = Array.from({ length: bandCount - 1 }, (_, bandIndex) =>
    traceBand(edgeDensity, MIN_THRESHOLD + bandIndex * thresholdStep),
  );
  const densestBand = traceBand(density, MAX_THRESHOLD);

  const projectPoint = createProjection(chunk);
  const projectLines = (lines: Position[][]) => lines.map((line) => line.map(projectPoint));
  return {
    bands: [...thinBands, densestBand].map((band) => band.map(projectLines)),
    interior: traceBand(interiorDensity, MAX_THRESHOLD).map(projectLines),
    edges: projectLines(densestBand.flat().flatMap(splitAtBorder)),
  };
}
