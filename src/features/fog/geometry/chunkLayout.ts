import type { Position } from "geojson";

import type { Bounds } from "@/src/types/geo.types";
import { getLongitudeSpan } from "@/src/utils/geo/bounds";

import { CELL_SIZE_DEGREES, MAX_LEVEL } from "../data/cellGrid";

/** A chunk spans this many sample intervals per side, and shares its border samples. */
export const CHUNK_INTERVAL_COUNT = 16;
const MAX_VIEWPORT_SAMPLE_COUNT = 4000;
/** In chunks. A short pan stays within the fog that is already drawn. */
const MARGIN = 0.5;
/** Coordinates are rounded to at most this fraction of the sample interval. */
const COORDINATE_PRECISION = 0.1;

export interface FogResolution {
  /** The level of the explored-cell grid. */
  level: number;
  samplesPerCell: number;
  /** An edge that spans more samples needs more bands to look smooth. */
  bandCount: number;
}

/** Finest first. Each has twice the sample interval of the one before it. */
const RESOLUTIONS: readonly FogResolution[] = [
  { level: 0, samplesPerCell: 8, bandCount: 10 },
  { level: 0, samplesPerCell: 4, bandCount: 6 },
  ...Array.from({ length: MAX_LEVEL + 1 }, (_, level) => ({
    level,
    samplesPerCell: 2,
    bandCount: 3,
  })),
];

/** `x` counts east from 180° W, and `y` north from 90° S. */
export interface ChunkId {
  resolution: FogResolution;
  x: number;
  y: number;
}

/** A rectangle of chunks from its south-west chunk. Columns may continue past 180°. */
export interface ChunkRange extends ChunkId {
  width: number;
  height: number;
}

function getSampleIntervalDegrees({ level, samplesPerCell }: FogResolution): number {
  return (CELL_SIZE_DEGREES * 2 ** level) / samplesPerCell;
}

function getChunkSizeDegrees(resolution: FogResolution): number {
  return getSampleIntervalDegrees(resolution) * CHUNK_INTERVAL_COUNT;
}

export function getChunkColumnCount(resolution: FogResolution): number {
  return 360 / getChunkSizeDegrees(resolution);
}

/** Selects by area and not by zoom, which bounds the work under any rotation and pitch. */
function selectResolution(bounds: Bounds): FogResolution {
  const [, south, , north] = bounds;
  const squareDegrees = getLongitudeSpan(bounds) * (north - south);
  const isWithinBudget = (resolution: FogResolution) =>
    squareDegrees / getSampleIntervalDegrees(resolution) ** 2 <= MAX_VIEWPORT_SAMPLE_COUNT;
  return RESOLUTIONS.find(isWithinBudget) ?? RESOLUTIONS[RESOLUTIONS.length - 1];
}

/** Returns the chunks that cover `bounds` and a margin around it. */
export function getChunkRange(bounds: Bounds): ChunkRange {
  const [west, south, , north] = bounds;
  const resolution = selectResolution(bounds);
  const chunkSize = getChunkSizeDegrees(resolution);
  const columnCount = getChunkColumnCount(resolution);

  const startX = Math.floor((west + 180) / chunkSize - MARGIN);
  const endX = Math.ceil((west + getLongitudeSpan(bounds) + 180) / chunkSize + MARGIN);
  const startY = Math.max(0, Math.floor((south + 90) / chunkSize - MARGIN));
  const endY = Math.min(columnCount / 2, Math.ceil((north + 90) / chunkSize + MARGIN));
  return {
    resolution,
    x: (startX + columnCount) % columnCount,
    y: startY,
    width: Math.min(columnCount, endX - startX),
    height: endY - startY,
  };
}

/** Returns a function from a point in sample intervals from `origin` to longitude and latitude. */
export function createProjection(origin: ChunkId): (point: Position) => Position {
  const interval = getSampleIntervalDegrees(origin.resolution);
  const originX = origin.x * CHUNK_INTERVAL_COUNT;
  const originY = origin.y * CHUNK_INTERVAL_COUNT;
  const scale = 10 ** Math.ceil(-Math.log10(interval * COORDINATE_PRECISION));

  return (point) => [
    Math.round(((originX + point[0]) * interval - 180) * scale) / scale,
    Math.round(((originY + point[1]) * interval - 90) * scale) / scale,
  ];
}
