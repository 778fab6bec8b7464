import { openDatabaseAsync } from "expo-sqlite";

import type { SqlExecutor } from "@/src/database/database.types";

export const DATABASE_FILE_NAME = "wanderglyph.db";

export async function openSqliteConnection(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);

  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters = []) =>
      (await connection.runAsync(sql, parameters)).changes,
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
