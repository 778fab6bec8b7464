import type { Database } from "@/src/database/database.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

import type { Region } from "../types/region.types";

interface RegionRow extends Omit<Region, "bounds" | "thumbnail"> {
  west: number;
  south: number;
  east: number;
  north: number;
  thumbnailJson: string | null;
}

/** The regions in memory, oldest first, backed by their table. The state is null until loaded. */
export interface RegionStore extends ReadableStore<Region[] | null> {
  loadRegions: () => Promise<void>;
  findRegion: (id: string) => Region | undefined;
  insertRegion: (region: Region) => Promise<void>;
  /** Changes the region in memory only; the next `saveRegion` stores the changes too. */
  changeRegion: (id: string, changes: Partial<Region>) => void;
  /** Undoes the changes in memory when the write fails. */
  saveRegion: (id: string, changes: Partial<Region>) => Promise<void>;
  deleteRegion: (id: string) => Promise<void>;
}

function toRegion({ west, south, east, north, thumbnailJson, ...columns }: RegionRow): Region {
  return {
    ...columns,
    bounds: [west, south, east, north],
    thumbnail: JSON.parse(thumbnailJson ?? "null"),
  };
}

export function createRegionStore(database: Database): RegionStore {
  const store = createStore<Region[] | null>(null);
  const getRegions = () => store.getState() ?? [];
  const findRegion = (id: string) => getRegions().find((region) => region.id === id);

  function writeRegion(region: Region) {
    return database.executeStatement(
      `INSERT OR REPLACE INTO offline_regions (id, name, west, south, east, north, status,
         failure_reason, pack_state, total_size, downloaded_size, stored_size, created_at,
         updated_at, thumbnail_json)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        region.id,
        region.name,
        ...region.bounds,
        region.status,
        region.failureReason,
        region.packState,
        region.totalSize,
        region.downloadedSize,
        region.storedSize,
        region.createdAt,
        region.updatedAt,
        region.thumbnail && JSON.stringify(region.thumbnail),
      ],
    );
  }

  function changeRegion(id: string, changes: Partial<Region>) {
    store.setState(
      getRegions().map((region) => (region.id === id ? { ...region, ...changes } : region)),
    );
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    findRegion,
    changeRegion,

    async loadRegions() {
      const rows = await database.queryRows<RegionRow>(
        `SELECT id, name, west, south, east, north, status, failure_reason AS failureReason,
           pack_state AS packState, total_size AS totalSize, downloaded_size AS downloadedSize,
           stored_size AS storedSize, created_at AS createdAt, updated_at AS updatedAt,
           thumbnail_json AS thumbnailJson
         FROM offline_regions ORDER BY created_at, id`,
      );
      store.setState(rows.map(toRegion));
    },

    async insertRegion(region) {
      await writeRegion(region);
      store.setState([...getRegions(), region]);
    },

    async saveRegion(id, changes) {
      const previous = findRegion(id);
      if (!previous) return;
      changeRegion(id, changes);
      try {
        await writeRegion({ ...previous, ...changes });
      } catch (error) {
        const changedKeys = Object.keys(changes) as (keyof Region)[];
        changeRegion(id, Object.fromEntries(changedKeys.map((key) => [key, previous[key]])));
        throw error;
      }
    },

    async deleteRegion(id) {
      await database.executeStatement("DELETE FROM offline_regions WHERE id = ?", [id]);
      store.setState(getRegions().filter((region) => region.id !== id));
    },
  };
}
