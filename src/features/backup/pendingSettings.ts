import { type Settings, settingsSchema } from '@/features/settings/settings'
import type { PersistedState } from '@/features/storage/PersistedState'
import type { Database, SqlStatement } from '@/services/Database'

// Settings are stored outside SQLite. A restore commits them to this table in
// its one transaction, and they are copied from there, at the next launch if
// the app is killed first.

const CLEAR_STATEMENT = { sql: 'DELETE FROM pendingSettings' }

export function buildPendingSettingsWrite(settings: Settings): SqlStatement[] {
  const params = [JSON.stringify(settings)]
  return [
    CLEAR_STATEMENT,
    { sql: 'INSERT INTO pendingSettings (settingsJson) VALUES (?)', params },
  ]
}

export async function applyPendingSettings(
  database: Database,
  settings: PersistedState<Settings>
): Promise<void> {
  const [record] = await database.selectRecords<{ settingsJson: string }>({
    sql: 'SELECT settingsJson FROM pendingSettings',
  })
  if (!record) return

  await settings.updateState(
    settingsSchema.parse(JSON.parse(record.settingsJson))
  )
  await database.executeTransaction([CLEAR_STATEMENT])
}
