import {
  type BatchQueryCommand,
  type NitroSQLiteConnection,
  open,
} from 'react-native-nitro-sqlite'
import type { Database, SqlStatement } from '@/services/Database'

const DATABASE_NAME = 'obiter.sqlite'

function openConnection(): NitroSQLiteConnection {
  const connection = open({ name: DATABASE_NAME })
  try {
    connection.execute('PRAGMA foreign_keys = ON')
  } catch (error) {
    // The library refuses to open a name twice, which would fail each retry.
    connection.close()
    throw error
  }
  return connection
}

function buildBatchCommand({ sql, params }: SqlStatement): BatchQueryCommand {
  // The library skips a command whose `params` is an empty array.
  return params?.length ? { query: sql, params } : { query: sql }
}

export function createNativeDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined

  function getConnection(): NitroSQLiteConnection {
    connection ??= openConnection()
    return connection
  }

  return {
    async selectRecords<DatabaseRecord>({ sql, params }: SqlStatement) {
      const { rows } = await getConnection().executeAsync(sql, params)
      return rows._array as DatabaseRecord[]
    },

    async executeTransaction(statements) {
      // The library runs a batch as one transaction and rejects an empty one.
      if (statements.length === 0) return
      await getConnection().executeBatchAsync(statements.map(buildBatchCommand))
    },
  }
}
