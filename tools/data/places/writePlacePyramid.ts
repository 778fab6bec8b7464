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

/** Appends `indexedPlaces` to `list`. Returns their list indexes by descending importance. */
function storePlaces(indexedPlaces: Iterable<IndexedPlace>, list: JsonList<IndexedPlace>) {
  const latColumn = new GrowableArray(Float64Array);
  const lonColumn = new GrowableArray(Float64Array);
  const importanceColumn = new GrowableArray(Float32Array);
  for (const indexedPlace of indexedPlaces) {
    list.push(indexedPlace);
    latColumn.push(indexedPlace.place.lat);
    lonColumn.push(indexedPlace.place.lon);
    importanceColumn.push(indexedPlace.importance);
  }
  const [lats, lons] = [latColumn.toArray(), lonColumn.toArray()];
  const importances = importanceColumn.toArray();
  return {
    rankedIndexes: Array.from(importances.keys()).sort((a, b) => importances[b] - importances[a]),
    getPosition: (index: number) => ({ lat: lats[index], lon: lons[index] }),
  };
}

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
  try {
    const { rankedIndexes, getPosition } = storePlaces(indexedPlaces, places);

    const writeSubtree = async (tile: TileId, indexes: number[]): Promise<void> => {
      const childZoom = ZOOMS.find((zoom) => zoom > tile.zoom);
      const ownIndexes = childZoom === undefined ? indexes : indexes.slice(0, tileCapacity);
      const children =
        childZoom === undefined
          ? []
          : groupByTile(indexes.slice(tileCapacity), getPosition, childZoom);

      const ownPlaces = ownIndexes.map((index) => places.get(index));
      await writeTile(
        tile,
        encodePlaceTile(
          ownPlaces,
          children.map((child) => child.tile),
        ),
      );
      for (const child of children) await writeSubtree(child.tile, child.items);
    };

    if (places.length > 0) await writeSubtree(ROOT_PLACE_TILE, rankedIndexes);
    return places.length;
  } finally {
    places.close();
  }
}
