import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import {
  findLockedOutlineIds,
  hasFreeSlot,
  QuotaExceededError,
} from '@/features/subscription/quota'
import type { Database, SqlStatement } from '@/services/Database'
import { chooseCoverColorIndex } from './chooseCoverColorIndex'
import { createDocument, type OutlineRevision } from './createDocument'
import { selectOutlines, selectRows } from './database/outlineQueries'
import {
  buildDocumentUpdate,
  buildDocumentWrite,
  buildOutlineDelete,
  buildOutlineUpsert,
} from './database/outlineStatements'
import {
  findOutline,
  type LibraryState,
  putDocument,
  putOutline,
  removeOutline,
} from './libraryState'
import type { Outline, OutlineFields } from './Outline'
import { buildDocument, type OutlineDocument } from './OutlineDocument'
import { type MergeResult, mergeRevision } from './revisions/mergeRevision'

export type DocumentEdit = (document: OutlineDocument) => OutlineDocument

/** The fields that can change without reading the rows. */
export type OutlineChanges = Partial<
  Omit<OutlineFields, 'id' | 'lastRowIndex' | 'isFinished' | 'loopRowIndex'>
>

/**
 * Keeps the outlines in memory equal to those in the database. Operations run
 * one at a time, and each is one transaction that rejects when it fails.
 */
export class OutlineLibrary {
  readonly store = createStore<LibraryState>(() => ({
    outlines: [],
    documents: {},
  }))
  private readonly mutex = new Mutex()
  private readonly referenceCounts = new Map<string, number>()

  constructor(
    private readonly database: Database,
    private readonly getOutlineLimit: () => number
  ) {}

  async loadOutlines(): Promise<void> {
    this.store.setState({ outlines: await selectOutlines(this.database) })
  }

  getOutlines(): Outline[] {
    return this.store.getState().outlines
  }

  canAddOutline(): boolean {
    return hasFreeSlot(this.getOutlines().length, this.getOutlineLimit())
  }

  isOutlineLocked(outlineId: string): boolean {
    const outlineLimit = this.getOutlineLimit()
    return findLockedOutlineIds(this.getOutlines(), outlineLimit).includes(
      outlineId
    )
  }

  findOpenDocument(outlineId: string): OutlineDocument | undefined {
    return this.store.getState().documents[outlineId]
  }

  /** Keeps the rows in memory until the matching `closeDocument` call. */
  openDocument(outlineId: string): Promise<void> {
    // Counted at once, so that a close that is still queued keeps the rows.
    this.addReferences(outlineId, 1)
    return this.mutex.runExclusive(async () => {
      this.setOpenDocument(outlineId, await this.readDocument(outlineId))
    })
  }

  closeDocument(outlineId: string): void {
    void this.mutex.runExclusive(() => {
      if (this.addReferences(outlineId, -1) === 0) {
        this.setOpenDocument(outlineId, undefined)
      }
    })
  }

  /** Returns a consistent snapshot of one outline without opening it. */
  getDocument(outlineId: string): Promise<OutlineDocument> {
    return this.mutex.runExclusive(() => this.readDocument(outlineId))
  }

  /** Rejects with `QuotaExceededError` when the tier has no free slot. */
  addOutline(revision: OutlineRevision): Promise<Outline> {
    return this.mutex.runExclusive(async () => {
      const outlines = this.getOutlines()
      if (!this.canAddOutline()) {
        throw new QuotaExceededError(outlines.length, this.getOutlineLimit())
      }
      const document = createDocument(revision, chooseCoverColorIndex(outlines))
      await this.writeDocuments([document])
      return document.outline
    })
  }

  applyRevision(
    outlineId: string,
    revision: OutlineRevision
  ): Promise<MergeResult> {
    return this.mutex.runExclusive(async () => {
      const result = mergeRevision(await this.readDocument(outlineId), revision)
      await this.writeDocuments([result.document])
      return result
    })
  }

  /** Writes documents regardless of the quota, together with `statements`. */
  restoreDocuments(
    buildDocuments: (outlines: Outline[]) => OutlineDocument[],
    statements: SqlStatement[]
  ): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.writeDocuments(buildDocuments(this.getOutlines()), statements)
    )
  }

  /** `edit` may change row flags and outline fields, but not row text. */
  editDocument(outlineId: string, edit: DocumentEdit): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!findOutline(this.store.getState(), outlineId)) return
      const previous = await this.readDocument(outlineId)
      const document = edit(previous)
      await this.commitOptimistically(
        putDocument(this.store.getState(), document),
        buildDocumentUpdate(previous, document)
      )
    })
  }

  updateOutline(outlineId: string, changes: OutlineChanges): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.store.getState()
      const previous = findOutline(state, outlineId)
      if (!previous) return
      const outline = { ...previous, ...changes }
      await this.commitOptimistically(putOutline(state, outline), [
        buildOutlineUpsert(outline),
      ])
    })
  }

  deleteOutline(outlineId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.database.executeTransaction([buildOutlineDelete(outlineId)])
      this.store.setState((state) => removeOutline(state, outlineId))
    })
  }

  private addReferences(outlineId: string, delta: number): number {
    const referenceCount = (this.referenceCounts.get(outlineId) ?? 0) + delta
    this.referenceCounts.set(outlineId, referenceCount)
    return referenceCount
  }

  private setOpenDocument(
    outlineId: string,
    document: OutlineDocument | undefined
  ): void {
    this.store.setState(({ documents }) => ({
      documents: { ...documents, [outlineId]: document },
    }))
  }

  private async readDocument(outlineId: string): Promise<OutlineDocument> {
    const outline = findOutline(this.store.getState(), outlineId)
    if (!outline) throw new Error(`outlineId ${outlineId} does not exist`)
    return (
      this.findOpenDocument(outlineId) ??
      buildDocument(outline, await selectRows(this.database, outlineId))
    )
  }

  private async writeDocuments(
    documents: OutlineDocument[],
    otherStatements: SqlStatement[] = []
  ): Promise<void> {
    await this.database.executeTransaction([
      ...documents.flatMap(buildDocumentWrite),
      ...otherStatements,
    ])
    this.store.setState((state) => documents.reduce(putDocument, state))
  }

  /** Publishes `state` at once, and takes it back if the write fails. */
  private async commitOptimistically(
    state: LibraryState,
    statements: SqlStatement[]
  ): Promise<void> {
    const previousState = this.store.getState()
    this.store.setState(state)
    try {
      await this.database.executeTransaction(statements)
    } catch (error) {
      this.store.setState(previousState)
      throw error
    }
  }
}
