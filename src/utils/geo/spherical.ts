import type { Coordinate, LatLon } from "@/src/types/geo.types";

import { clamp } from "../clamp";

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toLatLon([lon, lat]: Coordinate): LatLon {
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
  return [lon, lat];
}

/** Wraps a longitude or an angle difference into [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the great-circle distance (haversine formula). */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the position `distanceM` from `from` along the great circle with that initial bearing. */
export function offsetPosition(from: LatLon, bearingDegrees: number, distanceM: number): LatLon {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(from.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Interpolates linearly in degrees, along the short arc across the antimeridian. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

export interface SegmentProjection {
  /** Position of the nearest point on the segment: 0 at `start`, 1 at `end`. */
  fraction: number;
  distanceM: number;
}

/** Projects `position` onto a segment in the equirectangular plane centered on `position`. */
export function projectOntoSegment(
  position: LatLon,
  start: LatLon,
  end: LatLon,
): SegmentProjection {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const startX = wrapDegrees(start.lon - position.lon) * lonScale;
  const startY = start.lat - position.lat;
  const deltaX = wrapDegrees(end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const lineFraction =
    squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = clamp(lineFraction, 0, 1);
  const nearestX = startX + deltaX * fraction;
  const nearestY = startY + deltaY * fraction;
  const distanceM = Math.sqrt(nearestX * nearestX + nearestY * nearestY) * METERS_PER_DEGREE;
  return { fraction, distanceM };
}
