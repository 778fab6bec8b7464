import type { Feature } from "geojson";

import type { OverlayId } from "@/src/features/skins/types/overlay.types";
import type { CameraEasing, MapPadding } from "@/src/services/types/mapView.types";
import type { LatLon } from "@/src/types/geo.types";

export interface MapSize {
  width: number;
  height: number;
}

interface CameraAnimation {
  /** Defaults to 600; 0 jumps. Reduced motion turns every move into a jump. */
  durationMs?: number;
  /** Defaults to "ease". Use "linear" to follow a moving position. */
  easing?: CameraEasing;
}

/** An omitted `center`, `zoom` or `bearing` keeps its value. The pitch follows the skin. */
export interface CameraOptions extends CameraAnimation {
  center?: LatLon;
  zoom?: number;
  bearing?: number;
  /** Omitted sides are 0. */
  padding?: Partial<MapPadding>;
}

export interface FitBoundsOptions extends CameraAnimation {
  /** Omitted sides are 0. */
  padding?: Partial<MapPadding>;
  /** Defaults to 17. */
  maxZoom?: number;
}

/** A place icon of the display tiles. */
export interface MapPlace extends LatLon {
  name?: string;
}

export interface MapEvents {
  /** The user started to pan, zoom or rotate. */
  gesture: void;
  overlayPress: { overlayId: OverlayId; feature: Feature };
  placePress: MapPlace;
  /** A press that hit neither a pressable overlay nor a place icon. */
  backgroundPress: LatLon;
  longPress: LatLon;
}
