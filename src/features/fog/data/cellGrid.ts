import geohash from "ngeohash";

import type { LatLon } from "@/src/types/geo.types";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@/src/utils/geo/spherical";

const GEOHASH_PRECISION = 7;

/** A geohash of precision 7 has 18 bits of longitude and 17 of latitude. */
export const GRID_COLUMN_COUNT = 2 ** 18;
export const GRID_ROW_COUNT = 2 ** 17;
export const CELL_SIZE_DEGREES = 360 / GRID_COLUMN_COUNT;
/** A cell at level `n` covers 2^n by 2^n geohash cells. */
export const MAX_LEVEL = 12;

/** `x` counts east from 180° W, and `y` north from 90° S. */
export interface GridCell {
  x: number;
  y: number;
}

export function getCellAt({ lat, lon }: LatLon): GridCell {
  return {
    x: Math.floor((lon + 180) / CELL_SIZE_DEGREES) % GRID_COLUMN_COUNT,
    y: Math.min(GRID_ROW_COUNT - 1, Math.floor((lat + 90) / CELL_SIZE_DEGREES)),
  };
}

/** Returns `cell` and its 8 neighbors. Columns wrap at 180°, and rows end at the poles. */
export function getCellNeighborhood(cell: GridCell): GridCell[] {
  const cells: GridCell[] = [];
  for (let y = Math.max(0, cell.y - 1); y <= Math.min(GRID_ROW_COUNT - 1, cell.y + 1); y++) {
    for (let x = cell.x - 1; x <= cell.x + 1; x++) {
      cells.push({ x: (x + GRID_COLUMN_COUNT) % GRID_COLUMN_COUNT, y });
    }
  }
  return cells;
}

export function encodeCellId({ x, y }: GridCell): string {
  const centerLat = (y + 0.5) * CELL_SIZE_DEGREES - 90;
  const centerLon = (x + 0.5) * CELL_SIZE_DEGREES - 180;
  return geohash.encode(centerLat, centerLon, GEOHASH_PRECISION);
}

export function decodeCellId(cellId: string): GridCell {
  const { latitude, longitude } = geohash.decode(cellId);
  return getCellAt({ lat: latitude, lon: longitude });
}

export function getCellAreaKm2({ y }: GridCell): number {
  const sizeRadians = CELL_SIZE_DEGREES * RADIANS_PER_DEGREE;
  const southRadians = y * sizeRadians - Math.PI / 2;
  const sineDifference = Math.sin(southRadians + sizeRadians) - Math.sin(southRadians);
  return (EARTH_RADIUS_M / 1000) ** 2 * sizeRadians * sineDifference;
}
