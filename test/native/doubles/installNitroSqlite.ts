import initSqlJs, { type SqlValue } from 'sql.js'

type BatchCommand = { query: string; params?: SqlValue[] }

/** Doubles the hybrid object of react-native-nitro-sqlite on real SQLite. */
export async function installNitroSqlite() {
  const { Database } = await initSqlJs()
  const database = new Database()
  const sqlite = { failingMethodName: null as 'open' | 'execute' | null }

  function throwIfFailing(methodName: string) {
    if (sqlite.failingMethodName === methodName)
      throw new Error('disk I/O error')
  }

  function executeQuery(query: string, params?: SqlValue[]) {
    const statement = database.prepare(query, params)
    const results = []
    while (statement.step()) results.push(statement.getAsObject())
    statement.free()
    return { results }
  }

  function executeBatch(commands: BatchCommand[]) {
    // An empty `params` is read as zero parameter sets, so the command is skipped.
    const queries = commands.filter(({ params }) => params?.length !== 0)
    if (queries.length === 0) throw new Error('No SQL batch commands provided')
    executeQuery('BEGIN EXCLUSIVE TRANSACTION')
    try {
      queries.forEach(({ query, params }) => executeQuery(query, params))
      executeQuery('COMMIT')
    } catch (error) {
      executeQuery('ROLLBACK')
      throw error
    }
  }

  const hybridObject = {
    open: () => throwIfFailing('open'),
    close() {},
    execute(_name: string, query: string, params?: SqlValue[]) {
      throwIfFailing('execute')
      return executeQuery(query, params)
    },
    executeAsync: async (_name: string, query: string, params?: SqlValue[]) =>
      executeQuery(query, params),
    executeBatchAsync: async (_name: string, commands: BatchCommand[]) =>
      executeBatch(commands),
  }

  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => hybridObject },
  }))
  return sqlite
}
