import type { Coordinate } from "@/src/types/geo.types";
import { getBoundsCenter, getLineBounds, getLongitudeSpan } from "@/src/utils/geo/bounds";
import { RADIANS_PER_DEGREE, wrapDegrees } from "@/src/utils/geo/spherical";

type Point = [x: number, y: number];

/**
 * Fits `segments` into a square of side `size` centered on the origin, north up and with the
 * aspect ratio kept. Empty segments are omitted.
 */
export function projectOutline(segments: Coordinate[][], size: number): Point[][] {
  const coordinates = segments.flat();
  if (coordinates.length === 0) return [];

  const bounds = getLineBounds(coordinates);
  const [, south, , north] = bounds;
  const center = getBoundsCenter(bounds);
  const longitudeScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const spanDegrees = Math.max(getLongitudeSpan(bounds) * longitudeScale, north - south);
  const scale = spanDegrees === 0 ? 0 : size / spanDegrees;

  return segments
    .filter((segment) => segment.length > 0)
    .map((segment) =>
      segment.map(([lon, lat]) => [
        wrapDegrees(lon - center.lon) * longitudeScale * scale,
        (center.lat - lat) * scale,
      ]),
    );
}
