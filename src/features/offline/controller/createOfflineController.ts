import type { Bounds } from "@/src/types/geo.types";
import { createSerialQueue } from "@/src/utils/serialQueue";
import type { ReadableStore } from "@/src/utils/store";

import { createDownloadScheduler } from "./createDownloadScheduler";
import { createRegionStore } from "./createRegionStore";
import type { DownloadTimings, OfflineServices } from "./download.types";
import { MAX_REGION_AREA_KM2 } from "../constants/limits";
import type { DownloadActivity, Region } from "../types/region.types";
import { exceedsAreaLimit, isRegionUsable, regionNameSchema } from "../utils/regionRules";

const DEFAULT_TIMINGS: DownloadTimings = {
  retryDelaysMs: [1_000, 3_000, 8_000],
  // MapLibre reports progress once per 64 tiles, which takes a while on a slow connection.
  packStallTimeoutMs: 90_000,
  packErrorTimeoutMs: 20_000,
  progressIntervalMs: 200,
};

interface OfflineControllerOptions {
  timings?: DownloadTimings;
  onRegionReady?: (region: Region) => void;
}

interface RegionRequest {
  name: string;
  bounds: Bounds;
  /** In bytes; 0 when unknown. */
  estimatedSize: number;
}

/** Commands run in call order, and do nothing to a region that is in no state for them. */
export interface OfflineController {
  /** Oldest first; null until loaded. */
  regions: ReadableStore<Region[] | null>;
  activity: ReadableStore<DownloadActivity>;
  /** Loads the regions and continues unfinished work. Does nothing once that has succeeded. */
  loadRegions: () => Promise<void>;
  /** Resolves with the new region's id. */
  addRegion: (request: RegionRequest) => Promise<string>;
  pauseRegion: (id: string) => Promise<void>;
  /** Resumes a paused region, or retries a failed one. */
  resumeRegion: (id: string) => Promise<void>;
  updateRegion: (id: string) => Promise<void>;
  /** Returns to the last download, while the update has not yet replaced its pack. */
  cancelUpdate: (id: string) => Promise<void>;
  renameRegion: (id: string, name: string) => Promise<void>;
  deleteRegion: (id: string) => Promise<void>;
  /** Deletes the display tiles that the map has cached and no region holds. */
  clearAmbientCache: () => Promise<void>;
}

export function createOfflineController(
  services: OfflineServices,
  { timings = DEFAULT_TIMINGS, onRegionReady = () => undefined }: OfflineControllerOptions = {},
): OfflineController {
  const { clock, database, mapDataHost, offlinePacks } = services;
  const regions = createRegionStore(database);
  const scheduler = createDownloadScheduler({ services, regions, timings, onRegionReady });
  const enqueueTask = createSerialQueue();

  function runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      if (!regions.getState()) await scheduler.runWhileStopped(restoreRegions);
      const result = await command();
      scheduler.startNextDownload();
      return result;
    });
  }

  /** Stops any download first, and starts none until `command` has ended. */
  function runExclusiveCommand(command: () => Promise<void>): Promise<void> {
    return runCommand(() => scheduler.runWhileStopped(command));
  }

  /** Stops the download first if it is this region's. */
  function runRegionCommand(id: string, command: (region: Region) => Promise<void>) {
    const runIfListed = async () => {
      const region = regions.findRegion(id);
      if (region && region.status !== "deleting") await command(region);
    };
    return runCommand(() =>
      scheduler.activity.getState().activeRegionId === id
        ? scheduler.runWhileStopped(runIfListed)
        : runIfListed(),
    );
  }

  async function restoreRegions(): Promise<void> {
    await regions.loadRegions();
    const storedRegions = regions.getState() ?? [];
    if (storedRegions.length === 0) return;

    // MapLibre keeps packs in a database of its own, which it recreates when that is corrupt.
    const idsWithPack = await offlinePacks.listRegionIds();
    for (const region of storedRegions) {
      if (region.status === "deleting") {
        await removeRegion(region.id);
      } else if (isRegionUsable(region) && !idsWithPack.includes(region.id)) {
        await regions.saveRegion(region.id, {
          status: "failed",
          failureReason: "packLost",
          packState: "partial",
          downloadedSize: 0,
        });
      }
    }
  }

  /** The row goes last, so that the next start finishes an interrupted deletion. */
  async function removeRegion(id: string): Promise<void> {
    await offlinePacks.deletePacks(id);
    await mapDataHost.releasePinSets(id, "all");
    await regions.deleteRegion(id);
  }

  return {
    regions,
    activity: scheduler.activity,
    loadRegions: () => runCommand(async () => undefined),

    addRegion: ({ name, bounds, estimatedSize }) =>
      runCommand(async () => {
        if (exceedsAreaLimit(bounds)) {
          throw new RangeError(`bounds [${bounds}] exceed ${MAX_REGION_AREA_KM2} km²`);
        }
        const createdAt = clock.getTime();
        const id = `${createdAt.toString(36)}-${Math.random().toString(36).slice(2)}`;
        await regions.insertRegion({
          id,
          name: regionNameSchema.parse(name),
          bounds,
          status: "pending",
          failureReason: null,
          packState: "partial",
          totalSize: estimatedSize,
          downloadedSize: 0,
          storedSize: 0,
          createdAt,
          updatedAt: null,
          thumbnail: null,
        });
        return id;
      }),

    pauseRegion: (id) =>
      runRegionCommand(id, async ({ status }) => {
        if (status === "pending") await regions.saveRegion(id, { status: "pausedByUser" });
      }),

    resumeRegion: (id) =>
      runRegionCommand(id, async ({ status }) => {
        if (status !== "ready")
          await regions.saveRegion(id, { status: "pending", failureReason: null });
      }),

    updateRegion: (id) =>
      runRegionCommand(id, async ({ status }) => {
        if (status !== "ready") return;
        await regions.saveRegion(id, { status: "pending", downloadedSize: 0 });
      }),

    cancelUpdate: (id) =>
      runExclusiveCommand(async () => {
        const region = regions.findRegion(id);
        if (!region || !isRegionUsable(region)) return;
        await mapDataHost.releasePinSets(id, "incomplete");
        await regions.saveRegion(id, { status: "ready", failureReason: null });
      }),

    renameRegion: (id, name) =>
      runCommand(() => regions.saveRegion(id, { name: regionNameSchema.parse(name) })),

    // Both clear the ambient cache, which holds the tiles that a running pack has counted but
    // not yet claimed. So any download stops first.
    clearAmbientCache: () => runExclusiveCommand(offlinePacks.clearAmbientCache),
    deleteRegion: (id) =>
      runExclusiveCommand(async () => {
        await regions.saveRegion(id, { status: "deleting" });
        await removeRegion(id);
      }),
  };
}
