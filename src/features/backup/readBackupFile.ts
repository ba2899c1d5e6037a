import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { FileTooLargeError, type IncomingFile } from '@/services/FileTransfer'
import { parseJson } from '@/utils/parseJson'
import { BackupError } from './BackupError'
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  MAX_BACKUP_SIZE_BYTES,
} from './backupSchema'

function parseBackup(text: string): Backup {
  const content = parseJson(text)
  const header = backupHeaderSchema.safeParse(content)
  if (!header.success) {
    throw new BackupError(
      text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup'
    )
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion')
  }

  const backup = backupSchema.safeParse(content)
  if (!backup.success) throw new BackupError('damaged', { cause: backup.error })
  return backup.data
}

/** Reads and validates the whole file. It changes nothing. */
export async function readBackupFile(file: IncomingFile): Promise<Backup> {
  const bytes = await file.readBytes(MAX_BACKUP_SIZE_BYTES).catch((error) => {
    throw error instanceof FileTooLargeError
      ? new BackupError('tooLarge')
      : error
  })
  return parseBackup(legacyHookDecode(bytes, 'utf-8'))
}
