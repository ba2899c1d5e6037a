type BackupErrorCode = 'notBackup' | 'newerVersion' | 'damaged' | 'tooLarge'

export class BackupError extends Error {
  readonly code: BackupErrorCode

  constructor(code: BackupErrorCode, options?: ErrorOptions) {
    super(`Backup failed with code ${code}`, options)
    this.name = 'BackupError'
    this.code = code
  }
}
