import { Map as MapLibreMap, type MapOptions } from "maplibre-gl";

import type { MapSnapshotRequest } from "@/src/services/types/homeWidget.types";
import { rejectOnAbort } from "@/src/utils/abort";
import { toCoordinate } from "@/src/utils/geo/spherical";

import { configureMapWorker } from "./configureMapWorker";

const PIXEL_RATIO = 2;

/** Renders with maplibre-gl off screen. As in MapLibre Native, any failed resource is an error. */
export async function renderBrowserSnapshot(
  { style, center, width, height, ...camera }: MapSnapshotRequest,
  signal: AbortSignal,
): Promise<string> {
  const container = document.createElement("div");
  container.style.cssText = `position:fixed;left:-${2 * width}px;width:${width}px;height:${height}px`;
  document.body.append(container);

  configureMapWorker();
  const map = new MapLibreMap({
    ...camera,
    container,
    style: style as MapOptions["style"],
    center: toCoordinate(center),
    pixelRatio: PIXEL_RATIO,
    fadeDuration: 0,
    interactive: false,
    attributionControl: false,
    validateStyle: false,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  try {
    const rendering = new Promise((resolve, reject) => {
      map.on("idle", resolve);
      map.on("error", ({ error }) => reject(error));
    });
    await rejectOnAbort(rendering, signal);
    return map.getCanvas().toDataURL("image/png");
  } finally {
    map.remove();
    container.remove();
  }
}
