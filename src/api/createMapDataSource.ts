import type { Database } from "@/src/database/database.types";
import type { Clock, DeviceStatus } from "@/src/services/types/device.types";
import type { MapDataSource } from "@/src/services/types/mapData.types";
import type { MapDataHost } from "@/src/services/types/offline.types";
import { createStore } from "@/src/utils/store";

import { createManifestProvider } from "./createManifestProvider";
import type { MapDataFile } from "./formats/fileDigest";
import type { Manifest } from "./formats/manifest";
import { createHttpClient } from "./httpClient";
import {
  fetchDisplayTile,
  fetchManifest,
  fetchPackStyle,
  fetchVerifiedFile,
  getResponseStatus,
  isTimeoutError,
} from "./mapData.api";
import { MapDataError } from "./mapDataError";
import { openBuild } from "./openBuild";
import { createFileCache } from "./storage/fileCache";
import { loadPinnedBuildIds, openPinSet, releasePinSets } from "./storage/pinSets";

const DEFAULT_MAX_CACHE_SIZE = 64_000_000;
/** A phone's timeout covers the whole body, and a region's files download side by side. */
const DEFAULT_DOWNLOAD_TIMEOUT_MS = 45_000;
/** A weak signal counts as online. Queries then wait only this long for a tile that is not stored. */
const UNAVAILABLE_HOST_TIMEOUT_MS = 2_000;

interface MapDataSourceOptions {
  mapDataUrl: string;
  database: Database;
  deviceStatus: Pick<DeviceStatus, "isOnline">;
  clock: Clock;
  /** In bytes. */
  maxCacheSize?: number;
  /** The timeout of a request for a file to pin. */
  downloadTimeoutMs?: number;
}

/** Reads each file from the device when it is stored there, and from `mapDataUrl` otherwise. */
export function createMapDataSource(options: MapDataSourceOptions): MapDataSource & MapDataHost {
  const { database, deviceStatus, clock, maxCacheSize = DEFAULT_MAX_CACHE_SIZE } = options;
  const { downloadTimeoutMs = DEFAULT_DOWNLOAD_TIMEOUT_MS } = options;
  const client = createHttpClient(options.mapDataUrl);
  const cache = createFileCache({ database, clock, maxSize: maxCacheSize });
  const isHostAvailable = createStore(true);
  const manifestProvider = createManifestProvider({
    fetchManifest: () => trackAvailability(fetchManifest(client)),
    database,
    deviceStatus,
    clock,
  });
  const openBuilds = new Map<string, ReturnType<typeof openBuild>>();

  function trackAvailability<Result>(request: Promise<Result>): Promise<Result> {
    request.then(
      () => isHostAvailable.setState(true),
      () => isHostAvailable.setState(false),
    );
    return request;
  }

  function assertOnline(description: string): void {
    if (deviceStatus.isOnline.getState()) return;
    throw new MapDataError("unreachable", `The device is offline and lacks ${description}`);
  }

  async function readFile(buildId: string, file: MapDataFile, signal?: AbortSignal) {
    const storedBytes = await cache.readFile(file);
    if (storedBytes) return storedBytes;

    assertOnline(file.path);
    try {
      const timeout = isHostAvailable.getState() ? undefined : UNAVAILABLE_HOST_TIMEOUT_MS;
      const bytes = await fetchVerifiedFile(client, file, { signal, timeout });
      // The caller neither waits for the cache nor fails with it.
      cache.writeFile(buildId, file.path, bytes).catch(() => undefined);
      return bytes;
    } catch (error) {
      // The next manifest request finds a new build, and updates `isHostAvailable`.
      if (suggestsReplacedBuild(error) || isTimeoutError(error)) {
        manifestProvider.invalidateBuild(buildId);
      }
      throw error;
    }
  }

  function getBuild(manifest: Manifest) {
    const { buildId } = manifest;
    const build =
      openBuilds.get(buildId) ??
      openBuild(manifest, (file, signal) => readFile(buildId, file, signal));
    openBuilds.set(buildId, build);
    return build;
  }

  return {
    async getBuilds() {
      const builds = (await manifestProvider.getManifests()).map(getBuild);
      const canDownload = deviceStatus.isOnline.getState() && isHostAvailable.getState();
      if (canDownload || builds.length === 1) return builds;

      // A region's build is whole, whereas the gaps in a newer, cached one would cause detours.
      const pinnedIds = await loadPinnedBuildIds(database);
      return [
        ...builds.filter(({ buildId }) => pinnedIds.has(buildId)),
        ...builds.filter(({ buildId }) => !pinnedIds.has(buildId)),
      ];
    },

    isHostAvailable,

    async checkHost() {
      if (!deviceStatus.isOnline.getState()) return;
      await trackAvailability(fetchPackStyle(client)).catch(() => undefined);
    },

    async fetchHostedBuild() {
      assertOnline("the current manifest");
      const manifest = await manifestProvider.refreshManifest();
      const downloadFile = (file: MapDataFile, signal: AbortSignal) =>
        fetchVerifiedFile(client, file, { signal, timeout: downloadTimeoutMs });
      return {
        ...getBuild(manifest),
        openPinSet: (ownerId) => openPinSet({ database, manifest, ownerId, downloadFile }),
      };
    },

    async fetchDisplayTile(tile, signal) {
      assertOnline("the display tile");
      return fetchDisplayTile(client, tile, signal);
    },

    releasePinSets: (ownerId, scope) => releasePinSets(database, ownerId, scope),
  };
}

/** Hosts answer a request for a deleted file with 404, with 403, or with a fallback page. */
function suggestsReplacedBuild(error: unknown): boolean {
  const status = getResponseStatus(error);
  return (
    status === 404 || status === 403 || (error instanceof MapDataError && error.code === "corrupt")
  );
}
