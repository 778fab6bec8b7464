import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

const DISPLAY_TILE_URL_PATTERN = /^\/tiles\/\d+\/\d+\/\d+\.pbf$/;

interface MapDataServerOptions {
  directory: string;
  /** 0 picks a free port. */
  port: number;
  /** "0.0.0.0" serves phones on the same network. */
  host?: string;
  /** Runs first, and calls `next` to have the request served from `directory`. */
  middleware?: (request: IncomingMessage, response: ServerResponse, next: () => void) => void;
}

interface MapDataServer {
  port: number;
  /** The loopback address, without a trailing slash. */
  url: string;
  close: () => Promise<void>;
}

/** Serves a map data directory the way a static host does. It logs no request. */
export async function startMapDataServer(options: MapDataServerOptions): Promise<MapDataServer> {
  const { directory, host = "127.0.0.1", middleware } = options;
  // `dev` looks files up per request, so a rebuild needs no restart.
  const serveFile = sirv(directory, { dev: true, extensions: [], onNoMatch: answerMissingFile });

  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (middleware) middleware(request, response, () => serveFile(request, response));
    else serveFile(request, response);
  });
  server.listen(options.port, host);
  await once(server, "listening");

  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

/** MapLibre draws 204 and 404 alike as an empty tile, but browsers log each 404 as an error. */
function answerMissingFile(request: IncomingMessage, response: ServerResponse): void {
  response.statusCode = DISPLAY_TILE_URL_PATTERN.test(request.url ?? "") ? 204 : 404;
  response.end();
}
