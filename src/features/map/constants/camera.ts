import type { MapCamera, MapPadding } from "@/src/services/types/mapView.types";

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
/** The zoom at which the map shows the user's surroundings. */
export const STREET_ZOOM = 15.5;

export const WORLD_CAMERA: MapCamera = {
  center: { lat: 30, lon: 10 },
  zoom: 1.2,
  bearing: 0,
  pitch: 0,
};

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
