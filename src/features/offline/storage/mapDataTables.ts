import type { SqlExecutor } from "@/src/database/database.types";

/** Deletes the map data files that no region pins, and the times at which the others were read. */
export function eraseMapDataCache(executor: SqlExecutor): Promise<void> {
  return executor.executeScript(
    `DELETE FROM map_data_files WHERE pin_count = 0;
     UPDATE map_data_files SET last_used_at = 0 WHERE last_used_at <> 0`,
  );
}

/** Resolves with the build that the region uses, or else the one that it is downloading. */
export async function selectRegionBuildId(
  executor: SqlExecutor,
  regionId: string,
): Promise<string | undefined> {
  const [row] = await executor.queryRows<{ build_id: string }>(
    "SELECT build_id FROM map_data_pin_sets WHERE owner_id = ? ORDER BY is_complete DESC LIMIT 1",
    [regionId],
  );
  return row?.build_id;
}
