import { zlibSync } from "fflate";
import pLimit from "p-limit";

import { rejectOnAbort, waitForDelay } from "@/src/utils/abort";
import { getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import type { PackRecord, ResourceStore } from "./packDatabase";

const CONCURRENT_REQUEST_COUNT = 6;

export type FetchResource = (url: string, signal: AbortSignal) => Promise<Response>;

export interface PackCounters {
  completedResourceCount: number;
  completedResourceSize: number;
  completedTileCount: number;
  completedTileSize: number;
  requiredResourceCount: number;
}

interface PackDownloadOptions {
  pack: PackRecord;
  /** Starts at zero, and is updated in place. */
  counters: PackCounters;
  resources: ResourceStore;
  fetchResource: FetchResource;
  retryDelayMs: number;
  signal: AbortSignal;
  onProgress: () => void;
  onError: (message: string) => void;
}

interface StyleSource {
  tiles?: string[];
  maxzoom?: number;
  data?: string;
}

export function isTileUrl(url: string): boolean {
  return url.endsWith(".pbf");
}

/**
 * Downloads a pack by the rules of MapLibre Native's `OfflineDownload`. Resolves when every
 * required resource is stored, and rejects only when `signal` aborts.
 */
export async function runPackDownload(options: PackDownloadOptions): Promise<void> {
  const { pack, counters, resources, fetchResource, retryDelayMs, signal, onError } = options;
  /** Resources that were stored already join the pack late, and stay ambient until then. */
  const reusedSizes: Record<string, number> = {};

  async function requestOnce(url: string) {
    try {
      const response = await fetchResource(url, signal);
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch {
      return null;
    }
  }

  /** Accepts any body with status 200. Resolves with null for a skipped resource. */
  async function requestResource(url: string): Promise<Uint8Array | null> {
    for (;;) {
      const response = await rejectOnAbort(requestOnce(url), signal);
      if (response?.status === 200 || response?.status === 204) return response.bytes;
      if (response?.status === 404 && isTileUrl(url)) return new Uint8Array();

      onError(response ? `HTTP status code ${response.status}` : "Connection error");
      if (response?.status === 404) return null;
      const isRetried = !response || response.status === 429 || response.status >= 500;
      if (!isRetried) await rejectOnAbort(new Promise(() => undefined), signal);
      await waitForDelay(retryDelayMs, signal);
    }
  }

  async function ensureResource(url: string, onBody?: (bytes: Uint8Array) => void) {
    const storedBytes = await rejectOnAbort(Promise.resolve(resources.get(url)), signal);
    const bytes = storedBytes ?? (await requestResource(url));
    if (!bytes) {
      counters.requiredResourceCount--;
      return;
    }
    const size = Math.min(bytes.length, zlibSync(bytes).length);
    if (!storedBytes) await resources.set(url, bytes);
    (storedBytes ? reusedSizes : pack.resourceSizes)[url] = size;

    onBody?.(bytes);
    counters.completedResourceCount++;
    counters.completedResourceSize += size;
    if (isTileUrl(url)) {
      counters.completedTileCount++;
      counters.completedTileSize += size;
    }
    options.onProgress();
  }

  let sourceUrls: string[] = [];
  counters.requiredResourceCount = 1;
  await ensureResource(pack.mapStyle, (bytes) => {
    sourceUrls = listSourceUrls(bytes, pack);
    counters.requiredResourceCount += sourceUrls.length;
  });
  await pLimit(CONCURRENT_REQUEST_COUNT).map(sourceUrls, (url) => ensureResource(url));
  Object.assign(pack.resourceSizes, reusedSizes);
}

/** A style that does not parse has no sources, so its pack completes with no tile. */
function listSourceUrls(styleBytes: Uint8Array, pack: PackRecord): string[] {
  let sources: StyleSource[];
  try {
    sources = Object.values(JSON.parse(new TextDecoder().decode(styleBytes)).sources);
  } catch {
    return [];
  }

  return sources.flatMap(({ tiles, maxzoom = pack.maxZoom, data }) => {
    if (!tiles) return data ?? [];
    const zoomCount = Math.min(maxzoom, pack.maxZoom) - pack.minZoom + 1;
    return Array.from({ length: zoomCount }, (_, index) => pack.minZoom + index)
      .flatMap((zoom) => getTilesInBounds(pack.bounds, zoom))
      .map((tile) => tiles[0].replace("{z}/{x}/{y}", getTileKey(tile)));
  });
}
