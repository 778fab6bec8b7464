import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import sirv from "sirv";

import { COVERAGE_PATH, getDisplayTilePath } from "@/src/api/formats/paths";
import { createBoundsFeature } from "@/src/utils/geo/boundsFeature";
import { getTileKey } from "@/src/utils/geo/tiles";
import { readMbtiles } from "@/tools/data/readMbtiles";

import type { FileContent } from "../build/CachedOutput";
import { RENDER_OUTPUT_DIRECTORY } from "../paths";

const MAPLIBRE_DIRECTORY = path.join(
  path.dirname(require.resolve("maplibre-gl/package.json")),
  "dist",
);

function readMapData(tilesPath: string): Promise<Map<string, FileContent>> {
  return readMbtiles(tilesPath, tmpdir(), async ({ bounds, tiles }) => {
    if (!bounds) throw new Error('its metadata has no "bounds"');
    const files = new Map<string, FileContent>();
    files.set(COVERAGE_PATH, JSON.stringify(createBoundsFeature(bounds)));
    for (const { tile, bytes } of tiles) files.set(getDisplayTilePath(getTileKey(tile)), bytes);
    return files;
  });
}

/** Serves the render page, maplibre-gl, the built skins and the tiles of `tilesPath` on loopback. */
export async function startRenderServer(tilesPath: string) {
  const mapData = await readMapData(tilesPath);
  const serveMapLibre = sirv(MAPLIBRE_DIRECTORY, { maxAge: 3600 });
  const serveSkinAssets = sirv(RENDER_OUTPUT_DIRECTORY, { dev: true });

  const server = createServer((request, response) => {
    const [, mount, ...segments] = (request.url ?? "/").split("/");
    const relativePath = segments.join("/");
    request.url = `/${relativePath}`;
    if (mount === "maplibre") return serveMapLibre(request, response);
    if (mount === "skins") return serveSkinAssets(request, response);
    if (mount === "data") {
      const content = mapData.get(relativePath);
      return response.writeHead(content ? 200 : 204).end(content);
    }
    response.writeHead(200, { "Content-Type": "text/html" });
    response.end(readFileSync(path.join(__dirname, "page.html")));
  });
  server.listen(0, "127.0.0.1");
  await once(server, "listening");

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    baseUrls: { mapDataUrl: `${url}/data`, skinAssetsUrl: `${url}/skins` },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
