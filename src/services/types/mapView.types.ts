import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature, GeoJSON } from "geojson";
import type { ComponentType } from "react";

import type { Bounds, LatLon } from "@/src/types/geo.types";
import type { ReadableStore } from "@/src/utils/store";

/** Points from the top left corner of the map view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The parts of the map view that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** The position at the center of the area inside the padding. */
  center: LatLon;
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Degrees from straight down. */
  pitch: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export type CameraEasing = "ease" | "linear" | "fly";

export interface CameraMove extends MapCamera {
  padding: MapPadding;
  /** 0 jumps to the target. */
  durationMs: number;
  easing: CameraEasing;
}

export interface MapPress {
  position: LatLon;
  point: ScreenPoint;
}

export interface MapViewHandle {
  moveCamera: (move: CameraMove) => void;
  /** Returns the features that `layerIds` draw inside a rectangle, topmost first. */
  queryFeatures: (
    corners: [topLeft: ScreenPoint, bottomRight: ScreenPoint],
    layerIds: string[],
  ) => Promise<Feature[]>;
}

export interface MapViewProps {
  /** A complete style. A new object reloads the style and keeps the camera and the overlays. */
  mapStyle: StyleSpecification;
  /**
   * The data of the style's GeoJSON sources, by source id. The view subscribes to each store, so
   * an update sends one source to the map and renders nothing else. Must not change.
   */
  overlays: Readonly<Record<string, ReadableStore<GeoJSON>>>;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  isRotationEnabled: boolean;
  /** Called once, when the view starts to accept commands. */
  onReady: (handle: MapViewHandle) => void;
  /** Called when the user starts to pan, zoom or rotate. */
  onGestureStart: () => void;
  /** Called on every frame of a camera movement. */
  onCameraMove: (viewport: MapViewport) => void;
  /** Called when the camera stops, and once after `onReady`. */
  onCameraIdle: (viewport: MapViewport) => void;
  onPress: (press: MapPress) => void;
  onLongPress: (press: MapPress) => void;
}

/** Draws a map from data: MapLibre Native on a phone, a stand-in elsewhere. */
export type MapViewComponent = ComponentType<MapViewProps>;
