import type { Feature, FeatureCollection, Position } from "geojson";

import { CHUNK_INTERVAL_COUNT, type ChunkRange, createProjection } from "./chunkLayout";
import type { ChunkGeometry } from "./traceChunk";

const MIN_EDGE_SAMPLES_PER_CELL = 4;

function createRectangle(west: number, south: number, east: number, north: number): Position[][] {
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

function createFill(polygons: Position[][][], opacity: number): Feature {
  return {
    type: "Feature",
    properties: { opacity },
    geometry: { type: "MultiPolygon", coordinates: polygons },
  };
}

/** Returns rectangles that cover the whole world except `range`. */
function getSurroundings(range: ChunkRange): Position[][][] {
  const projectPoint = createProjection(range);
  const [west, south] = projectPoint([0, 0]);
  const [east, north] = projectPoint([
    range.width * CHUNK_INTERVAL_COUNT,
    range.height * CHUNK_INTERVAL_COUNT,
  ]);
  const rectangles: [west: number, south: number, east: number, north: number][] = [
    [-180, -90, 180, south],
    [-180, north, 180, 90],
    [Math.max(-180, east - 360), south, west, north],
    [east, south, 180, north],
  ];
  return rectangles
    .filter(([minX, minY, maxX, maxY]) => minX < maxX && minY < maxY)
    .map((edges) => createRectangle(...edges));
}

export function createSolidFog(opacity: number): FeatureCollection {
  const features = [createFill([createRectangle(-180, -90, 180, 90)], opacity)];
  return { type: "FeatureCollection", features };
}

/**
 * Returns the fog overlay: the bands of `chunks`, and solid fog outside `range`. The bands are
 * stacked so that the combined opacity rises in equal steps to `opacity`.
 */
export function createFogFeatures(
  range: ChunkRange,
  chunks: readonly ChunkGeometry[],
  opacity: number,
): FeatureCollection {
  const { bandCount, samplesPerCell } = range.resolution;
  const features = Array.from({ length: bandCount }, (_, bandIndex) =>
    createFill(
      chunks.flatMap((chunk) => chunk.bands[bandIndex]),
      opacity / (bandCount - opacity * bandIndex),
    ),
  );
  features.push(createFill(getSurroundings(range), opacity));

  // One fill replaces the thin bands in the interior. An opaque densest band would hide it.
  if (opacity < 1) {
    const interiors = chunks.flatMap((chunk) => chunk.interior);
    features.push(createFill(interiors, (opacity * (bandCount - 1)) / bandCount));
  }

  // A skin's edge marks are opaque and have a fixed size, so they would hide a small opening.
  if (opacity === 1 && samplesPerCell >= MIN_EDGE_SAMPLES_PER_CELL) {
    const coordinates = chunks.flatMap((chunk) => chunk.edges);
    features.push({
      type: "Feature",
      properties: {},
      geometry: { type: "MultiLineString", coordinates },
    });
  }
  return { type: "FeatureCollection", features };
}
