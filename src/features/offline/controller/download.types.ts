import type { Services } from "@/src/services/types/services.types";

export type OfflineServices = Pick<
  Services,
  "clock" | "database" | "deviceStatus" | "deviceStorage" | "mapDataHost" | "offlinePacks"
>;

export interface DownloadTimings {
  /** The wait before each repetition of a failed request for a manifest, shard or data tile. */
  retryDelaysMs: readonly number[];
  /** How long a pack may make no progress. */
  packStallTimeoutMs: number;
  /** The same, once the pack has reported a failed request. */
  packErrorTimeoutMs: number;
  /** The shortest time between two progress updates of under one percent. */
  progressIntervalMs: number;
}
