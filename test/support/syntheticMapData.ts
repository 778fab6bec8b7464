import { rmSync } from "node:fs";

import { startMapDataServer } from "@/dev/server/startMapDataServer";
import { MAP_DATA_ALIAS_URL } from "@/src/api/formats/packStyle";
import { getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";
import { createMapDataWriter } from "@/tools/data/createMapDataWriter";

const DATA_ZOOMS = { routing: [9, 13], places: [0, 12] };
const DISPLAY_ZOOMS = Array.from({ length: 15 }, (_, zoom) => zoom);

function listDataTiles(bounds) {
  return Object.entries(DATA_ZOOMS).flatMap(([layer, zooms]) =>
    zooms.flatMap((zoom) => getTilesInBounds(bounds, zoom)).map((tile) => ({ ...tile, layer })),
  );
}

function listDisplayTiles(bounds) {
  return DISPLAY_ZOOMS.flatMap((zoom) => getTilesInBounds(bounds, zoom));
}

export function listDisplayUrls(bounds) {
  return listDisplayTiles(bounds).map(
    (tile) => `${MAP_DATA_ALIAS_URL}/tiles/${getTileKey(tile)}.pbf`,
  );
}

/** Too short to compress, so a pack stores it at this size. */
function createTileBytes(tile, edition) {
  return new TextEncoder().encode(`${edition}:${getTileKey(tile)}`);
}

/** Serves builds whose tiles fill `bounds` and name themselves and their edition. */
export async function startSyntheticHost(directory, bounds) {
  const host = {
    requestedPaths: [],
    /** Returns true when it has taken the request over. */
    interceptRequest: (_path, _response) => false,

    publishBuild(edition) {
      rmSync(directory, { recursive: true, force: true });
      const writer = createMapDataWriter(directory);
      for (const tile of listDataTiles(bounds))
        writer.writeDataTile(tile, createTileBytes(tile, edition));
      for (const tile of listDisplayTiles(bounds)) {
        const bytes = createTileBytes(tile, edition);
        writer.writeDisplayTile(tile, bytes, bytes.length);
      }
      writer.writeDisplayCoverage(bounds);
      return writer.finishBuild().buildId;
    },
  };
  host.publishBuild(1);

  const server = await startMapDataServer({
    directory,
    port: 0,
    middleware(request, response, next) {
      host.requestedPaths.push(request.url);
      if (!host.interceptRequest(request.url, response)) next();
    },
  });
  return Object.assign(host, server);
}

/** Resolves with the edition of each data tile of `bounds` in `build`; null where it is unreadable. */
export function readEditions(build, bounds) {
  return Promise.all(
    listDataTiles(bounds).map(async (tile) => {
      const bytes = await build.readTile(tile).catch(() => null);
      const [edition, tileKey] = new TextDecoder().decode(bytes ?? undefined).split(":");
      return tileKey === getTileKey(tile) ? Number(edition) : null;
    }),
  );
}
