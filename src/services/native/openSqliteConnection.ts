import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlExecutor } from "@/src/database/database.types";
import { createSerialQueue } from "@/src/utils/serialQueue";

export const DATABASE_FILE_NAME = "wanderglyph.db";

/** expo-sqlite runs calls concurrently, and closing frees any statement that is still running. */
const enqueueCall = createSerialQueue();
let currentConnection: SQLiteDatabase | undefined;

export async function openSqliteConnection(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  currentConnection = connection;
  return {
    executeScript: (sql) => enqueueCall(() => connection.execAsync(sql)),
    executeStatement: (sql, parameters = []) =>
      enqueueCall(async () => (await connection.runAsync(sql, parameters)).changes),
    queryRows: (sql, parameters = []) => enqueueCall(() => connection.getAllAsync(sql, parameters)),
  };
}

/** Rolls an open transaction back. Every later call on the connection rejects. */
export function closeSqliteConnection(): Promise<void> {
  return enqueueCall(async () => currentConnection?.closeAsync());
}
