import { createStore, delMany, entries, get, set } from 'idb-keyval'
import initSqlJs from 'sql.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'
import type { Database, SqlStatement } from '@/services/Database'
import { createSqlJsDatabase } from '../../createSqlJsDatabase'

const SNAPSHOT_KEY = 'databaseSnapshot'
const journalStore = createStore('obiter-journal', 'transactions')

/** `bytes` includes every transaction up to `transactionCount`. */
type Snapshot = { bytes: Uint8Array; transactionCount: number }

/**
 * Keeps sql.js across reloads. Each transaction is appended to a journal in
 * IndexedDB, which the next page load folds into a snapshot.
 */
export async function createBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl })
  const snapshot = await get<Snapshot>(SNAPSHOT_KEY)
  const journal = await entries<number, SqlStatement[]>(journalStore)
  const connection = new sqlJs.Database(snapshot?.bytes)
  let transactionCount = snapshot?.transactionCount ?? 0

  for (const [transactionNumber, statements] of journal) {
    if (transactionNumber <= transactionCount) continue
    await createSqlJsDatabase(connection).executeTransaction(statements)
    transactionCount = transactionNumber
  }
  await set(SNAPSHOT_KEY, { bytes: connection.export(), transactionCount })
  await delMany(
    journal.map(([transactionNumber]) => transactionNumber),
    journalStore
  )

  // export() reopens the connection, so it is adapted only after that.
  const database = createSqlJsDatabase(connection)
  return {
    ...database,
    async executeTransaction(statements) {
      await database.executeTransaction(statements)
      transactionCount += 1
      await set(transactionCount, statements, journalStore)
    },
  }
}
