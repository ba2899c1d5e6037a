import type { Unsubscribe } from '@/utils/Unsubscribe'

export class FileTooLargeError extends Error {
  constructor(sizeBytes: number, maxSizeBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`)
    this.name = 'FileTooLargeError'
  }
}

export type IncomingFile = {
  fileName: string
  /**
   * Reads the file and deletes its temporary copies, so call it once. Rejects
   * with `FileTooLargeError` without loading a file over `maxSizeBytes`.
   */
  readBytes(maxSizeBytes: number): Promise<Uint8Array>
}

export type OutgoingFile = { fileName: string; mimeType: string; text: string }

export type FileTransfer = {
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>
  /**
   * Reports each file sent by the share action or "Open with". The first
   * subscriber also receives the file that launched the app.
   */
  subscribeToSharedFiles(listener: (file: IncomingFile) => void): Unsubscribe
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFile(file: OutgoingFile): Promise<void>
}
