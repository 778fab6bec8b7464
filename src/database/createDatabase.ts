import { createSerialQueue } from "@/src/utils/serialQueue";

import type { Database, SqlExecutor } from "./database.types";
import { executeTransaction } from "./executeTransaction";
import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";

/**
 * `auto_vacuum` shrinks the file after a deletion, and must be set before the first table exists.
 * `secure_delete` overwrites deleted rows.
 */
function configureConnection(connection: SqlExecutor): Promise<void> {
  return connection.executeScript(
    "PRAGMA auto_vacuum = FULL; PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON",
  );
}

/**
 * With a write-ahead log a commit needs no fsync, which otherwise dominates recording a fix. A
 * commit is still durable when the process ends. Deleted rows stay in the log until a `TRUNCATE`
 * checkpoint.
 */
function enableWriteAheadLog(connection: SqlExecutor): Promise<void> {
  return connection.executeScript(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA journal_size_limit = 8000000",
  );
}

/** Opens and migrates the connection on first use. A failed attempt is repeated on the next use. */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  const enqueueTask = createSerialQueue();
  let connection: SqlExecutor | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlExecutor> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await configureConnection(connection);
      await migrateDatabase(connection, MIGRATIONS);
      await enableWriteAheadLog(connection);
      isMigrated = true;
    }
    return connection;
  }

  function runExclusively<Result>(task: (executor: SqlExecutor) => Promise<Result>) {
    return enqueueTask(async () => task(await getConnection()));
  }

  return {
    waitUntilOpen: () => runExclusively(async () => undefined),
    executeScript: (sql) => runExclusively((executor) => executor.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      runExclusively((executor) => executor.executeStatement(sql, parameters)),
    queryRows: (sql, parameters) =>
      runExclusively((executor) => executor.queryRows(sql, parameters)),
    runTransaction: (task) => runExclusively((executor) => executeTransaction(executor, task)),
  };
}
