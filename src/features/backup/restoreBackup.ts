import {
  buildAbbreviationDelete,
  buildEditUpsert,
} from '@/features/abbreviations/abbreviationStatements'
import {
  type Abbreviation,
  getShortKey,
} from '@/features/abbreviations/applyAbbreviationEdits'
import type { Features } from '@/features/createFeatures'
import {
  buildDocument,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import { buildRowTree } from '@/features/outlines/rowTree'
import type { SqlStatement } from '@/services/Database'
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

/** Keeps the current abbreviations, except where the backup has their short. */
function buildSettingsStatements(
  { abbreviationEdits, settings }: Backup,
  currentAbbreviations: Abbreviation[]
): SqlStatement[] {
  const restoredKeys = new Set(
    abbreviationEdits
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ short }) => getShortKey(short))
  )
  const replacedAbbreviations = currentAbbreviations.filter(({ short }) =>
    restoredKeys.has(getShortKey(short))
  )
  return [
    ...replacedAbbreviations.map(buildAbbreviationDelete),
    ...abbreviationEdits.map(buildEditUpsert),
    ...buildPendingSettingsWrite(settings),
  ]
}

/** Restores in one transaction. If it rejects, nothing has changed. */
export async function restoreBackup(
  features: Features,
  backup: Backup,
  { shouldReplaceExisting, shouldRestoreSettings }: RestoreChoices
): Promise<void> {
  const { abbreviations, library, notices, services, settings, subscription } =
    features
  const currentAbbreviations = abbreviations.store.getState().abbreviations

  await library.restoreDocuments(
    (outlines) =>
      planRestore(backup.outlines, outlines, subscription.getOutlineLimit())
        .filter(({ status }) => status !== 'existing' || shouldReplaceExisting)
        .map(({ outline }) => buildRestoredDocument(outline)),
    shouldRestoreSettings
      ? buildSettingsStatements(backup, currentAbbreviations)
      : []
  )
  await Promise.all([
    abbreviations.loadEdits(),
    applyPendingSettings(services.database, settings),
  ]).catch(notices.showSaveFailure)
}
