import { MapDataError } from "@/src/api/mapDataError";
import type { MapDataBuild, MapDataSource } from "@/src/services/types/mapData.types";
import type { PlaceDetails, PlaceImage } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";
import { getTileAt } from "@/src/utils/geo/tiles";

import { DETAILS_TILE_ZOOMS, findDetailsEntry, type Thumbnail } from "./format/detailsTile";

interface PlaceDetailsDependencies {
  mapData: MapDataSource;
}

function toPlaceImage({ bytes, mimeType, author, license }: Thumbnail): PlaceImage {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return { uri: `data:${mimeType};base64,${btoa(binaryText)}`, author, license };
}

async function readDetailsTile(build: MapDataBuild, position: LatLon): Promise<Uint8Array | null> {
  for (const zoom of DETAILS_TILE_ZOOMS) {
    const bytes = await build.readTile({ layer: "details", ...getTileAt(position, zoom) });
    if (bytes) return bytes;
  }
  return null;
}

/** Details are optional, so unreadable map data counts as having none. */
function ignoreMapDataError(error: unknown): null {
  if (error instanceof MapDataError) return null;
  throw error;
}

/** Reads the knowledge base entries that `data:build` wrote into the map data. */
export function createPlaceDetails({ mapData }: PlaceDetailsDependencies): PlaceDetails {
  return {
    async getDescription(place) {
      const { kbId } = place;
      if (!kbId) return null;

      for (const build of (await mapData.getBuilds().catch(ignoreMapDataError)) ?? []) {
        const entry = await readDetailsTile(build, place)
          .then((bytes) => bytes && findDetailsEntry(bytes, kbId))
          .catch(ignoreMapDataError);
        if (entry) {
          const { description, thumbnail } = entry;
          return { description, image: thumbnail && toPlaceImage(thumbnail) };
        }
      }
      return null;
    },
  };
}
