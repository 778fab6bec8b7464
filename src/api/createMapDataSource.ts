import { isAxiosError } from "axios";

import type { Database } from "@/src/database/database.types";
import type { Clock, DeviceStatus } from "@/src/services/types/device.types";
import type { MapDataBuild, MapDataSource } from "@/src/services/types/mapData.types";

import { createManifestProvider } from "./createManifestProvider";
import type { MapDataFile } from "./formats/fileDigest";
import type { Manifest } from "./formats/manifest";
import { createHttpClient } from "./httpClient";
import { fetchVerifiedFile } from "./mapData.api";
import { MapDataError } from "./mapDataError";
import { openBuild } from "./openBuild";
import { createFileCache } from "./storage/fileCache";

const DEFAULT_MAX_CACHE_SIZE = 64_000_000;

interface MapDataSourceOptions {
  mapDataUrl: string;
  database: Database;
  deviceStatus: Pick<DeviceStatus, "isOnline">;
  clock: Clock;
  /** In bytes. */
  maxCacheSize?: number;
}

/** Reads each file from the device when it is stored there, and from `mapDataUrl` otherwise. */
export function createMapDataSource(options: MapDataSourceOptions): MapDataSource {
  const { database, deviceStatus, clock, maxCacheSize = DEFAULT_MAX_CACHE_SIZE } = options;
  const client = createHttpClient(options.mapDataUrl);
  const cache = createFileCache({ database, clock, maxSize: maxCacheSize });
  const manifestProvider = createManifestProvider({ client, database, deviceStatus, clock });
  let openBuilds = new Map<string, MapDataBuild>();

  async function readFile(buildId: string, file: MapDataFile, signal?: AbortSignal) {
    const storedBytes = await cache.readFile(file);
    if (storedBytes) return storedBytes;

    if (!deviceStatus.isOnline.getState()) {
      throw new MapDataError("unreachable", `The device is offline and lacks ${file.path}`);
    }
    try {
      const bytes = await fetchVerifiedFile(client, file, signal);
      // The caller neither waits for the cache nor fails with it.
      cache.writeFile(buildId, file.path, bytes).catch(() => undefined);
      return bytes;
    } catch (error) {
      if (suggestsReplacedBuild(error)) manifestProvider.invalidateBuild(buildId);
      throw error;
    }
  }

  function getBuild(manifest: Manifest): MapDataBuild {
    const { buildId } = manifest;
    return (
      openBuilds.get(buildId) ??
      openBuild(manifest, (file, signal) => readFile(buildId, file, signal))
    );
  }

  return {
    async getBuilds() {
      const builds = (await manifestProvider.getManifests()).map(getBuild);
      openBuilds = new Map(builds.map((build) => [build.buildId, build]));
      return builds;
    },
  };
}

/** Hosts answer a request for a deleted file with 404, with 403, or with a fallback page. */
function suggestsReplacedBuild(error: unknown): boolean {
  if (!(error instanceof MapDataError)) return false;
  const status = isAxiosError(error.cause) ? error.cause.response?.status : undefined;
  return error.code === "corrupt" || status === 404 || status === 403;
}
