import { getDistanceToShapeM } from "@/src/features/search/engine/getDistanceToShapeM";
import type { Bounds, Coordinate, LatLon } from "@/src/types/geo.types";
import { containsPosition, getBoundsAround, getLineBounds } from "@/src/utils/geo/bounds";

import { GridIndex } from "./GridIndex";

const GRID_ZOOM = 16;
const MAX_STREET_DISTANCE_M = 50;

interface Street {
  name: string;
  bounds: Bounds;
  /** Alternating longitudes and latitudes of each line; pairs would take far more memory. */
  lines: number[][];
}

function toShape({ lines }: Street): Coordinate[][] {
  return lines.map((values) =>
    Array.from({ length: values.length / 2 }, (_, index) => [
      values[2 * index],
      values[2 * index + 1],
    ]),
  );
}

function padBounds([west, south, east, north]: Bounds, distanceM: number): Bounds {
  const [paddedWest, paddedSouth] = getBoundsAround({ lat: south, lon: west }, distanceM);
  const [, , paddedEast, paddedNorth] = getBoundsAround({ lat: north, lon: east }, distanceM);
  return [paddedWest, paddedSouth, paddedEast, paddedNorth];
}

/** Names the street next to a place that has no address of its own. */
export class StreetIndex {
  private readonly streets = new GridIndex<Street>(GRID_ZOOM);

  addStreet(name: string, shape: Coordinate[][]): void {
    const bounds = padBounds(getLineBounds(shape.flat()), MAX_STREET_DISTANCE_M);
    this.streets.add({ name, bounds, lines: shape.map((line) => line.flat()) }, bounds);
  }

  findStreet(position: LatLon): string | undefined {
    let nearestName: string | undefined;
    let minDistanceM = MAX_STREET_DISTANCE_M;
    for (const street of this.streets.getItemsAt(position)) {
      if (!containsPosition(street.bounds, position)) continue;
      const distanceM = getDistanceToShapeM(position, toShape(street));
      if (distanceM < minDistanceM) [nearestName, minDistanceM] = [street.name, distanceM];
    }
    return nearestName;
  }
}
