import type { Database } from "@/src/database/database.types";
import type { Clock } from "@/src/services/types/device.types";

import { type MapDataFile, matchesDigest } from "../formats/fileDigest";

/** A hit updates `last_used_at` at most this often, which keeps most reads free of writes. */
const LAST_USED_RESOLUTION_MS = 60_000;

interface FileCacheOptions {
  database: Database;
  clock: Clock;
  /** The limit on the total size of the files that nothing pins. */
  maxSize: number;
}

interface FileCache {
  /** Resolves with null when the file is absent or fails its checksum. */
  readFile: (file: MapDataFile) => Promise<Uint8Array | null>;
  writeFile: (buildId: string, path: string, bytes: Uint8Array) => Promise<void>;
}

/** A least-recently-used cache of map data files in SQLite. */
export function createFileCache({ database, clock, maxSize }: FileCacheOptions): FileCache {
  return {
    async readFile(file) {
      const [row] = await database.queryRows<{ last_used_at: number; bytes: Uint8Array }>(
        "SELECT last_used_at, bytes FROM map_data_files WHERE path = ?",
        [file.path],
      );
      if (!row || !(await matchesDigest(row.bytes, file))) return null;

      const now = clock.getTime();
      if (Math.abs(now - row.last_used_at) >= LAST_USED_RESOLUTION_MS) {
        // A full disk must not make a stored file unreadable.
        database
          .executeStatement("UPDATE map_data_files SET last_used_at = ? WHERE path = ?", [
            now,
            file.path,
          ])
          .catch(() => undefined);
      }
      return row.bytes;
    },

    writeFile: (buildId, path, bytes) =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(
          `INSERT INTO map_data_files (path, build_id, size, last_used_at, bytes)
           VALUES (?, ?, ?, ?, ?)
           ON CONFLICT (path) DO UPDATE SET last_used_at = excluded.last_used_at, bytes = excluded.bytes`,
          [path, buildId, bytes.length, clock.getTime(), bytes],
        );
        await transaction.executeStatement(
          `DELETE FROM map_data_files WHERE rowid IN (
             SELECT id FROM (
               SELECT rowid AS id, SUM(size) OVER (ORDER BY last_used_at DESC, rowid DESC) AS total_size
               FROM map_data_files WHERE pin_count = 0
             ) WHERE total_size > ?
           )`,
          [maxSize],
        );
      }),
  };
}
