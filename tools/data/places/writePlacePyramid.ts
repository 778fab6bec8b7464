import type { IndexedPlace } from "@/src/features/search/engine/format/indexedPlace.types";
import { encodePlaceTile, ROOT_PLACE_TILE } from "@/src/features/search/engine/format/placeTile";
import type { TileId } from "@/src/types/geo.types";

import { groupByTile } from "./groupByTile";
import { JsonList } from "./JsonList";
import type { LayerBuildContext } from "../layerBuild.types";
import { GrowableArray } from "../osm/GrowableArray";

/** The last zoom is coarser than the display tiles, so a request reveals less than theirs do. */
const ZOOMS = [ROOT_PLACE_TILE.zoom, 5, 8, 10, 11, 12, 13];
/** A tile of this many places takes about 500 kB. A tile of the last zoom has no limit. */
const DEFAULT_TILE_CAPACITY = 4_000;

/**
 * Writes each place to exactly one tile. A tile takes the most important places of its area that no
 * ancestor holds, and leaves the rest to its children, so the pyramid is deep only where places
 * are dense. Resolves with the number of places.
 */
export async function writePlacePyramid(
  indexedPlaces: Iterable<IndexedPlace>,
  writeTile: LayerBuildContext["writeTile"],
  tileCapacity = DEFAULT_TILE_CAPACITY,
): Promise<number> {
  const places = new JsonList<IndexedPlace>();
  const latColumn = new GrowableArray(Float64Array);
  const lonColumn = new GrowableArray(Float64Array);
  const importanceColumn = new GrowableArray(Float32Array);
  for (const indexedPlace of indexedPlaces) {
    places.push(indexedPlace);
    latColumn.push(indexedPlace.place.lat);
    lonColumn.push(indexedPlace.place.lon);
    importanceColumn.push(indexedPlace.importance);
  }
  const [lats, lons] = [latColumn.toArray(), lonColumn.toArray()];
  const importances = importanceColumn.toArray();
  const getPosition = (index: number) => ({ lat: lats[index], lon: lons[index] });

  async function writeSubtree(tile: TileId, sortedIndexes: number[]): Promise<void> {
    const childZoom = ZOOMS.find((zoom) => zoom > tile.zoom);
    const ownCount = childZoom === undefined ? Infinity : tileCapacity;
    const children = groupByTile(sortedIndexes.slice(ownCount), getPosition, childZoom ?? 0);
    const childTiles = children.map((child) => child.tile);
    const ownPlaces = sortedIndexes.slice(0, ownCount).map((index) => places.get(index));

    await writeTile(tile, encodePlaceTile(ownPlaces, childTiles));
    for (const child of children) await writeSubtree(child.tile, child.items);
  }

  const indexes = Array.from(importances.keys()).sort((a, b) => importances[b] - importances[a]);
  if (indexes.length > 0) await writeSubtree(ROOT_PLACE_TILE, indexes);
  return places.length;
}
