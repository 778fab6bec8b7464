import type { OfflinePacks, PackStatus } from "@/src/services/types/offline.types";
import type { Bounds } from "@/src/types/geo.types";

import type { DownloadTimings } from "./download.types";
import { DownloadError } from "./downloadError";

interface PackDownloadOptions {
  offlinePacks: OfflinePacks;
  regionId: string;
  bounds: Bounds;
  timings: DownloadTimings;
  signal: AbortSignal;
  /** May throw, which ends the download. */
  onProgress: (completedTileSize: number) => void;
}

/** Gives a pack the failed state that MapLibre lacks: it rejects when progress stops. */
export async function downloadPackWithTimeout(options: PackDownloadOptions): Promise<PackStatus> {
  const { offlinePacks, regionId, bounds, timings, signal, onProgress } = options;
  const abortController = new AbortController();
  let failure: unknown;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastResourceCount = 0;
  let hasError = false;
  let hasErrorSinceProgress = false;

  function abortPack() {
    clearTimeout(timer);
    abortController.abort();
  }

  function rejectDownload(error: unknown) {
    failure ??= error;
    abortPack();
  }

  function restartTimer(timeoutMs: number) {
    clearTimeout(timer);
    if (abortController.signal.aborted) return;
    const reason = hasError ? "unreachable" : "stalled";
    const message = `The pack of region ${regionId} made no progress for ${timeoutMs} ms`;
    timer = setTimeout(() => rejectDownload(new DownloadError(reason, message)), timeoutMs);
  }

  function handleStatus({ completedResourceCount, completedTileSize }: PackStatus) {
    if (completedResourceCount === lastResourceCount) return;
    lastResourceCount = completedResourceCount;
    hasErrorSinceProgress = false;
    restartTimer(timings.packStallTimeoutMs);
    try {
      onProgress(completedTileSize);
    } catch (error) {
      rejectDownload(error);
    }
  }

  function handleError() {
    hasError = true;
    if (!hasErrorSinceProgress) restartTimer(timings.packErrorTimeoutMs);
    hasErrorSinceProgress = true;
  }

  if (signal.aborted) throw new Error("The download was aborted");
  signal.addEventListener("abort", abortPack);
  restartTimer(timings.packStallTimeoutMs);
  try {
    return await offlinePacks.downloadPack({
      regionId,
      bounds,
      signal: abortController.signal,
      onStatus: handleStatus,
      onError: handleError,
    });
  } catch (error) {
    throw failure ?? error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortPack);
  }
}
