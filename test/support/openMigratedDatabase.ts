import { migrateDatabase } from '@/features/storage/migrateDatabase'
import { MIGRATIONS } from '@/features/storage/migrations'
import { type FakeDatabase, openFakeDatabase } from '../fakes/FakeDatabase'

export async function openMigratedDatabase(): Promise<FakeDatabase> {
  const database = await openFakeDatabase()
  await migrateDatabase(database, MIGRATIONS)
  return database
}
