import { addProtocol } from "maplibre-gl";

import { MAP_DATA_ALIAS_URL } from "@/src/api/formats/packStyle";
import { createOfflinePacks } from "@/src/services/native/createOfflinePacks";
import type { KeyValueStorage } from "@/src/services/types/device.types";
import type { OfflinePacks } from "@/src/services/types/offline.types";

import { createSimulatedPackManager } from "../offline/createSimulatedPackManager";
import { createPackDatabase, type ResourceStore } from "../offline/packDatabase";

const PROTOCOL = "packs";
const MAP_TILES_URL = `${PROTOCOL}://map-data`;

interface BrowserPacksOptions {
  mapDataUrl: string;
  keyValueStorage: KeyValueStorage;
  isOnline: () => boolean;
}

function createCacheStore(): ResourceStore {
  const cache = caches.open("offline-packs");
  return {
    async get(url) {
      const response = await (await cache).match(url);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    set: async (url, bytes) => (await cache).put(url, new Response(bytes as BufferSource)),
    delete: async (url) => (await cache).delete(url),
    keys: async () => (await (await cache).keys()).map((request) => request.url),
  };
}

/**
 * Runs the phone's pack adapter on a double that stores tiles in the browser's Cache Storage, and
 * has maplibre-gl read from that store before it asks the network.
 */
export function createBrowserPacks({
  mapDataUrl,
  keyValueStorage,
  isOnline,
}: BrowserPacksOptions): { mapTilesUrl: string; offlinePacks: OfflinePacks } {
  const resources = createCacheStore();

  async function fetchResource(aliasUrl: string, signal: AbortSignal): Promise<Response> {
    if (!isOnline()) throw new Error(`The device is offline and lacks ${aliasUrl}`);
    return fetch(aliasUrl.replace(MAP_DATA_ALIAS_URL, mapDataUrl), { signal });
  }

  /** A missing resource is empty, as a missing tile is in MapLibre Native. */
  async function readResource(aliasUrl: string, signal: AbortSignal): Promise<ArrayBufferLike> {
    const storedBytes = await resources.get(aliasUrl);
    if (storedBytes) return storedBytes.buffer;
    const response = await fetchResource(aliasUrl, signal);
    if (response.status === 404) return new ArrayBuffer(0);
    if (!response.ok) throw new Error(`GET ${aliasUrl} answered with status ${response.status}`);
    return response.arrayBuffer();
  }

  addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
    const data = await readResource(url.replace(MAP_TILES_URL, MAP_DATA_ALIAS_URL), signal);
    return { data: type === "json" ? JSON.parse(new TextDecoder().decode(data)) : data };
  });

  const database = createPackDatabase(resources, keyValueStorage);
  const manager = createSimulatedPackManager({ database, fetchResource, platform: "android" });
  return { mapTilesUrl: MAP_TILES_URL, offlinePacks: createOfflinePacks(manager) };
}
