import { utf8fromString } from '@exodus/bytes/utf8.js'
import { lightFormat } from 'date-fns/lightFormat'
import type { Features } from '@/features/createFeatures'
import type { OutgoingFile } from '@/services/FileTransfer'
import { BackupError } from './BackupError'
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_SIZE_BYTES,
} from './backupSchema'

export async function createBackupFile({
  abbreviations,
  library,
  settings,
}: Features): Promise<OutgoingFile> {
  const createdAt = new Date()
  const documents = await Promise.all(
    library.getOutlines().map(({ id }) => library.getDocument(id))
  )
  // Parsing drops the derived fields and proves that the file can be restored.
  const backup = backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: createdAt.toISOString(),
    settings: settings.store.getState(),
    abbreviationEdits: abbreviations.store.getState().edits,
    outlines: documents.map(({ outline, rows }) => ({ ...outline, rows })),
  } satisfies Backup)

  const text = JSON.stringify(backup)
  if (utf8fromString(text).length > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError('tooLarge')
  }
  return {
    fileName: `obiter-backup-${lightFormat(createdAt, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text,
  }
}
