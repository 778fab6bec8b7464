import { MapDataError } from "@/src/api/mapDataError";
import { DROPPED_PIN_CATEGORY_ID } from "@/src/features/place/constants/categories";
import { createUnindexedPlace, formatCoordinates } from "@/src/features/place/utils/resolvePlace";
import type { MapDataBuild, MapDataSource } from "@/src/services/types/mapData.types";
import type {
  Place,
  PlaceQuery,
  PlaceResults,
  PlaceSearch,
  PlaceSearchOptions,
} from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";

import { createTileCache } from "./createTileCache";
import { findAddressAt, findAreaNameAt, findNamedPlaceAt } from "./findByPosition";
import { encodePlaceTile, PlaceTile } from "./format/placeTile";
import { loadWorldCities } from "./loadWorldCities";
import { isUnreachableError, PyramidReader } from "./PyramidReader";
import { isCategoryText, searchText, type RankedPlaces } from "./searchText";
import { MAX_QUERY_LENGTH } from "../constants/searchLimits";
import { parseCoordinates } from "./text/parseCoordinates";

interface PlaceSearchDependencies {
  mapData: MapDataSource;
  getWorldCities?: () => Promise<PlaceTile>;
}

function createPin(position: LatLon): Place {
  return { ...createUnindexedPlace(position), name: formatCoordinates(position) };
}

function createSavedPlacesTile(savedPlaces: readonly Place[]): PlaceTile {
  const indexedPlaces = savedPlaces.map((place) => {
    // Dropped pins all have the same name, so users know them by their address.
    const names =
      place.category === DROPPED_PIN_CATEGORY_ID ? [place.name, place.address] : [place.name];
    return { place, names, street: place.address, importance: 1 };
  });
  return new PlaceTile(encodePlaceTile(indexedPlaces));
}

/** Searches the place tiles of `mapData`, the saved places and the world's cities on the device. */
export function createPlaceSearch({
  mapData,
  getWorldCities = loadWorldCities,
}: PlaceSearchDependencies): PlaceSearch {
  const tileCache = createTileCache();
  const savedPlacesTiles = new WeakMap<readonly Place[], PlaceTile>();

  function getSavedPlacesTile(savedPlaces: readonly Place[]): PlaceTile {
    const tile = savedPlacesTiles.get(savedPlaces) ?? createSavedPlacesTile(savedPlaces);
    savedPlacesTiles.set(savedPlaces, tile);
    return tile;
  }

  /** Resolves with `[null]` when there is no build, which leaves the local tiles to search. */
  async function getBuilds(): Promise<(MapDataBuild | null)[]> {
    try {
      return await mapData.getBuilds();
    } catch (error) {
      if (isUnreachableError(error)) return [null];
      throw error;
    }
  }

  /** Runs `find` on each build until one has a result, or has every tile that `find` needs. */
  async function findInBuilds<Result>(
    find: (reader: PyramidReader) => Promise<Result | null>,
  ): Promise<Result | null> {
    for (const build of await getBuilds()) {
      const reader = new PyramidReader({ build, tileCache, localTiles: [] });
      const result = await find(reader);
      if (result !== null || !reader.isLimited) return result;
    }
    return null;
  }

  async function searchPlaces(
    query: PlaceQuery,
    { signal, onPartialResults }: PlaceSearchOptions = {},
  ): Promise<PlaceResults> {
    const { text, savedPlaces = [] } = query;
    if (text.length > MAX_QUERY_LENGTH) {
      throw new RangeError(`text has ${text.length} characters; the limit is ${MAX_QUERY_LENGTH}`);
    }
    const position = parseCoordinates(text);
    if (position) return { places: [createPin(position)], order: "relevance", isLimited: false };

    const localTiles = savedPlaces.length > 0 ? [getSavedPlacesTile(savedPlaces)] : [];
    if (!isCategoryText(text)) localTiles.push(await getWorldCities());
    const savedPlacesById = new Map(savedPlaces.map((place) => [place.id, place]));

    // An older build may hold more of this area, or be readable when the preferred one is not.
    let best: { results: PlaceResults; tileCount: number } | undefined;
    let firstError: MapDataError | undefined;
    for (const build of await getBuilds()) {
      const reader = new PyramidReader({ build, tileCache, localTiles, signal });
      const toResults = ({ places, order }: RankedPlaces): PlaceResults => ({
        places: places.map((place) => savedPlacesById.get(place.id) ?? place),
        order,
        isLimited: reader.isLimited,
      });
      const reportPartial = (partial: RankedPlaces) => {
        if (partial.places.length > 0 && !signal?.aborted) onPartialResults?.(toResults(partial));
      };

      try {
        const results = toResults(
          await searchText(reader, query, onPartialResults && reportPartial),
        );
        if (!results.isLimited) return results;
        const tileCount = reader.visitedTiles.size;
        if (!best || tileCount > best.tileCount) best = { results, tileCount };
      } catch (error) {
        if (!(error instanceof MapDataError)) throw error;
        firstError ??= error;
      }
    }
    if (!best) throw firstError;
    return best.results;
  }

  return {
    searchPlaces,
    findNearestAddress: (position) => findInBuilds((reader) => findAddressAt(reader, position)),
    findAreaName: (position) => findInBuilds((reader) => findAreaNameAt(reader, position)),
    findPlaceAt: (position, name) =>
      findInBuilds((reader) => findNamedPlaceAt(reader, position, name.slice(0, MAX_QUERY_LENGTH))),
  };
}
