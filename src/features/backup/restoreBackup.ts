import { buildEditsWrite } from '@/features/abbreviations/abbreviationStatements'
import type { Features } from '@/features/createFeatures'
import {
  buildDocument,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import { buildRowTree } from '@/features/outlines/rowTree'
import type { Backup, BackupOutline } from './backupSchema'
import {
  applyPendingSettings,
  buildPendingSettingsWrite,
} from './pendingSettings'
import { planRestore } from './planRestore'

export type RestoreChoices = {
  shouldReplaceExisting: boolean
  shouldRestoreSettings: boolean
}

function buildRestoredDocument({
  rows,
  ...fields
}: BackupOutline): OutlineDocument {
  return buildDocument(fields, buildRowTree(rows))
}

/** Restores in one transaction. If it rejects, nothing has changed. */
export async function restoreBackup(
  features: Features,
  backup: Backup,
  { shouldReplaceExisting, shouldRestoreSettings }: RestoreChoices
): Promise<void> {
  const { abbreviations, library, notices, services, settings, subscription } =
    features
  const { edits } = abbreviations.store.getState()
  const settingsStatements = [
    ...buildEditsWrite(backup.abbreviationEdits, edits),
    ...buildPendingSettingsWrite(backup.settings),
  ]

  await library.restoreDocuments(
    (outlines) =>
      planRestore(backup.outlines, outlines, subscription.getOutlineLimit())
        .filter(({ status }) => status !== 'existing' || shouldReplaceExisting)
        .map(({ outline }) => buildRestoredDocument(outline)),
    shouldRestoreSettings ? settingsStatements : []
  )
  await Promise.all([
    abbreviations.loadEdits(),
    applyPendingSettings(services.database, settings),
  ]).catch(notices.showSaveFailure)
}
