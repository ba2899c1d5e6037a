import {
  type FakeDatabase,
  openFakeDatabase,
} from '../../../test/fakes/FakeDatabase'
import { migrateDatabase } from './migrateDatabase'

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('Duty')",
]
const SECOND_MIGRATION = ['ALTER TABLE notes ADD level INTEGER DEFAULT 0']

let database: FakeDatabase

function selectVersionedNotes() {
  return database.selectRecords({
    sql: 'SELECT * FROM notes, pragma_user_version',
  })
}

beforeEach(async () => {
  database = await openFakeDatabase()
  await migrateDatabase(database, [FIRST_MIGRATION])
})

it('applies only the pending migrations', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION])

  expect(await selectVersionedNotes()).toEqual([
    { text: 'Duty', level: 0, user_version: 2 },
  ])
})

it('leaves the old schema and data whole when a later migration fails', async () => {
  const failingMigration = ['DELETE FROM notes', 'DROP TABLE missing']

  await expect(
    migrateDatabase(database, [
      FIRST_MIGRATION,
      SECOND_MIGRATION,
      failingMigration,
    ])
  ).rejects.toThrow('no such table')

  expect(await selectVersionedNotes()).toEqual([
    { text: 'Duty', user_version: 1 },
  ])
})

it('refuses a newer schema version and leaves the file untouched', async () => {
  const expectedBytes = database.connection.export()

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'storedVersion 1 is newer than latestVersion 0'
  )

  expect(database.connection.export()).toEqual(expectedBytes)
})

it('opens a current database on a full disk', async () => {
  database.isDiskFull = true

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION])
  ).resolves.toBeUndefined()
})
