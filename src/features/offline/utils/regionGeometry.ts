import type { Bounds } from "@/src/types/geo.types";
import { getBoundsCenter, getLongitudeSpan, wrapBounds } from "@/src/utils/geo/bounds";
import { EARTH_RADIUS_M, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/src/utils/geo/spherical";

function getMetersPerLongitudeDegree(bounds: Bounds): number {
  return METERS_PER_DEGREE * Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
}

export function getAreaKm2(bounds: Bounds): number {
  const [, south, , north] = bounds;
  const heightRatio = Math.sin(north * RADIANS_PER_DEGREE) - Math.sin(south * RADIANS_PER_DEGREE);
  return (EARTH_RADIUS_M / 1000) ** 2 * getLongitudeSpan(bounds) * RADIANS_PER_DEGREE * heightRatio;
}

/** The width is measured at the middle latitude. */
export function getDimensionsM(bounds: Bounds): { widthM: number; heightM: number } {
  return {
    widthM: getLongitudeSpan(bounds) * getMetersPerLongitudeDegree(bounds),
    heightM: (bounds[3] - bounds[1]) * METERS_PER_DEGREE,
  };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const [west, south, , north] = bounds;
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = marginM / getMetersPerLongitudeDegree(bounds);
  const east = west + getLongitudeSpan(bounds);
  return wrapBounds([west - lonMargin, south - latMargin, east + lonMargin, north + latMargin]);
}

export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  if (west <= east) return [bounds];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}
