import type { TileId } from "@/src/types/geo.types";

/** What `data:build` hands to the builder of one data layer. */
export interface LayerBuildContext {
  extractPath: string;
  /** Stores one tile of the layer, and records its size and checksum. */
  writeTile: (tile: TileId, bytes: Uint8Array) => Promise<void>;
  reportProgress: (message: string) => void;
}
