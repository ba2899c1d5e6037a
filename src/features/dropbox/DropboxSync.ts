import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import type { PersistedState } from '@/features/storage/PersistedState'
import {
  type CloudFolder,
  CloudFolderError,
  type CloudFolderErrorCode,
} from '@/services/CloudFolder'
import { applyCloudChanges } from './applyCloudChanges'
import type { DropboxLink, DropboxState } from './dropboxState'
import { linkOutline } from './linkOutline'
import { syncFile } from './syncFile'

type DropboxOperation = 'connecting' | 'syncing' | 'disconnecting'
type DropboxErrorCode = CloudFolderErrorCode | 'saveFailed'

type DropboxActivity = {
  operation: DropboxOperation | null
  /** How the last operation failed. */
  errorCode: DropboxErrorCode | null
}

/** Runs one operation at a time and publishes failures instead of rejecting. */
export class DropboxSync {
  readonly activityStore = createStore<DropboxActivity>(() => ({
    operation: null,
    errorCode: null,
  }))
  private readonly mutex = new Mutex()
  private queuedSync: Promise<void> | null = null

  constructor(
    readonly state: PersistedState<DropboxState>,
    private readonly cloudFolder: CloudFolder,
    private readonly library: OutlineLibrary
  ) {}

  /** Returns the link unless it is missing or needs to be reconnected. */
  findActiveLink(): DropboxLink | null {
    const { link } = this.state.store.getState()
    return link?.status === 'expired' ? null : link
  }

  async connectAccount(): Promise<void> {
    await this.runOperation('connecting', async () => {
      const account = await this.cloudFolder.connect()
      if (!account) return

      const { accountId, ...labels } = account
      const previous = this.state.store.getState()
      await this.state.updateState({
        link: {
          ...labels,
          cursor: null,
          lastSyncAt: null,
          status: 'connected',
        },
        accountId,
        files: accountId === previous.accountId ? previous.files : [],
      })
    })
    await this.syncFolder()
  }

  disconnectAccount(): Promise<void> {
    return this.runOperation('disconnecting', async () => {
      await this.cloudFolder.disconnect()
      await this.state.updateState({ link: null })
    })
  }

  /** Imports a file whose outline the user deleted on the phone. */
  async importFileAgain(fileId: string): Promise<void> {
    await this.runOperation('syncing', () => {
      const { files } = this.state.store.getState()
      return this.state.updateState({
        files: files.map((file) =>
          file.id === fileId
            ? { ...file, outlineId: null, changedRowCount: 0 }
            : file
        ),
      })
    })
    await this.syncFolder()
  }

  /** Requests made while a sync is running share one further sync. */
  async syncFolder(): Promise<void> {
    if (!this.findActiveLink()) return
    this.queuedSync ??= this.runOperation('syncing', async () => {
      this.queuedSync = null
      const link = this.findActiveLink()
      if (link) await this.syncLink(link)
    })
    await this.queuedSync
  }

  private async syncLink(link: DropboxLink): Promise<void> {
    try {
      const cursor = await this.applyChanges(link.cursor)
      await this.state.updateState({
        link: { ...link, cursor, lastSyncAt: Date.now(), status: 'connected' },
      })
    } catch (error) {
      if (error instanceof CloudFolderError && error.code !== 'offline') {
        const status = error.code === 'expired' ? 'expired' : 'error'
        await this.state.updateState({ link: { ...link, status } })
      }
      throw error
    }
  }

  /** Stores the changes after `cursor` and returns the new cursor. */
  private async applyChanges(cursor: string | null): Promise<string> {
    const { cloudFolder, library, state } = this
    const changes = await cloudFolder.listChanges(cursor)
    const knownFiles = state.store
      .getState()
      .files.map((file) => linkOutline(library.getOutlines(), file))
    const files = applyCloudChanges(knownFiles, changes)
    await state.updateState({ files })

    for (const [index, file] of files.entries()) {
      const syncedFile = await syncFile({ cloudFolder, library }, file)
      if (shallow(syncedFile, file)) continue
      await state.updateState({
        files: state.store.getState().files.toSpliced(index, 1, syncedFile),
      })
    }
    return changes.cursor
  }

  private runOperation(
    operation: DropboxOperation,
    runTask: () => Promise<void>
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.activityStore.setState({ operation })
      try {
        await runTask()
        this.activityStore.setState({ operation: null, errorCode: null })
      } catch (error) {
        const errorCode =
          error instanceof CloudFolderError ? error.code : 'saveFailed'
        this.activityStore.setState({ operation: null, errorCode })
      }
    })
  }
}
