export type SqlValue = string | number | null | Uint8Array;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement, and resolves with the number of rows that it changed. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

/** A migrated database. Calls run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /** Resolves once the file is open and migrated; every other method waits for that too. */
  waitUntilOpen: () => Promise<void>;
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use `transaction`:
   * a call on the database itself waits for the transaction to end, and would deadlock.
   */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}
