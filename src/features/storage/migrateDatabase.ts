import type { Database } from '@/services/Database'

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: string[][]
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.selectRecords<{
    user_version: number
  }>({ sql: 'PRAGMA user_version' })
  const latestVersion = migrations.length

  if (storedVersion === latestVersion) return
  if (storedVersion > latestVersion) {
    throw new RangeError(
      `storedVersion ${storedVersion} is newer than latestVersion ${latestVersion}`
    )
  }
  const pendingSql = migrations.slice(storedVersion).flat()
  await database.executeTransaction([
    ...pendingSql.map((sql) => ({ sql })),
    { sql: `PRAGMA user_version = ${latestVersion}` },
  ])
}
