import { createTimeSlicer } from "@/src/utils/timeSlicer";

import type { TransferOptions } from "../types/transfer.types";

const SLICE_DURATION_MS = 50;

/** Takes a fraction from 0 to 1. Rejects once the transfer is aborted. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Reports 0 at once. Later reports reach `onProgress` once a slice, and let the UI render. */
export function startProgress({ onProgress, signal }: TransferOptions): ReportProgress {
  const slicer = createTimeSlicer(SLICE_DURATION_MS);
  onProgress(0);

  return async (fraction) => {
    if (slicer.isExpired() || fraction === 1) {
      onProgress(fraction);
      await slicer.yieldToEventLoop();
    }
    if (signal.aborted) throw new Error("Transfer aborted");
  };
}
