import type { Bounds } from "@/src/types/geo.types";

export type FailureReason =
  | "unreachable"
  | "stalled"
  | "corrupt"
  | "unsupportedVersion"
  | "outsideMapData"
  | "tooLarge"
  | "packLost"
  | "device";

/** What keeps every download from running. */
export type DownloadBlocker = "offline" | "background";

export type PauseReason = DownloadBlocker | "user" | "lowStorage";

/** SVG path data in a square of `THUMBNAIL_SIZE` units. */
export interface RegionThumbnailPaths {
  water: string;
  roads: string;
}

/** A region as it is stored. */
export interface Region {
  id: string;
  name: string;
  bounds: Bounds;
  /** A "pending" region downloads as soon as it can, also after a restart. */
  status: "pending" | "pausedByUser" | "pausedForStorage" | "failed" | "ready" | "deleting";
  failureReason: FailureReason | null;
  /** An "obsolete" pack is deleted before the next pack download. */
  packState: "partial" | "complete" | "obsolete";
  /** The sizes of the current or last download, in bytes. `totalSize` is 0 while unknown. */
  totalSize: number;
  downloadedSize: number;
  /** The size of the last finished download, in bytes. */
  storedSize: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** When the last download finished; null before the first one has. */
  updatedAt: number | null;
  thumbnail: RegionThumbnailPaths | null;
}

/** A region as the user sees it. */
export type RegionState =
  | { name: "queued" | "downloading" | "ready" | "outdated" }
  | { name: "paused"; reason: PauseReason }
  | { name: "failed"; reason: FailureReason };

export interface DownloadActivity {
  activeRegionId: string | null;
  blocker: DownloadBlocker | null;
}
