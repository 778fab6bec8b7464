import type { Database } from "@/src/database/database.types";
import type { Clock, DeviceStatus } from "@/src/services/types/device.types";

import type { Manifest } from "./formats/manifest";
import { MapDataError } from "./mapDataError";
import { loadManifests, saveHostedManifest } from "./storage/buildTable";

const MAX_MANIFEST_AGE_MS = 3_600_000;
const RETRY_INTERVAL_MS = 30_000;
/** How long a caller waits for the host while stored builds could answer instead. */
const REFRESH_GRACE_MS = 1_500;

interface ManifestProviderOptions {
  fetchManifest: () => Promise<Manifest>;
  database: Database;
  deviceStatus: Pick<DeviceStatus, "isOnline">;
  clock: Clock;
}

interface ManifestProvider {
  /** Resolves with at least one manifest, most recently hosted first. */
  getManifests: () => Promise<Manifest[]>;
  /** Asks the host now, and resolves with its manifest. */
  refreshManifest: () => Promise<Manifest>;
  /** Makes the next `getManifests` ask the host again, if `buildId` is the hosted build. */
  invalidateBuild: (buildId: string) => void;
}

export function createManifestProvider(options: ManifestProviderOptions): ManifestProvider {
  const { fetchManifest, database, deviceStatus, clock } = options;
  let manifests: Manifest[] | undefined;
  let nextRefreshAt = -Infinity;
  let pendingRefresh: { result: Promise<Manifest[]>; graceEnd: Promise<void> } | undefined;

  async function fetchAndStoreManifest(): Promise<Manifest[]> {
    try {
      const hosted = await fetchManifest();
      // A full disk must not keep the app from working online.
      await saveHostedManifest(database, hosted).catch(() => undefined);
      const stored = await loadManifests(database);
      manifests = [hosted, ...stored.filter(({ buildId }) => buildId !== hosted.buildId)];
      nextRefreshAt = clock.getTime() + MAX_MANIFEST_AGE_MS;
      return manifests;
    } catch (error) {
      nextRefreshAt = clock.getTime() + RETRY_INTERVAL_MS;
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  function startRefresh() {
    if (!pendingRefresh) {
      const result = fetchAndStoreManifest();
      pendingRefresh = { result, graceEnd: waitUntilSettled(result, REFRESH_GRACE_MS) };
    }
    return pendingRefresh;
  }

  return {
    async getManifests() {
      if (!manifests) {
        const stored = await loadManifests(database);
        manifests ??= stored;
      }
      const isOnline = deviceStatus.isOnline.getState();

      if (manifests.length === 0) {
        if (isOnline) return startRefresh().result;
        throw new MapDataError("unreachable", "The device is offline and stores no map data");
      }
      if (isOnline && clock.getTime() >= nextRefreshAt) await startRefresh().graceEnd;
      return manifests;
    },

    refreshManifest: async () => (await startRefresh().result)[0],

    invalidateBuild(buildId) {
      if (manifests?.[0]?.buildId === buildId) nextRefreshAt = -Infinity;
    },
  };
}

function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    const finishWaiting = () => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(finishWaiting, finishWaiting);
  });
}
