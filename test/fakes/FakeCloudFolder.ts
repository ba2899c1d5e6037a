import { basename } from 'node:path'
import {
  type CloudAccount,
  type CloudChanges,
  type CloudEntry,
  type CloudFile,
  type CloudFolder,
  CloudFolderError,
  type CloudFolderErrorCode,
} from '@/services/CloudFolder'
import { EventChannel } from '../../dev/EventChannel'

type StoredFile = { entry: { type: 'file' } & CloudFile; text: string }

/** In-memory files with revisions. A cursor is an index into the change log. */
export class FakeCloudFolder implements CloudFolder {
  readonly downloadedPaths: string[] = []
  account: CloudAccount | null = {
    accountId: 'account-1',
    accountLabel: 'student@example.com',
    directoryLabel: 'Apps/Obiter',
  }
  /** Makes every request fail. */
  errorCode: CloudFolderErrorCode | null = null
  hasToken = false
  listingCount = 0
  private readonly files = new Map<string, StoredFile>()
  private readonly changeLog: CloudEntry[] = []
  private readonly changeSignals = new EventChannel<void>()

  async connect(): Promise<CloudAccount | null> {
    this.throwConfiguredError()
    this.hasToken = this.account !== null
    return this.account
  }

  async disconnect(): Promise<void> {
    this.hasToken = false
  }

  async listChanges(cursor: string | null): Promise<CloudChanges> {
    this.listingCount += 1
    this.throwConfiguredError()
    const entries =
      cursor === null
        ? [...this.files.values()].map(({ entry }) => entry)
        : this.changeLog.slice(Number(cursor))
    return {
      entries,
      cursor: String(this.changeLog.length),
      isReset: cursor === null,
    }
  }

  async download(path: string): Promise<Uint8Array> {
    this.throwConfiguredError()
    const file = this.files.get(path)
    if (!file) throw new CloudFolderError('serverError')
    this.downloadedPaths.push(path)
    return Uint8Array.from(Buffer.from(file.text))
  }

  waitForChange(_cursor: string, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      this.changeSignals.subscribe(resolve)
      signal.addEventListener('abort', () => resolve())
    })
  }

  writeFile(
    path: string,
    text: string,
    id = this.files.get(path)?.entry.id
  ): void {
    const revision = `rev${this.changeLog.length}`
    const entry = {
      type: 'file' as const,
      id: id ?? `id:${revision}`,
      name: basename(path),
      path,
      pathLower: path.toLowerCase(),
      revision,
      sizeBytes: Buffer.byteLength(text),
    }
    this.files.set(path, { entry, text })
    this.changeLog.push(entry)
  }

  /** Deletes a file, or a directory with everything below it. */
  deletePath(path: string): void {
    for (const filePath of this.files.keys()) {
      if (`${filePath}/`.startsWith(`${path}/`)) this.files.delete(filePath)
    }
    this.changeLog.push({ type: 'deleted', pathLower: path.toLowerCase() })
  }

  moveFile(sourcePath: string, targetPath: string): void {
    const { entry, text } = this.files.get(sourcePath)!
    this.deletePath(sourcePath)
    this.writeFile(targetPath, text, entry.id)
  }

  signalChange(): void {
    this.changeSignals.emitEvent()
  }

  private throwConfiguredError(): void {
    if (this.errorCode) throw new CloudFolderError(this.errorCode)
  }
}
