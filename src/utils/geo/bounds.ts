import type { Bounds, Coordinate, LatLon } from "@/src/types/geo.types";

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from "./spherical";

/** Returns the eastward extent of `bounds`, in [0, 360]. */
export function getLongitudeSpan([west, , east]: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

/** Normalizes a box whose longitudes may lie outside [-180, 180]; requires `west <= east`. */
export function wrapBounds([west, south, east, north]: Bounds): Bounds {
  if (east - west >= 360) return [-180, south, 180, north];
  return [wrapDegrees(west), south, east === 180 ? east : wrapDegrees(east), north];
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  const [west, south, , north] = bounds;
  return { lat: (south + north) / 2, lon: wrapDegrees(west + getLongitudeSpan(bounds) / 2) };
}

export function containsPosition([west, south, east, north]: Bounds, position: LatLon): boolean {
  const { lat, lon } = position;
  const containsLongitude = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return containsLongitude && lat >= south && lat <= north;
}

/** Returns the box that extends `radiusM` from `center` in each cardinal direction. */
export function getBoundsAround(center: LatLon, radiusM: number): Bounds {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return wrapBounds([
    center.lon - lonRadius,
    Math.max(-90, center.lat - latRadius),
    center.lon + lonRadius,
    Math.min(90, center.lat + latRadius),
  ]);
}

/** Shifts longitudes by multiples of 360 so that each segment of `line` takes the short arc. */
export function unwrapLine(line: readonly Coordinate[]): Coordinate[] {
  let previousLon = line[0]?.[0] ?? 0;
  return line.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** Returns the bounding box of a non-empty `line`. */
export function getLineBounds(line: readonly Coordinate[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of unwrapLine(line)) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return wrapBounds([west, south, east, north]);
}
