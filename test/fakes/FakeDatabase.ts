import initSqlJs, { type Database as SqlJsConnection } from 'sql.js'
import type { Database, SqlStatement } from '@/services/Database'
import { createSqlJsDatabase } from '../../dev/createSqlJsDatabase'

const FAILING_STATEMENT = { sql: 'SELECT simulated_full_disk()' }

/** Real SQLite in memory, which records its statements and can fail. */
export class FakeDatabase implements Database {
  readonly executedSql: string[] = []
  /** Fails each transaction after its last statement, before the commit. */
  isDiskFull = false
  isUnreadable = false
  private readonly database: Database

  constructor(readonly connection: SqlJsConnection) {
    this.database = createSqlJsDatabase(connection)
  }

  async selectRecords<DatabaseRecord>(
    statement: SqlStatement
  ): Promise<DatabaseRecord[]> {
    if (this.isUnreadable) throw new Error('Simulated read failure')
    this.executedSql.push(statement.sql)
    return this.database.selectRecords(statement)
  }

  executeTransaction(statements: SqlStatement[]): Promise<void> {
    this.executedSql.push(...statements.map(({ sql }) => sql))
    return this.database.executeTransaction(
      this.isDiskFull ? [...statements, FAILING_STATEMENT] : statements
    )
  }
}

export async function openFakeDatabase(
  fileBytes?: Uint8Array
): Promise<FakeDatabase> {
  const sqlJs = await initSqlJs()
  return new FakeDatabase(new sqlJs.Database(fileBytes))
}
