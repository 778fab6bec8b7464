import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import {
  type GeoJSONSource,
  Map as MapLibreMap,
  type MapOptions,
  type MapMouseEvent,
} from "maplibre-gl";

import type {
  MapPress,
  MapViewHandle,
  MapViewport,
  MapViewProps,
} from "@/src/services/types/mapView.types";
import { wrapBounds } from "@/src/utils/geo/bounds";
import { toCoordinate } from "@/src/utils/geo/spherical";

import { addPressListeners } from "./addPressListeners";
import { configureMapWorker } from "./configureMapWorker";

// For the browser tests, which do not depend on maplibre-gl themselves.
export type { GeoJSONSource, MapLibreMap };

declare global {
  interface Window {
    /** The mounted maps, oldest first, for browser tests and the console. */
    wanderglyphMaps?: MapLibreMap[];
  }
}

export interface BrowserMap {
  setStyle: (style: StyleSpecification) => void;
  removeMap: () => void;
}

function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
    bounds: wrapBounds([west, south, east, north]),
  };
}

function toMapPress({ lngLat, point }: Pick<MapMouseEvent, "lngLat" | "point">): MapPress {
  return { position: { lat: lngLat.lat, lon: lngLat.wrap().lng }, point };
}

function createHandle(map: MapLibreMap): MapViewHandle {
  return {
    moveCamera({ center, durationMs, easing, ...camera }) {
      const options = { ...camera, center: toCoordinate(center), duration: durationMs };
      if (durationMs === 0) map.jumpTo(options);
      else if (easing === "fly") map.flyTo(options);
      else if (easing === "linear") map.easeTo({ ...options, easing: (progress) => progress });
      else map.easeTo(options);
    },
    queryFeatures: async ([topLeft, bottomRight], layerIds) =>
      map.queryRenderedFeatures(
        [
          [topLeft.x, topLeft.y],
          [bottomRight.x, bottomRight.y],
        ],
        { layers: layerIds.filter((layerId) => map.getLayer(layerId)) },
      ),
  };
}

/** Draws a map in `container`. Callbacks are read from `getProps` when their event fires. */
export function createBrowserMap(container: HTMLElement, getProps: () => MapViewProps): BrowserMap {
  const { initialCamera, overlays, minZoom, maxZoom, isRotationEnabled } = getProps();

  configureMapWorker();
  const map = new MapLibreMap({
    ...initialCamera,
    container,
    center: toCoordinate(initialCamera.center),
    minZoom,
    maxZoom,
    attributionControl: false,
    // The unit tests validate every style, and validating again delays each skin switch.
    validateStyle: false,
    dragRotate: isRotationEnabled,
    pitchWithRotate: false,
    touchPitch: false,
  });
  if (!isRotationEnabled) map.touchZoomRotate.disableRotation();
  // maplibre-gl.css sets this; the preview needs nothing else from that file.
  map.getCanvas().style.touchAction = "none";
  map.getCanvas().style.outline = "none";

  function sendOverlay(sourceId: string) {
    void map.getSource<GeoJSONSource>(sourceId)?.setData(overlays[sourceId].getState());
  }

  const unsubscribers = Object.entries(overlays).map(([sourceId, store]) =>
    store.subscribe(() => sendOverlay(sourceId)),
  );
  map.on("style.load", () => Object.keys(overlays).forEach(sendOverlay));
  void map.once("style.load", () => {
    getProps().onReady(createHandle(map));
    getProps().onCameraIdle(getViewport(map));
  });
  map.on("movestart", (event) => event.originalEvent && getProps().onGestureStart());
  map.on("wheel", () => getProps().onGestureStart());
  map.on("move", () => getProps().onCameraMove(getViewport(map)));
  // A camera command inside `moveend` would re-enter the one that caused it.
  map.on("moveend", () =>
    queueMicrotask(() => !map.isMoving() && getProps().onCameraIdle(getViewport(map))),
  );
  addPressListeners(map, {
    onPress: (event) => getProps().onPress(toMapPress(event)),
    onLongPress: (event) => getProps().onLongPress(toMapPress(event)),
  });
  window.wanderglyphMaps = [...(window.wanderglyphMaps ?? []), map];

  return {
    // Like MapLibre Native, this reloads the whole style.
    setStyle: (style) => map.setStyle(style as NonNullable<MapOptions["style"]>, { diff: false }),
    removeMap() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      window.wanderglyphMaps = window.wanderglyphMaps?.filter((otherMap) => otherMap !== map);
      map.remove();
    },
  };
}
