import type { Database } from '@/services/Database'
import { installNativeModules } from '../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../test/native/nativeRuntime'

const CREATE_TABLE = {
  sql: 'CREATE TABLE nodes (id TEXT PRIMARY KEY, parentId TEXT REFERENCES nodes)',
}
const SELECT_NODES = { sql: 'SELECT id, parentId FROM nodes' }

function buildInsert(id: string, parentId: string | null = null) {
  return { sql: 'INSERT INTO nodes VALUES (?, ?)', params: [id, parentId] }
}

async function createFixture(platformName: PlatformName) {
  const { sqlite } = await installNativeModules(platformName)
  const database: Database = jest
    .requireActual('./createNativeDatabase')
    .createNativeDatabase()
  return { database, sqlite }
}

describe.each(PLATFORM_NAMES)('database on %s', (platformName) => {
  it('reads a write that the caller did not await', async () => {
    const { database } = await createFixture(platformName)

    void database.executeTransaction([CREATE_TABLE, buildInsert("π's duty")])

    expect(await database.selectRecords(SELECT_NODES)).toEqual([
      { id: "π's duty", parentId: null },
    ])
  })

  it('rolls back a transaction that violates a foreign key', async () => {
    const { database } = await createFixture(platformName)
    await database.executeTransaction([CREATE_TABLE])

    await expect(
      database.executeTransaction([
        buildInsert('a'),
        buildInsert('b', 'missing'),
      ])
    ).rejects.toThrow('FOREIGN KEY')

    expect(await database.selectRecords(SELECT_NODES)).toEqual([])
  })

  it('runs a statement whose params array is empty', async () => {
    const { database } = await createFixture(platformName)

    await database.executeTransaction([
      CREATE_TABLE,
      buildInsert('a'),
      { sql: 'DELETE FROM nodes', params: [] },
    ])

    expect(await database.selectRecords(SELECT_NODES)).toEqual([])
  })

  it('accepts an empty transaction', async () => {
    const { database } = await createFixture(platformName)

    await expect(database.executeTransaction([])).resolves.toBeUndefined()
  })

  it.each(['open', 'execute'] as const)(
    'opens again after %s failed',
    async (methodName) => {
      const { database, sqlite } = await createFixture(platformName)
      const statement = { sql: 'SELECT ? AS value', params: [1] }
      sqlite.failingMethodName = methodName
      await expect(database.selectRecords(statement)).rejects.toThrow(
        'disk I/O'
      )

      sqlite.failingMethodName = null

      expect(await database.selectRecords(statement)).toEqual([{ value: 1 }])
    }
  )
})
