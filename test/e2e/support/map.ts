import type { JSHandle, Page } from "@playwright/test";

import type { GeoJSONSource, MapLibreMap } from "@/dev/browser/createBrowserMap";
import type { LatLon } from "@/src/types/geo.types";

const LONG_PRESS_DURATION_MS = 700;

/** Returns a handle to the most recently mounted maplibre-gl map, once there is one. */
export async function getMapHandle(page: Page) {
  const handle = await page.waitForFunction(() => window.wanderglyphMaps?.at(-1));
  return handle as JSHandle<MapLibreMap>;
}

/** Waits until the camera is at rest and every visible tile is drawn. */
export async function waitForMapIdle(page: Page) {
  const handle = await getMapHandle(page);
  await handle.evaluate(async (map) => {
    const idleEvent = map.once("idle");
    map.triggerRepaint();
    await idleEvent;
  });
}

export async function getCamera(page: Page) {
  const handle = await getMapHandle(page);
  return handle.evaluate((map) => ({
    center: { lat: map.getCenter().lat, lon: map.getCenter().lng },
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
  }));
}

/** Returns the sprite URL, which names the skin and the look; undefined while a style loads. */
export async function getSpriteUrl(page: Page) {
  const handle = await getMapHandle(page);
  return handle.evaluate((map) => map.getStyle()?.sprite);
}

/** Returns the features that the app last sent to the overlay source `overlayId`. */
export async function getOverlayFeatures(page: Page, overlayId: string) {
  const handle = await getMapHandle(page);
  return handle.evaluate(async (map, sourceId) => {
    const data = await map.getSource<GeoJSONSource>(sourceId)?.getData();
    if (!data) return [];
    return data.type === "FeatureCollection" ? data.features : [data];
  }, overlayId);
}

/** Counts the features that are drawn on screen from the source `sourceId`. */
export async function countRenderedFeatures(page: Page, sourceId: string) {
  const handle = await getMapHandle(page);
  return handle.evaluate(
    (map, id) => map.queryRenderedFeatures().filter(({ source }) => source === id).length,
    sourceId,
  );
}

/** Returns the page coordinates at which `position` is drawn. */
export async function projectPosition(page: Page, position: LatLon) {
  const handle = await getMapHandle(page);
  return handle.evaluate((map, { lat, lon }) => {
    const { x, y } = map.project([lon, lat]);
    const { left, top } = map.getContainer().getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, position);
}

export async function longPressMap(page: Page, { x, y }: { x: number; y: number }) {
  await page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
}
