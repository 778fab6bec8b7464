import type { Bounds, LatLon } from "@/src/types/geo.types";
import { getTileAt, getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import { appendToGroup } from "./appendToGroup";

/** Finds the items whose bounds may contain a position, through the tiles of one zoom. */
export class GridIndex<Item> {
  private readonly zoom: number;
  private readonly itemsByTileKey = new Map<string, Item[]>();

  constructor(zoom: number) {
    this.zoom = zoom;
  }

  add(item: Item, bounds: Bounds): void {
    for (const tile of getTilesInBounds(bounds, this.zoom)) {
      appendToGroup(this.itemsByTileKey, getTileKey(tile), item);
    }
  }

  getItemsAt(position: LatLon): readonly Item[] {
    return this.itemsByTileKey.get(getTileKey(getTileAt(position, this.zoom))) ?? [];
  }
}
