import type { Coordinate } from "@/src/types/geo.types";

import type { OsmNode } from "./osm.types";

const UNITS_PER_DEGREE = 1e7;
const MISSING_LATITUDE = -(2 ** 31);

function sortUnique(values: Float64Array): Float64Array {
  const sortedValues = values.slice().sort();
  let uniqueCount = 0;
  for (const value of sortedValues) {
    if (uniqueCount === 0 || value !== sortedValues[uniqueCount - 1]) {
      sortedValues[uniqueCount++] = value;
    }
  }
  return sortedValues.slice(0, uniqueCount);
}

/**
 * The coordinates of a fixed set of nodes, at 16 bytes per node. Collect the IDs in one pass over
 * the ways, then hand every node of a second pass to `storeNode`.
 */
export class NodeCoordinateIndex {
  private readonly ids: Float64Array;
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;

  /** `nodeIds` may be in any order and may hold duplicates. */
  constructor(nodeIds: Float64Array) {
    this.ids = sortUnique(nodeIds);
    this.lats = new Int32Array(this.ids.length).fill(MISSING_LATITUDE);
    this.lons = new Int32Array(this.ids.length);
  }

  get size(): number {
    return this.ids.length;
  }

  /** Returns the node's index in [0, size), or -1 when `nodeId` is not in the set. */
  findIndex(nodeId: number): number {
    const { ids } = this;
    let low = 0;
    let high = ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < nodeId) low = middle + 1;
      else high = middle;
    }
    return ids[low] === nodeId ? low : -1;
  }

  /** Records the node's coordinate. Returns its index, or -1 when it is not in the set. */
  storeNode({ id, lat, lon }: OsmNode): number {
    const index = this.findIndex(id);
    if (index !== -1 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
      this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
      this.lons[index] = Math.round(lon * UNITS_PER_DEGREE);
    }
    return index;
  }

  /** Returns null when the extract lacks the node at `index`. */
  getCoordinateAt(index: number): Coordinate | null {
    if (index === -1 || this.lats[index] === MISSING_LATITUDE) return null;
    return [this.lons[index] / UNITS_PER_DEGREE, this.lats[index] / UNITS_PER_DEGREE];
  }

  /** Returns null when the extract lacks the node. */
  getCoordinate(nodeId: number): Coordinate | null {
    return this.getCoordinateAt(this.findIndex(nodeId));
  }
}
