export type SqlValue = string | number | null

/** One SQL statement with positional parameters. */
export type SqlStatement = { sql: string; params?: SqlValue[] }

/**
 * A SQLite database with foreign keys enabled. It opens on first use; when
 * opening fails, that call rejects and the next call tries again.
 */
export type Database = {
  selectRecords<DatabaseRecord>(
    statement: SqlStatement
  ): Promise<DatabaseRecord[]>
  /** Commits all `statements`, or none of them. */
  executeTransaction(statements: SqlStatement[]): Promise<void>
}
