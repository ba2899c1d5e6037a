import { readBackupFile } from '@/features/backup/readBackupFile'
import {
  restoreBackup,
  type RestoreChoices,
} from '@/features/backup/restoreBackup'
import type { Features } from '@/features/createFeatures'
import { createIncomingFile } from '../fakes/FakeFileTransfer'
import { readDocuments } from './libraryContent'

export function readBackupText(text: string) {
  return readBackupFile(createIncomingFile('obiter-backup.json', text))
}

export async function restoreBackupText(
  features: Features,
  text: string,
  choices: Partial<RestoreChoices> = {}
) {
  await restoreBackup(features, await readBackupText(text), {
    shouldReplaceExisting: false,
    shouldRestoreSettings: true,
    ...choices,
  })
}

/** Returns everything that a backup must preserve. */
export async function readUserData({
  abbreviations,
  library,
  settings,
}: Features) {
  return {
    documents: await readDocuments(library),
    abbreviations: abbreviations.store.getState().abbreviations,
    settings: settings.store.getState(),
  }
}
