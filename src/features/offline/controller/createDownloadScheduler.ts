import { createStore, type ReadableStore } from "@/src/utils/store";

import type { RegionStore } from "./createRegionStore";
import type { DownloadTimings, OfflineServices } from "./download.types";
import { getStopReason } from "./downloadError";
import { downloadRegion } from "./downloadRegion";
import type { DownloadActivity, DownloadBlocker, Region } from "../types/region.types";

interface SchedulerOptions {
  services: OfflineServices;
  regions: RegionStore;
  timings: DownloadTimings;
  onRegionReady: (region: Region) => void;
}

interface DownloadScheduler {
  activity: ReadableStore<DownloadActivity>;
  /** Starts the oldest pending region, unless a download is running or something blocks it. */
  startNextDownload: () => void;
  /** Stops the running download, runs `task`, and starts the next. Calls must not overlap. */
  runWhileStopped: (task: () => Promise<void>) => Promise<void>;
}

/** Runs one download at a time, while the app is online and in the foreground. */
export function createDownloadScheduler(options: SchedulerOptions): DownloadScheduler {
  const { services, regions, timings, onRegionReady } = options;
  const { isOnline, isForeground } = services.deviceStatus;
  const activity = createStore<DownloadActivity>({ activeRegionId: null, blocker: getBlocker() });
  let download: { abortController: AbortController; result: Promise<void> } | null = null;
  let isStopped = false;

  function getBlocker(): DownloadBlocker | null {
    if (!isOnline.getState()) return "offline";
    return isForeground.getState() ? null : "background";
  }

  function getChangesAfterError(error: unknown): Partial<Region> {
    const reason = getStopReason(error);
    return reason === "lowStorage"
      ? { status: "pausedForStorage" }
      : { status: "failed", failureReason: reason };
  }

  async function runDownload(region: Region, signal: AbortSignal): Promise<void> {
    try {
      await downloadRegion({ services, regions, region, timings, signal });
      onRegionReady(regions.findRegion(region.id) ?? region);
    } catch (error) {
      if (!signal.aborted) regions.changeRegion(region.id, getChangesAfterError(error));
      // If this write fails too, the stored region is still pending and resumes after a restart.
      await regions.saveRegion(region.id, {}).catch(() => undefined);
    }
  }

  function startNextDownload(): void {
    if (download || isStopped) return;
    const blocker = getBlocker();
    const region = blocker
      ? undefined
      : regions.getState()?.find(({ status }) => status === "pending");

    if (region) {
      const abortController = new AbortController();
      const result = runDownload(region, abortController.signal).then(() => {
        download = null;
        startNextDownload();
      });
      download = { abortController, result };
    }
    activity.setState({ activeRegionId: region?.id ?? null, blocker });
  }

  function handleDeviceChange(): void {
    const blocker = getBlocker();
    activity.setState({ ...activity.getState(), blocker });
    if (blocker) download?.abortController.abort();
    else startNextDownload();
  }

  isOnline.subscribe(handleDeviceChange);
  isForeground.subscribe(handleDeviceChange);

  return {
    activity,
    startNextDownload,
    async runWhileStopped(task) {
      isStopped = true;
      try {
        download?.abortController.abort();
        await download?.result;
        await task();
      } finally {
        isStopped = false;
        startNextDownload();
      }
    },
  };
}
