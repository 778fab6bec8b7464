import type { MapDataFile } from "@/src/api/formats/fileDigest";
import type { IndexShard } from "@/src/api/formats/indexShard";
import type { IndexedLayer } from "@/src/api/formats/paths";
import type { Bounds, TileId } from "@/src/types/geo.types";
import type { ReadableStore } from "@/src/utils/store";

export interface DeviceStorage {
  /** In bytes. */
  getFreeSpace: () => number;
}

export interface PackStatus {
  /** Counts from 0 again each time the download resumes. */
  completedResourceCount: number;
  /** In bytes, as stored. */
  completedTileSize: number;
}

export interface PackDownload {
  regionId: string;
  /** Must not cross the antimeridian. */
  bounds: Bounds;
  signal: AbortSignal;
  onStatus: (status: PackStatus) => void;
  /** Reports a failed request. The download goes on, and may or may not repeat the request. */
  onError: () => void;
}

/** The map's own store of display tiles. Calls must not overlap. */
export interface OfflinePacks {
  /**
   * Creates or resumes a pack, and resolves once it is complete. A pack never fails by itself:
   * only `signal` ends an unfinished download, which pauses the pack and rejects.
   */
  downloadPack: (download: PackDownload) => Promise<PackStatus>;
  /** Deletes the region's packs, and every stored display tile that no other pack holds. */
  deletePacks: (regionId: string) => Promise<void>;
  /** Deletes every stored display tile that no pack holds. */
  clearAmbientCache: () => Promise<void>;
  listRegionIds: () => Promise<string[]>;
}

export interface BuildIndex {
  buildId: string;
  /** Returns null when the layer has no tile in that shard. */
  getShardFile: (layer: IndexedLayer, shardKey: string) => MapDataFile | null;
  readShard: (file: MapDataFile) => Promise<IndexShard>;
}

/** The files of one build that one owner keeps on the device. */
export interface PinSet {
  /** Resolves once `file` is stored, verified and exempt from eviction. */
  pinFile: (file: MapDataFile, signal: AbortSignal) => Promise<void>;
  /** Marks the set as whole, and releases the owner's files of other builds. */
  markComplete: () => Promise<void>;
}

export interface HostedBuild extends BuildIndex {
  /** Creates or reopens the owner's set for this build. */
  openPinSet: (ownerId: string) => Promise<PinSet>;
}

/** What offline regions need from the map data client. Requests reject with `MapDataError`. */
export interface MapDataHost {
  /** False after a failed request for the manifest or a failed `checkHost`, until one succeeds. */
  isHostAvailable: ReadableStore<boolean>;
  /** Updates `isHostAvailable` with one small request. Never rejects. */
  checkHost: () => Promise<void>;
  /** Resolves with the hosted build and the stored ones. */
  getBuilds: () => Promise<BuildIndex[]>;
  /** Asks the host for its current build. */
  fetchHostedBuild: () => Promise<HostedBuild>;
  /** Resolves with null when the host has no such tile. The bytes are unverified. */
  fetchDisplayTile: (tile: TileId, signal: AbortSignal) => Promise<Uint8Array | null>;
  /** Deletes the owner's sets, and the files that no other set holds. */
  releasePinSets: (ownerId: string, scope: "all" | "incomplete") => Promise<void>;
}
