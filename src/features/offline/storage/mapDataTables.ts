import type { SqlExecutor } from "@/src/database/database.types";

/** Deletes the map data files that no region pins, and the times at which the others were read. */
export function eraseMapDataCache(executor: SqlExecutor): Promise<void> {
  return executor.executeScript(
    `DELETE FROM map_data_files WHERE pin_count = 0;
     UPDATE map_data_files SET last_used_at = 0 WHERE last_used_at <> 0`,
  );
}
