import type { Feature, Polygon } from "geojson";

import type { Bounds } from "@/src/types/geo.types";

import { getLongitudeSpan } from "./bounds";

/** Across the antimeridian the east edge lies past 180°, which MapLibre wraps. */
export function createBoundsFeature(bounds: Bounds): Feature<Polygon> {
  const [west, south, , north] = bounds;
  const east = west + getLongitudeSpan(bounds);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates: [ring] } };
}
