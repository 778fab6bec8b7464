import { createIndexedPlaces } from "./createIndexedPlaces";
import { readPlaceElements } from "./readPlaceElements";
import { writePlacePyramid } from "./writePlacePyramid";
import type { LayerBuildContext } from "../layerBuild.types";

/** Builds the "places" layer from the extract. */
export async function buildPlaceTiles(context: LayerBuildContext): Promise<void> {
  const { extractPath, writeTile, reportProgress } = context;
  const elements = await readPlaceElements(extractPath, reportProgress);
  reportProgress("indexing places");
  const placeCount = await writePlacePyramid(createIndexedPlaces(elements), writeTile);
  reportProgress(`indexed ${placeCount} places`);
}
