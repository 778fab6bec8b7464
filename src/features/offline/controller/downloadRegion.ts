import type { Bounds } from "@/src/types/geo.types";
import { rejectOnAbort } from "@/src/utils/abort";

import type { RegionStore } from "./createRegionStore";
import type { DownloadTimings, OfflineServices } from "./download.types";
import { downloadDataFiles, requestWithRetries } from "./downloadDataFiles";
import { DownloadError } from "./downloadError";
import { downloadPackWithTimeout } from "./downloadPackWithTimeout";
import { MAX_REGION_SIZE, MIN_FREE_SPACE } from "../constants/limits";
import type { Region } from "../types/region.types";
import { getAreaKm2 } from "../utils/regionGeometry";
import {
  getPackBounds,
  getRegionShardKeys,
  iterateDataFiles,
  loadRegionIndex,
  measureRegion,
} from "../utils/regionIndex";
import { drawThumbnail, fetchRegionOverview } from "../utils/regionOverview";
import { getTotalSize } from "../utils/regionRules";

/**
 * MapLibre stores a 404 or an HTML page as a tile and hands no tile back, so its size is the only
 * check on a pack. The tolerance covers other compression, and tiles shared with an older region.
 */
const MIN_PACK_SIZE_RATIO = 0.7;

interface RegionDownloadOptions {
  services: OfflineServices;
  regions: RegionStore;
  region: Region;
  timings: DownloadTimings;
  signal: AbortSignal;
}

/** Throws when the device is low on storage. */
type ReportProgress = (downloadedSize: number) => void;

/**
 * Downloads, resumes or updates `region`, and saves it as ready. Every step can be repeated, so a
 * later call continues after any interruption.
 */
export async function downloadRegion(options: RegionDownloadOptions): Promise<void> {
  const { services, regions, region, timings, signal } = options;
  const retryOptions = { retryDelaysMs: timings.retryDelaysMs, signal };
  assertFreeSpace(services);

  const { build, index } = await requestWithRetries(
    () => rejectOnAbort(loadHostedIndex(services, region.bounds), signal),
    retryOptions,
  );
  const size = measureRegion(index, region.bounds);
  const totalSize = getTotalSize(size);
  if (!size.hasMapData) {
    throw new DownloadError("outsideMapData", `Build ${build.buildId} has no tile in the region`);
  }
  if (totalSize > MAX_REGION_SIZE) {
    throw new DownloadError(
      "tooLarge",
      `The region has ${totalSize} of at most ${MAX_REGION_SIZE} bytes`,
    );
  }
  await regions.saveRegion(region.id, {
    totalSize,
    downloadedSize: Math.min(region.downloadedSize, totalSize),
  });
  const packBounds = getPackBounds(index, region.bounds);
  if (!region.thumbnail) await addThumbnail(options, packBounds);

  const reportProgress = createProgressReporter(options);
  const pinSet = await build.openPinSet(region.id);
  let storedDataSize = 0;
  await downloadDataFiles({
    ...retryOptions,
    files: iterateDataFiles(index, region.bounds),
    pinSet,
    onFileStored: (file) => reportProgress((storedDataSize += file.size)),
  });
  await pinSet.markComplete();

  const packSize = await downloadPacks(options, packBounds, (tileSize) =>
    reportProgress(size.dataSize + Math.min(tileSize, size.displaySize)),
  );
  const expectedSize = packBounds.reduce(
    (sum, bounds) => sum + measureRegion(index, bounds).displaySize,
    0,
  );
  if (packSize === 0 || packSize < expectedSize * MIN_PACK_SIZE_RATIO) {
    await regions.saveRegion(region.id, { packState: "obsolete", downloadedSize: size.dataSize });
    throw new DownloadError("corrupt", `The pack has ${packSize} bytes; expected ${expectedSize}`);
  }

  await regions.saveRegion(region.id, {
    status: "ready",
    packState: "complete",
    downloadedSize: totalSize,
    storedSize: size.dataSize + packSize,
    updatedAt: services.clock.getTime(),
  });
}

async function loadHostedIndex({ mapDataHost }: OfflineServices, bounds: Bounds) {
  const build = await mapDataHost.fetchHostedBuild();
  return { build, index: await loadRegionIndex(build, getRegionShardKeys(bounds)) };
}

function assertFreeSpace({ deviceStorage }: OfflineServices): void {
  const freeSpace = deviceStorage.getFreeSpace();
  if (freeSpace >= MIN_FREE_SPACE) return;
  throw new DownloadError("lowStorage", `${freeSpace} bytes are free; expected ${MIN_FREE_SPACE}`);
}

/** A resumed download recounts its stored tiles from zero, so progress only ever rises. */
function createProgressReporter(options: RegionDownloadOptions): ReportProgress {
  const { services, regions, region, timings } = options;
  let reportedAt = -Infinity;

  return (downloadedSize) => {
    const now = services.clock.getTime();
    const { downloadedSize: previousSize, totalSize } = regions.findRegion(region.id) ?? region;
    const isDue = Math.abs(now - reportedAt) >= timings.progressIntervalMs;
    const addsOnePercent = downloadedSize - previousSize >= totalSize / 100;
    if (!isDue && !addsOnePercent) return;
    reportedAt = now;
    if (downloadedSize > previousSize) regions.changeRegion(region.id, { downloadedSize });
    assertFreeSpace(services);
  };
}

/** Never rejects: a row without a thumbnail shows an icon. */
async function addThumbnail(options: RegionDownloadOptions, packBounds: Bounds[]): Promise<void> {
  const { services, regions, region, signal } = options;
  const isPartlyUnmapped =
    packBounds.length === 1 && getAreaKm2(packBounds[0]) < getAreaKm2(region.bounds);
  const bounds = isPartlyUnmapped ? packBounds[0] : region.bounds;
  const thumbnail = await fetchRegionOverview(services.mapDataHost, bounds, signal)
    .then(drawThumbnail)
    .catch(() => null);
  regions.changeRegion(region.id, { thumbnail });
}

/** Resolves with the size of the packs' tiles. */
async function downloadPacks(
  { services: { offlinePacks }, regions, region, timings, signal }: RegionDownloadOptions,
  packBounds: Bounds[],
  onProgress: (tileSize: number) => void,
): Promise<number> {
  if (signal.aborted) throw new Error("The download was aborted");
  // MapLibre never refreshes a stored tile of a pack, so an update starts from none.
  if (region.packState !== "partial") {
    await regions.saveRegion(region.id, { packState: "obsolete" });
    await offlinePacks.deletePacks(region.id);
    await regions.saveRegion(region.id, { packState: "partial" });
  }

  let finishedSize = 0;
  for (const bounds of packBounds) {
    const { completedTileSize } = await downloadPackWithTimeout({
      offlinePacks,
      regionId: region.id,
      bounds,
      timings,
      signal,
      onProgress: (tileSize) => onProgress(finishedSize + tileSize),
    });
    finishedSize += completedTileSize;
  }
  return finishedSize;
}
