import type { SqlExecutor } from "./database.types";
import { executeTransaction } from "./executeTransaction";

/** Applies the scripts of `migrations` after `PRAGMA user_version`, all or none. */
export async function migrateDatabase(
  connection: SqlExecutor,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.queryRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }

  await executeTransaction(connection, async () => {
    for (const script of migrations.slice(storedVersion)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
