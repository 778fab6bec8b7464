import type { Bounds, TileId } from "@/src/types/geo.types";

/** "details" holds the knowledge base descriptions and thumbnails of places. */
export type DataLayer = "routing" | "places" | "details";

export interface DataTileId extends TileId {
  layer: DataLayer;
}

/** The files of one `data:build` run. A route or a search reads exactly one build. */
export interface MapDataBuild {
  buildId: string;
  /** Encloses the road network, rounded outward to whole tiles. */
  bounds: Bounds;
  /**
   * Resolves with the checksum-verified bytes, or with null when the build has no such tile.
   * Rejects with `MapDataError` when the tile exists and cannot be read, and with another error
   * when `signal` aborts.
   */
  readTile: (tile: DataTileId, signal?: AbortSignal) => Promise<Uint8Array | null>;
}

export interface MapDataSource {
  /**
   * Resolves with the readable builds, preferred first: the hosted build, then older builds that
   * are stored on the device. Offline, the builds of downloaded regions lead.
   * Rejects with `MapDataError` when there is none.
   */
  getBuilds: () => Promise<MapDataBuild[]>;
}
