import { isTimeoutError } from "@/src/api/mapData.api";
import { MapDataError } from "@/src/api/mapDataError";

import type { FailureReason } from "../types/region.types";

type StopReason = FailureReason | "lowStorage";

export class DownloadError extends Error {
  constructor(
    readonly reason: StopReason,
    message: string,
  ) {
    super(message);
    this.name = "DownloadError";
  }
}

export function getStopReason(error: unknown): StopReason {
  if (error instanceof DownloadError) return error.reason;
  if (error instanceof MapDataError) return isTimeoutError(error) ? "stalled" : error.code;
  return "device";
}
