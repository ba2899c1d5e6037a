import type { Database as SqlJsConnection } from 'sql.js'
import type { Database, SqlStatement } from '@/services/Database'

/** Adapts a sql.js connection. The preview and the tests share it. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  connection.run('PRAGMA foreign_keys = ON')

  return {
    async selectRecords<DatabaseRecord>({ sql, params }: SqlStatement) {
      const [result] = connection.exec(sql, params)
      if (!result) return []
      return result.values.map(
        (values) =>
          Object.fromEntries(
            result.columns.map((column, index) => [column, values[index]])
          ) as DatabaseRecord
      )
    },

    async executeTransaction(statements) {
      connection.run('BEGIN')
      try {
        for (const { sql, params } of statements) connection.run(sql, params)
        connection.run('COMMIT')
      } catch (error) {
        connection.run('ROLLBACK')
        throw error
      }
    },
  }
}
