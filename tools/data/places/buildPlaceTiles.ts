import type { IndexedPlace } from "@/src/features/search/engine/format/indexedPlace.types";
import { roundPosition } from "@/src/features/search/engine/format/placeTile";

import { createIndexedPlaces } from "./createIndexedPlaces";
import { JsonList } from "./JsonList";
import { readPlaceElements, type PlaceElement, type StreetWay } from "./readPlaceElements";
import { writePlacePyramid } from "./writePlacePyramid";
import type { KnowledgeBaseLink } from "../knowledgeBase/buildDetailsTiles";
import type { LayerBuildContext } from "../layerBuild.types";

/** Builds the "places" layer. Resolves with the places that have a knowledge base id. */
export async function buildPlaceTiles(context: LayerBuildContext): Promise<KnowledgeBaseLink[]> {
  const { writeTile, reportProgress } = context;
  const lists = { places: new JsonList<PlaceElement>(), streetWays: new JsonList<StreetWay>() };
  const links: KnowledgeBaseLink[] = [];

  function* collectLinks(indexedPlaces: Iterable<IndexedPlace>) {
    for (const indexedPlace of indexedPlaces) {
      const { place } = indexedPlace;
      if (place.kbId) links.push({ kbId: place.kbId, ...roundPosition(place) });
      yield indexedPlace;
    }
  }

  try {
    const elements = await readPlaceElements(context, lists);
    reportProgress("indexing places");
    const placeCount = await writePlacePyramid(
      collectLinks(createIndexedPlaces(elements)),
      writeTile,
    );
    reportProgress(`indexed ${placeCount} places`);
    return links;
  } finally {
    lists.places.close();
    lists.streetWays.close();
  }
}
