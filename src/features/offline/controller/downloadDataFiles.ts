import type { MapDataFile } from "@/src/api/formats/fileDigest";
import type { PinSet } from "@/src/services/types/offline.types";
import { waitForDelay } from "@/src/utils/abort";

import { getStopReason } from "./downloadError";

const CONCURRENT_REQUEST_COUNT = 4;

interface RetryOptions {
  retryDelaysMs: readonly number[];
  signal: AbortSignal;
}

/** Repeats `request` after a refusal, a dropped connection or a corrupt body, but not a timeout. */
export async function requestWithRetries<Result>(
  request: () => Promise<Result>,
  { retryDelaysMs, signal }: RetryOptions,
): Promise<Result> {
  for (const delayMs of retryDelaysMs) {
    try {
      return await request();
    } catch (error) {
      if (!["unreachable", "corrupt"].includes(getStopReason(error))) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
  return request();
}

interface DataDownloadOptions extends RetryOptions {
  /** Consumed lazily, so that memory does not grow with the number of files. */
  files: Iterator<MapDataFile>;
  pinSet: PinSet;
  /** May throw, which ends the download. */
  onFileStored: (file: MapDataFile) => void;
}

/** Pins every file. Rejects with the first error, once no request or write is left running. */
export async function downloadDataFiles(options: DataDownloadOptions): Promise<void> {
  const { files, pinSet, signal, onFileStored } = options;
  const errors: unknown[] = [];

  async function pinRemainingFiles() {
    while (errors.length === 0) {
      if (signal.aborted) throw new Error("The download was aborted");
      const { done, value: file } = files.next();
      if (done) return;
      await requestWithRetries(() => pinSet.pinFile(file, signal), options);
      onFileStored(file);
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      pinRemainingFiles().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
}
