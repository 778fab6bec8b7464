import type { LatLon, TileId } from "@/src/types/geo.types";
import { getTileAt, getTileKey } from "@/src/utils/geo/tiles";

interface TileGroup<Item> {
  tile: TileId;
  items: Item[];
}

/** Groups `items` by their tile at `zoom`, keeping their order. */
export function groupByTile<Item>(
  items: readonly Item[],
  getPosition: (item: Item) => LatLon,
  zoom: number,
): TileGroup<Item>[] {
  const groups = new Map<string, TileGroup<Item>>();
  for (const item of items) {
    const tile = getTileAt(getPosition(item), zoom);
    const key = getTileKey(tile);
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { tile, items: [item] });
  }
  return [...groups.values()];
}
