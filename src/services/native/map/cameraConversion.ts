import type { CameraStop, ViewState } from "@maplibre/maplibre-react-native";
import { Platform } from "react-native";

import type { CameraMove, MapViewport } from "@/src/services/types/mapView.types";
import { wrapBounds } from "@/src/utils/geo/bounds";
import { RADIANS_PER_DEGREE, toCoordinate, wrapDegrees } from "@/src/utils/geo/spherical";

/**
 * iOS converts the zoom to an altitude at the current pitch and then applies the new pitch
 * (CameraUpdateItem.m), which changes the zoom by log2(cos(pitch) / cos(currentPitch)).
 */
function compensateZoom({ zoom, pitch }: CameraMove, currentPitch: number): number {
  if (Platform.OS !== "ios") return zoom;
  const cosineRatio =
    Math.cos(pitch * RADIANS_PER_DEGREE) / Math.cos(currentPitch * RADIANS_PER_DEGREE);
  return zoom - Math.log2(cosineRatio);
}

export function toCameraStop(move: CameraMove, currentPitch: number): CameraStop {
  return {
    center: toCoordinate(move.center),
    zoom: compensateZoom(move, currentPitch),
    // iOS ignores a negative heading.
    bearing: ((move.bearing % 360) + 360) % 360,
    pitch: move.pitch,
    padding: move.padding,
    duration: move.durationMs,
    easing: move.durationMs === 0 ? undefined : move.easing,
  };
}

export function toViewport({ center, zoom, bearing, pitch, bounds }: ViewState): MapViewport {
  return {
    center: { lat: center[1], lon: wrapDegrees(center[0]) },
    zoom,
    bearing,
    pitch,
    bounds: wrapBounds(bounds),
  };
}
