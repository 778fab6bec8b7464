import type { MapCamera, MapPadding } from "@/src/services/types/mapView.types";
import type { Bounds, LatLon } from "@/src/types/geo.types";
import { clamp } from "@/src/utils/clamp";
import { getBoundsCenter, getLongitudeSpan } from "@/src/utils/geo/bounds";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { fromMercatorY, toMercatorY, WORLD_SIZE } from "@/src/utils/geo/tiles";

import { MIN_ZOOM } from "../constants/camera";
import type { MapSize } from "../types/map.types";

/** The smallest width and height that bounds are fitted into, however large the padding is. */
const MIN_FIT_SIZE = 48;

const TILT_START_ZOOM = 15;
const TILT_END_ZOOM = 17.5;
const MAX_PITCH = 60;

export const PITCH_TOLERANCE_DEGREES = 0.5;
const ZOOM_TOLERANCE = 0.05;
const CENTER_TOLERANCE_M = 5;

/** Returns the north-up camera that shows all of `bounds` inside `padding`. */
export function getCameraForBounds(
  bounds: Bounds,
  size: MapSize,
  padding: MapPadding,
  maxZoom: number,
): { center: LatLon; zoom: number } {
  const southY = toMercatorY(bounds[1]);
  const northY = toMercatorY(bounds[3]);
  const width = Math.max(MIN_FIT_SIZE, size.width - padding.left - padding.right);
  const height = Math.max(MIN_FIT_SIZE, size.height - padding.top - padding.bottom);
  const worldSize = Math.min(width / (getLongitudeSpan(bounds) / 360), height / (southY - northY));

  return {
    center: { lat: fromMercatorY((southY + northY) / 2), lon: getBoundsCenter(bounds).lon },
    zoom: clamp(Math.log2(worldSize / WORLD_SIZE), MIN_ZOOM, maxZoom),
  };
}

/** Extends the bottom padding to `coveredHeight`, and reduces the top padding to keep `MIN_FIT_SIZE`. */
export function addCoveredHeight(
  padding: MapPadding,
  coveredHeight: number,
  size: MapSize,
): MapPadding {
  if (coveredHeight <= padding.bottom) return padding;
  const maxTop = Math.max(0, size.height - coveredHeight - MIN_FIT_SIZE);
  return { ...padding, top: Math.min(padding.top, maxTop), bottom: coveredHeight };
}

/** Returns the pitch of a 3D skin: 0 up to zoom 15, then rising to 60 degrees with an ease-out. */
export function getPitchForZoom(zoom: number): number {
  const progress = (zoom - TILT_START_ZOOM) / (TILT_END_ZOOM - TILT_START_ZOOM);
  return MAX_PITCH * Math.sin((clamp(progress, 0, 1) * Math.PI) / 2);
}

/** Compares center, zoom and pitch, allowing for the rounding of the native map. */
export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    getDistanceM(first.center, second.center) <= CENTER_TOLERANCE_M &&
    Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE &&
    Math.abs(first.pitch - second.pitch) <= PITCH_TOLERANCE_DEGREES
  );
}
