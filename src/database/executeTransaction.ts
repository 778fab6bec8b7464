import type { SqlExecutor } from "./database.types";

export async function executeTransaction<Result>(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
