import type { SqlExecutor } from "@/src/database/database.types";

export async function selectLastBackupAt(executor: SqlExecutor): Promise<number | null> {
  const [row] = await executor.queryRows<{ created_at: number }>(
    "SELECT created_at FROM last_backup WHERE id = 1",
  );
  return row?.created_at ?? null;
}

/** Keeps the later time when one is already stored. */
export async function upsertLastBackupAt(executor: SqlExecutor, createdAt: number): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO last_backup VALUES (1, ?)
     ON CONFLICT (id) DO UPDATE SET created_at = max(created_at, excluded.created_at)`,
    [createdAt],
  );
}
