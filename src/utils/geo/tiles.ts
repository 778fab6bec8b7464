import type { Bounds, LatLon, TileId } from "@/src/types/geo.types";

import { RADIANS_PER_DEGREE } from "./spherical";
import { clamp } from "../clamp";

const MAX_MERCATOR_LATITUDE = 85.051128;
/** MapLibre's world width at zoom 0, in points. */
export const WORLD_SIZE = 512;

/** Converts a longitude to Web Mercator x: 0 at -180, 1 at 180. */
export function toMercatorX(lon: number): number {
  return (lon + 180) / 360;
}

/** Converts a latitude to Web Mercator y: 0 at the north edge, 1 at the south edge. */
export function toMercatorY(lat: number): number {
  const clampedLat = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function fromMercatorX(x: number): number {
  return x * 360 - 180;
}

export function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

export function getTileAt({ lat, lon }: LatLon, zoom: number): TileId {
  const axisTileCount = 2 ** zoom;
  return {
    zoom,
    x: Math.min(axisTileCount - 1, Math.floor(toMercatorX(lon) * axisTileCount)),
    y: Math.floor(toMercatorY(lat) * axisTileCount),
  };
}

export function getTileBounds({ zoom, x, y }: TileId): Bounds {
  const axisTileCount = 2 ** zoom;
  return [
    fromMercatorX(x / axisTileCount),
    fromMercatorY((y + 1) / axisTileCount),
    fromMercatorX((x + 1) / axisTileCount),
    fromMercatorY(y / axisTileCount),
  ];
}

/** Returns "zoom/x/y", which serves as a map key and as a path segment. */
export function getTileKey({ zoom, x, y }: TileId): string {
  return `${zoom}/${x}/${y}`;
}

export function getTilesInBounds([west, south, east, north]: Bounds, zoom: number): TileId[] {
  const axisTileCount = 2 ** zoom;
  const northWest = getTileAt({ lat: north, lon: west }, zoom);
  const southEast = getTileAt({ lat: south, lon: east }, zoom);
  const lastX = west <= east ? southEast.x : southEast.x + axisTileCount;
  const columnCount = Math.min(axisTileCount, lastX - northWest.x + 1);

  const tiles: TileId[] = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    for (let y = northWest.y; y <= southEast.y; y++) {
      tiles.push({ zoom, x: (northWest.x + columnIndex) % axisTileCount, y });
    }
  }
  return tiles;
}
