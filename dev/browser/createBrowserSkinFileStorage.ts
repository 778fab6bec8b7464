import { addProtocol } from "maplibre-gl";

import type { SkinFileStorage } from "@/src/services/types/skinFiles.types";

const CACHE_NAME = "downloaded-skins";
const PROTOCOL = "skin-file";

function toCacheKey(path: string): string {
  return `/${encodeURI(path)}`;
}

function getDirectoryName(request: Request): string {
  return new URL(request.url).pathname.split("/")[1];
}

async function getStoredResponse(path: string): Promise<Response | undefined> {
  return (await caches.open(CACHE_NAME)).match(toCacheKey(path));
}

async function readBuffer(path: string): Promise<ArrayBuffer> {
  const response = await getStoredResponse(path);
  if (!response) throw new Error(`No skin file is stored at "${path}".`);
  return response.arrayBuffer();
}

/** Stands in for expo-file-system with the Cache API, from which the map reads by protocol. */
export function createBrowserSkinFileStorage(): SkinFileStorage {
  addProtocol(PROTOCOL, async ({ url, type }) => {
    const buffer = await readBuffer(decodeURIComponent(url.slice(`${PROTOCOL}://`.length)));
    return { data: type === "json" ? JSON.parse(new TextDecoder().decode(buffer)) : buffer };
  });

  return {
    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}.`);
      const blob = await response.blob();
      onProgress(blob.size);
      await (await caches.open(CACHE_NAME)).put(toCacheKey(path), new Response(blob));
    },
    readBytes: async (path) => new Uint8Array(await readBuffer(path)),
    async getUrl(path) {
      const response = await getStoredResponse(path);
      return response ? URL.createObjectURL(await response.blob()) : `${PROTOCOL}://${path}`;
    },
    async listDirectories() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      return [...new Set(requests.map(getDirectoryName))];
    },
    async deleteDirectory(name) {
      const cache = await caches.open(CACHE_NAME);
      const requests = (await cache.keys()).filter((request) => getDirectoryName(request) === name);
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
  };
}
