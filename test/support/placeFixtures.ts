import { MapDataError } from "@/src/api/mapDataError";
import { createPlaceSearch } from "@/src/features/search/engine/createPlaceSearch";
import { encodePlaceTile, PlaceTile } from "@/src/features/search/engine/format/placeTile";
import { offsetPosition } from "@/src/utils/geo/spherical";
import { getTileKey } from "@/src/utils/geo/tiles";
import { writePlacePyramid } from "@/tools/data/places/writePlacePyramid";

export const CENTER = { lat: 47, lon: 9 };

const EMPTY_TILE = new PlaceTile(encodePlaceTile([]));

let nextId = 1;

/** Returns an `IndexedPlace` that lies `eastM` east of `CENTER`. */
export function createIndexedPlace(name, { category = "shop", eastM = 0, id, ...fields } = {}) {
  const position = offsetPosition(CENTER, 90, eastM);
  const place = { id: id ?? `node/${nextId++}`, name, category, ...position, address: "" };
  return { place, names: [name], importance: 0.3, ...fields };
}

/** A `MapDataBuild` in memory. Reading a tile rejects when `isReachable` returns false for it. */
export function createMemoryBuild(buildId = "build") {
  const tiles = new Map();
  const getKey = (layer, tile) => `${layer}/${getTileKey(tile)}`;
  const build = {
    buildId,
    bounds: [-180, -85, 180, 85],
    tiles,
    isReachable: (_tile) => true,
    createTileWriter: (layer) => async (tile, bytes) => void tiles.set(getKey(layer, tile), bytes),
    readTile: jest.fn(async (tile) => {
      const bytes = tiles.get(getKey(tile.layer, tile)) ?? null;
      if (bytes && !build.isReachable(tile)) throw new MapDataError("unreachable", "offline");
      return bytes;
    }),
  };
  return build;
}

export async function createPlacesBuild(indexedPlaces, { tileCapacity, buildId } = {}) {
  const build = createMemoryBuild(buildId);
  await writePlacePyramid(indexedPlaces, build.createTileWriter("places"), tileCapacity);
  return build;
}

/** Returns a `PlaceSearch` over `builds` alone, without the bundled cities. */
export function createSearchOver(...builds) {
  return createPlaceSearch({
    mapData: { getBuilds: async () => builds },
    getWorldCities: async () => EMPTY_TILE,
  });
}

/** Resolves with the names that a search for `text` around `CENTER` finds in `indexedPlaces`. */
export async function searchNames(indexedPlaces, text, query = {}) {
  const placeSearch = createSearchOver(await createPlacesBuild(indexedPlaces));
  const { places } = await placeSearch.searchPlaces({ text, center: CENTER, ...query });
  return places.map(({ name }) => name);
}
