import {
  FileTooLargeError,
  type FileTransfer,
  type IncomingFile,
  type OutgoingFile,
} from '@/services/FileTransfer'
import { EventChannel } from '../../dev/EventChannel'

export function createIncomingFile(
  fileName: string,
  content: string | Uint8Array
): IncomingFile {
  const bytes = new Uint8Array(Buffer.from(content))
  return {
    fileName,
    async readBytes(maxSizeBytes) {
      if (bytes.length > maxSizeBytes) {
        throw new FileTooLargeError(bytes.length, maxSizeBytes)
      }
      return bytes
    },
  }
}

export class FakeFileTransfer implements FileTransfer {
  readonly incomingFiles = new EventChannel<IncomingFile>()
  readonly subscribeToSharedFiles = this.incomingFiles.subscribe
  readonly sentFiles: OutgoingFile[] = []
  /** What the picker returns; null cancels it. */
  pickedFile: IncomingFile | null = null

  async pickFile(): Promise<IncomingFile | null> {
    return this.pickedFile
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sentFiles.push(file)
  }
}
