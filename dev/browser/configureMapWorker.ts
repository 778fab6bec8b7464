import { setWorkerUrl } from "maplibre-gl";

/** Points maplibre-gl at the worker script that `withBrowserAssets` serves. */
export function configureMapWorker(): void {
  setWorkerUrl(new URL("/maplibre/maplibre-gl-worker.mjs", window.location.href).href);
}
