import type { Database } from "@/src/database/database.types";

import { decodeManifest, encodeManifest, type Manifest } from "../formats/manifest";

/** Resolves with the stored manifests that this release can read, most recently hosted first. */
export async function loadManifests(database: Database): Promise<Manifest[]> {
  const rows = await database.queryRows<{ manifest_json: string }>(
    "SELECT manifest_json FROM map_data_builds ORDER BY sequence_number DESC",
  );
  return rows.flatMap((row) => {
    try {
      return [decodeManifest(row.manifest_json)];
    } catch {
      return [];
    }
  });
}

/** Records `manifest` as the hosted build, and deletes the other builds that have no stored file. */
export function saveHostedManifest(database: Database, manifest: Manifest): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      `DELETE FROM map_data_builds
       WHERE NOT EXISTS (SELECT 1 FROM map_data_files WHERE build_id = map_data_builds.build_id)
         AND build_id NOT IN (SELECT build_id FROM map_data_pin_sets)`,
    );
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO map_data_builds (build_id, sequence_number, manifest_json)
       VALUES (?, (SELECT IFNULL(MAX(sequence_number), 0) + 1 FROM map_data_builds), ?)`,
      [manifest.buildId, encodeManifest(manifest)],
    );
  });
}
