import { applyPendingSettings } from '@/features/backup/pendingSettings'
import type { Features } from '@/features/createFeatures'
import { migrateDatabase } from '@/features/storage/migrateDatabase'
import { MIGRATIONS } from '@/features/storage/migrations'

/** Rejects, and leaves the stored data as it is, if it cannot be opened. */
export async function loadStoredData(features: Features): Promise<void> {
  const { database } = features.services
  await migrateDatabase(database, MIGRATIONS)
  await Promise.all([
    features.abbreviations.loadEdits(),
    features.dropbox.state.loadState(),
    features.library.loadOutlines(),
    features.settings.loadState(),
    features.subscription.loadCachedEntitlement(),
    features.tutorialCache.loadState(),
  ])
  await applyPendingSettings(database, features.settings).catch(
    features.notices.showSaveFailure
  )
}
