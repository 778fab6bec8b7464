import type { KeyValueStorage } from "@/src/services/types/device.types";
import type { Bounds } from "@/src/types/geo.types";

const PACKS_KEY = "dev.offlinePacks";

/** Response bodies by URL. A `Map` satisfies it. */
export interface ResourceStore {
  get: (url: string) => Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set: (url: string, bytes: Uint8Array) => unknown;
  delete: (url: string) => unknown;
  keys: () => Iterable<string> | Promise<Iterable<string>>;
}

export interface PackRecord {
  id: string;
  mapStyle: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  metadata: Record<string, unknown>;
  /** The stored size of each resource that the pack holds, by URL. */
  resourceSizes: Record<string, number>;
  isComplete: boolean;
}

/** What MapLibre Native keeps in its database. A resource that no pack holds is ambient. */
export interface PackDatabase {
  resources: ResourceStore;
  loadPacks: () => Promise<PackRecord[]>;
  savePacks: (packs: PackRecord[]) => Promise<void>;
}

export function createPackDatabase(
  resources: ResourceStore,
  storage: KeyValueStorage,
): PackDatabase {
  return {
    resources,
    loadPacks: async () => JSON.parse((await storage.getItem(PACKS_KEY)) ?? "[]"),
    savePacks: (packs) => storage.setItem(PACKS_KEY, JSON.stringify(packs)),
  };
}
