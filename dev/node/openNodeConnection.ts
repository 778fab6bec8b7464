import { Database } from "node-sqlite3-wasm";

import type { SqlExecutor, SqlValue } from "@/src/database/database.types";

/** Opens SQLite under Node, for the dev commands, tests and benchmarks. */
export async function openNodeConnection(filePath = ":memory:"): Promise<SqlExecutor> {
  const connection = new Database(filePath);
  // This build has no shared memory, so it supports a write-ahead log only under an exclusive lock.
  connection.exec("PRAGMA locking_mode = EXCLUSIVE");

  return {
    executeScript: async (sql) => connection.exec(sql),
    executeStatement: async (sql, parameters) => connection.run(sql, parameters).changes,
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.all(sql, parameters) as Row[],
  };
}
