import type { Feature, MultiPolygon, Position } from "geojson";

import type { LatLon } from "@/src/types/geo.types";

/** Counts the edges of `ring` that a ray from `position` to the east crosses. */
function countCrossings(ring: Position[], { lat, lon }: LatLon): number {
  return ring.slice(1).filter(([endLon, endLat], index) => {
    const [startLon, startLat] = ring[index];
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
  }).length;
}

/** Returns the combined opacity of the fog overlay's polygons at `position`. */
export function getFogOpacityAt({ features }: { features: Feature[] }, position: LatLon): number {
  let transparency = 1;
  for (const { geometry, properties } of features) {
    if (geometry.type !== "MultiPolygon") continue;
    for (const rings of (geometry as MultiPolygon).coordinates) {
      const crossingCount = rings.reduce((sum, ring) => sum + countCrossings(ring, position), 0);
      if (crossingCount % 2 === 1) transparency *= 1 - properties?.opacity;
    }
  }
  return 1 - transparency;
}
