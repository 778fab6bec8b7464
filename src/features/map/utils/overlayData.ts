import type { Feature, FeatureCollection, GeoJsonProperties, LineString, Point } from "geojson";

import type { Coordinate, LatLon } from "@/src/types/geo.types";
import { unwrapLine } from "@/src/utils/geo/bounds";
import { toCoordinate } from "@/src/utils/geo/spherical";

export function createPointFeature(
  position: LatLon,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return {
    type: "Feature",
    properties,
    geometry: { type: "Point", coordinates: toCoordinate(position) },
  };
}

/** The line takes the short arc across the antimeridian. */
export function createLineFeature(
  line: readonly Coordinate[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  return {
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates: unwrapLine(line) },
  };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function createPuckFeature(position: LatLon, headingDegrees?: number): Feature<Point> {
  return createPointFeature(
    position,
    headingDegrees === undefined ? {} : { heading: headingDegrees },
  );
}
