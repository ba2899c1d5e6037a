export type CloudAccount = {
  accountId: string
  accountLabel: string
  directoryLabel: string
}

export type CloudFile = {
  /** Stays the same when the file is renamed or moved. */
  id: string
  name: string
  path: string
  pathLower: string
  revision: string
  sizeBytes: number
}

export type CloudEntry =
  | ({ type: 'file' } & CloudFile)
  /** Removes `pathLower` and everything below it. */
  | { type: 'deleted'; pathLower: string }

export type CloudChanges = {
  entries: CloudEntry[]
  cursor: string
  /** True when `entries` lists every file instead of the changes. */
  isReset: boolean
}

export type CloudFolderErrorCode =
  | 'offline'
  | 'expired'
  | 'declined'
  | 'notConfigured'
  | 'tooManyFiles'
  | 'serverError'

export class CloudFolderError extends Error {
  readonly code: CloudFolderErrorCode

  constructor(code: CloudFolderErrorCode) {
    super(`CloudFolder request failed with code ${code}`)
    this.name = 'CloudFolderError'
    this.code = code
  }
}

/** The user's Dropbox app folder. Requests reject with `CloudFolderError`. */
export type CloudFolder = {
  /** Resolves to null when the user closes the browser without answering. */
  connect(): Promise<CloudAccount | null>
  /** Forgets the stored token, also when offline. */
  disconnect(): Promise<void>
  listChanges(cursor: string | null): Promise<CloudChanges>
  download(path: string): Promise<Uint8Array>
  /** Resolves when there are changes after `cursor`, or when `signal` aborts. */
  waitForChange(cursor: string, signal: AbortSignal): Promise<void>
}
