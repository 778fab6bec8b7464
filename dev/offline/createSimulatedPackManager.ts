import type {
  OfflinePack,
  OfflinePackErrorListener,
  OfflinePackProgressListener,
  OfflinePackStatus,
} from "@maplibre/maplibre-react-native";

import type { PackManager } from "@/src/services/native/createOfflinePacks";

import type { PackDatabase, PackRecord } from "./packDatabase";
import {
  type FetchResource,
  isTileUrl,
  type PackCounters,
  runPackDownload,
} from "./runPackDownload";

interface SimulatedPackManagerOptions {
  database: PackDatabase;
  fetchResource: FetchResource;
  /** On Android, adding a listener resumes the pack. */
  platform: "android" | "ios";
  retryDelayMs?: number;
}

interface ActiveDownload {
  abortController: AbortController;
  counters: PackCounters;
}

function countResources(resourceSizes: PackRecord["resourceSizes"]): PackCounters {
  const entries = Object.entries(resourceSizes);
  const tileEntries = entries.filter(([url]) => isTileUrl(url));
  const sumSizes = (list: typeof entries) => list.reduce((sum, [, size]) => sum + size, 0);
  return {
    completedResourceCount: entries.length,
    completedResourceSize: sumSizes(entries),
    completedTileCount: tileEntries.length,
    completedTileSize: sumSizes(tileEntries),
    requiredResourceCount: entries.length,
  };
}

/**
 * A double of MapLibre's `OfflineManager`, for the browser preview and the tests. As on a phone, a
 * pack starts when it is created, has no failed state, and is inactive after a restart.
 */
export function createSimulatedPackManager(options: SimulatedPackManagerOptions): PackManager {
  const { database, fetchResource, platform, retryDelayMs = 1_000 } = options;
  const listeners = new Map<string, [OfflinePackProgressListener, OfflinePackErrorListener]>();
  const activeDownloads = new Map<string, ActiveDownload>();
  let records: PackRecord[] = [];
  const loading = database.loadPacks().then((loadedRecords) => (records = loadedRecords));

  function getStatus({ id, isComplete, resourceSizes }: PackRecord): OfflinePackStatus {
    const download = activeDownloads.get(id);
    const counters = download?.counters ?? countResources(resourceSizes);
    const idleState = isComplete ? "complete" : "inactive";
    const percentage =
      (100 * counters.completedResourceCount) / (counters.requiredResourceCount || 1);
    return { id, state: download ? "active" : idleState, percentage, ...counters };
  }

  function resumeDownload(record: PackRecord): void {
    const { id } = record;
    if (activeDownloads.has(id) || (record.isComplete && platform === "ios")) return;
    const download = { abortController: new AbortController(), counters: countResources({}) };
    const { signal } = download.abortController;
    const emitProgress = () => listeners.get(id)?.[0](toPack(record), getStatus(record));
    activeDownloads.set(id, download);

    async function runToCompletion() {
      // The style request of a pack hangs unless its URL is http(s).
      if (!/^https?:/.test(record.mapStyle)) return;
      await runPackDownload({
        pack: record,
        counters: download.counters,
        resources: database.resources,
        fetchResource,
        retryDelayMs,
        signal,
        onProgress: emitProgress,
        onError: (message) => listeners.get(id)?.[1](toPack(record), { id, message }),
      });
      record.isComplete = true;
      await database.savePacks(records);
      if (signal.aborted) return;
      activeDownloads.delete(id);
      emitProgress();
    }
    runToCompletion().catch(() => undefined);
  }

  function pauseDownload(id: string): Promise<void> {
    activeDownloads.get(id)?.abortController.abort();
    activeDownloads.delete(id);
    return database.savePacks(records);
  }

  function toPack(record: PackRecord): OfflinePack {
    const { id, bounds, metadata } = record;
    return {
      id,
      bounds,
      metadata,
      status: async () => getStatus(record),
      resume: async () => resumeDownload(record),
      pause: () => pauseDownload(id),
    };
  }

  return {
    async createPack(
      { minZoom = 10, maxZoom = 20, metadata = {}, ...definition },
      ...packListeners
    ) {
      await loading;
      const [west, , east] = definition.bounds;
      if (west > east) throw new Error("lonEast cannot be less than lonWest");

      const id = Math.random().toString(36).slice(2);
      const record = {
        ...definition,
        id,
        minZoom,
        maxZoom,
        metadata,
        resourceSizes: {},
        isComplete: false,
      };
      records.push(record);
      resumeDownload(record);
      await database.savePacks(records);
      listeners.set(id, packListeners);
      return toPack(record);
    },

    async getPacks() {
      await loading;
      return records.map(toPack);
    },

    async addListener(id, ...packListeners) {
      listeners.set(id, packListeners);
      const record = records.find((candidate) => candidate.id === id);
      if (record && platform === "android") resumeDownload(record);
    },

    removeListener: (id) => void listeners.delete(id),

    async deletePack(id) {
      await loading;
      if (!records.some((record) => record.id === id))
        throw new Error(`OfflinePack ${id} not found`);
      records = records.filter((record) => record.id !== id);
      await pauseDownload(id);
    },

    async clearAmbientCache() {
      await loading;
      for (const url of [...(await database.resources.keys())]) {
        const isHeld = records.some((record) => url in record.resourceSizes);
        if (!isHeld) await database.resources.delete(url);
      }
    },
  };
}
