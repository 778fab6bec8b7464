import type { Database } from "@/src/database/database.types";
import type { PinSet } from "@/src/services/types/offline.types";

import { type MapDataFile, matchesDigest } from "../formats/fileDigest";
import { encodeManifest, type Manifest } from "../formats/manifest";

const INSERT_PIN = "INSERT OR IGNORE INTO map_data_pins (path, pin_set_id) VALUES (?, ?)";

interface PinSetOptions {
  database: Database;
  manifest: Manifest;
  ownerId: string;
  /** Resolves with bytes that match the digest of `file`. */
  downloadFile: (file: MapDataFile, signal: AbortSignal) => Promise<Uint8Array>;
}

/** Creates or reopens a set, and drops the owner's unfinished sets of other builds. */
export async function openPinSet(options: PinSetOptions): Promise<PinSet> {
  const { database, manifest, ownerId, downloadFile } = options;
  const { buildId } = manifest;

  const pinSetId = await database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      "INSERT OR IGNORE INTO map_data_builds (build_id, sequence_number, manifest_json) VALUES (?, 0, ?)",
      [buildId, encodeManifest(manifest)],
    );
    await transaction.executeStatement(
      "DELETE FROM map_data_pin_sets WHERE owner_id = ? AND build_id <> ? AND NOT is_complete",
      [ownerId, buildId],
    );
    await transaction.executeStatement(
      "INSERT OR IGNORE INTO map_data_pin_sets (owner_id, build_id) VALUES (?, ?)",
      [ownerId, buildId],
    );
    const [{ id }] = await transaction.queryRows<{ id: number }>(
      "SELECT id FROM map_data_pin_sets WHERE owner_id = ? AND build_id = ?",
      [ownerId, buildId],
    );
    return id;
  });

  /** One transaction, so that no eviction comes between the check and the pin. */
  function pinStoredFile(file: MapDataFile): Promise<boolean> {
    return database.runTransaction(async (transaction) => {
      const [row] = await transaction.queryRows<{ bytes: Uint8Array }>(
        "SELECT bytes FROM map_data_files WHERE path = ?",
        [file.path],
      );
      if (!row || !(await matchesDigest(row.bytes, file))) return false;
      await transaction.executeStatement(INSERT_PIN, [file.path, pinSetId]);
      return true;
    });
  }

  return {
    async pinFile(file, signal) {
      if (await pinStoredFile(file)) return;
      const bytes = await downloadFile(file, signal);
      await database.runTransaction(async (transaction) => {
        await transaction.executeStatement(
          `INSERT INTO map_data_files (path, build_id, size, last_used_at, bytes) VALUES (?, ?, ?, 0, ?)
           ON CONFLICT (path) DO UPDATE SET bytes = excluded.bytes`,
          [file.path, buildId, file.size, bytes],
        );
        await transaction.executeStatement(INSERT_PIN, [file.path, pinSetId]);
      });
    },

    markComplete: () =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(
          "UPDATE map_data_pin_sets SET is_complete = 1 WHERE id = ?",
          [pinSetId],
        );
        await transaction.executeStatement(
          "DELETE FROM map_data_pin_sets WHERE owner_id = ? AND id <> ?",
          [ownerId, pinSetId],
        );
      }),
  };
}

export async function releasePinSets(
  database: Database,
  ownerId: string,
  scope: "all" | "incomplete",
): Promise<void> {
  await database.executeStatement(
    "DELETE FROM map_data_pin_sets WHERE owner_id = ? AND (? = 'all' OR NOT is_complete)",
    [ownerId, scope],
  );
}

/** Resolves with the ids of the builds that have a complete set. */
export async function loadPinnedBuildIds(database: Database): Promise<Set<string>> {
  const rows = await database.queryRows<{ build_id: string }>(
    "SELECT build_id FROM map_data_pin_sets WHERE is_complete",
  );
  return new Set(rows.map((row) => row.build_id));
}
