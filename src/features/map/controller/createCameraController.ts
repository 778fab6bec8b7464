import type {
  CameraMove,
  MapCamera,
  MapViewHandle,
  MapViewport,
} from "@/src/services/types/mapView.types";
import type { Bounds } from "@/src/types/geo.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { NO_PADDING } from "../constants/camera";
import type { CameraOptions, FitBoundsOptions, MapSize } from "../types/map.types";
import {
  addCoveredHeight,
  getCameraForBounds,
  getPitchForZoom,
  isSameCamera,
  PITCH_TOLERANCE_DEGREES,
} from "../utils/cameraMath";

const DEFAULT_DURATION_MS = 600;
const DEFAULT_FIT_MAX_ZOOM = 17;
const TILT_DURATION_MS = 450;
const SHEET_DURATION_MS = 300;
const VIEWPORT_THROTTLE_MS = 500;
const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

export interface CameraController {
  /** Updated when the camera stops, and every 500 ms while it moves. */
  viewport: ReadableStore<MapViewport>;
  /** Updated on every frame of a camera movement. */
  liveViewport: ReadableStore<MapViewport>;
  /** The last move requested before the view is ready runs as a jump once it is. */
  moveCamera: (options: CameraOptions) => void;
  /** Shows all of `bounds` inside the padding, north up. */
  fitBounds: (bounds: Bounds, options?: FitBoundsOptions) => void;
  /** Keeps the center above a sheet that covers the bottom `height` points, in every later move. */
  setCoveredHeight: (height: number) => void;
}

export interface CameraEnvironment {
  view: Pick<MapViewHandle, "moveCamera">;
  size: MapSize;
  supports3D: boolean;
  isMotionReduced: boolean;
}

/** What the component that renders the map reports to its camera. */
export interface CameraBinding {
  /** `null` while no view is ready. */
  setEnvironment: (environment: CameraEnvironment | null) => void;
  handleGestureStart: () => void;
  handleCameraMove: (viewport: MapViewport) => void;
  handleCameraIdle: (viewport: MapViewport) => void;
}

export function createCameraController(initialCamera: MapCamera): {
  camera: CameraController;
  binding: CameraBinding;
} {
  const viewport = createStore<MapViewport>({ ...initialCamera, bounds: WORLD_BOUNDS });
  const liveViewport = createStore(viewport.getState());
  let environment: CameraEnvironment | null = null;
  let getPendingOptions: ((size: MapSize) => CameraOptions) | null = null;
  /** The last requested move, until it ends or a gesture overrides it. Supplies omitted values. */
  let target: CameraMove | null = null;
  let requestedPadding = NO_PADDING;
  let coveredHeight = 0;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function requestMove(getOptions: (size: MapSize) => CameraOptions) {
    if (!environment) {
      getPendingOptions = getOptions;
      return;
    }
    const options = getOptions(environment.size);
    const base = target ?? liveViewport.getState();
    const zoom = options.zoom ?? base.zoom;
    requestedPadding = { ...NO_PADDING, ...options.padding };
    target = {
      center: options.center ?? base.center,
      zoom,
      bearing: options.bearing ?? base.bearing,
      pitch: getPitch(zoom),
      padding: addCoveredHeight(requestedPadding, coveredHeight, environment.size),
      durationMs: environment.isMotionReduced ? 0 : (options.durationMs ?? DEFAULT_DURATION_MS),
      easing: options.easing ?? "ease",
    };
    environment.view.moveCamera(target);
  }

  function getPitch(zoom: number): number {
    return environment?.supports3D ? getPitchForZoom(zoom) : 0;
  }

  /** Runs between gestures only, because a camera command cancels a gesture's momentum. */
  function updatePitch() {
    const { zoom, pitch } = target ?? liveViewport.getState();
    if (!environment || Math.abs(getPitch(zoom) - pitch) <= PITCH_TOLERANCE_DEGREES) return;
    requestMove(() => ({ padding: requestedPadding, durationMs: TILT_DURATION_MS }));
  }

  function publishViewport() {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    viewport.setState(liveViewport.getState());
  }

  return {
    camera: {
      viewport,
      liveViewport,
      moveCamera: (options) => requestMove(() => options),
      setCoveredHeight(height) {
        if (height === coveredHeight) return;
        coveredHeight = height;
        if (!environment) return;
        requestMove(() => ({ padding: requestedPadding, durationMs: SHEET_DURATION_MS }));
      },
      fitBounds(bounds, { maxZoom = DEFAULT_FIT_MAX_ZOOM, ...options } = {}) {
        requestMove((size) => ({
          ...options,
          ...getCameraForBounds(bounds, size, { ...NO_PADDING, ...options.padding }, maxZoom),
          bearing: 0,
        }));
      },
    },
    binding: {
      setEnvironment(nextEnvironment) {
        environment = nextEnvironment;
        if (!environment) return publishViewport();

        const getOptions = getPendingOptions;
        getPendingOptions = null;
        if (getOptions) requestMove((size) => ({ ...getOptions(size), durationMs: 0 }));
        updatePitch();
      },
      handleGestureStart() {
        target = null;
      },
      handleCameraMove(nextViewport) {
        liveViewport.setState(nextViewport);
        throttleTimer ??= setTimeout(publishViewport, VIEWPORT_THROTTLE_MS);
      },
      handleCameraIdle(nextViewport) {
        // An interrupted move can report its end after the next move was requested.
        if (target && isSameCamera(target, nextViewport)) target = null;
        liveViewport.setState(nextViewport);
        publishViewport();
        updatePitch();
      },
    },
  };
}
