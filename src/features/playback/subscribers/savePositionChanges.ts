import { setLastRow } from '@/features/outlines/documentEdits'
import type {
  DocumentEdit,
  OutlineLibrary,
} from '@/features/outlines/OutlineLibrary'
import type { PlaybackController } from '../PlaybackController'

/** Saves at once on each row or status change; a debounce would need a timer. */
export function savePositionChanges(
  controller: PlaybackController,
  library: OutlineLibrary,
  onSaveFailure: () => void
): void {
  // A save that is still queued takes the newest position of its outline.
  const queuedEdits = new Map<string, DocumentEdit>()
  // A full disk fails every save, and one message covers them all.
  let hasLastSaveFailed = false

  function handleSuccess(): void {
    hasLastSaveFailed = false
  }

  function handleFailure(): void {
    if (!hasLastSaveFailed) onSaveFailure()
    hasLastSaveFailed = true
  }

  function queueEdit(outlineId: string, edit: DocumentEdit): void {
    const isQueued = queuedEdits.has(outlineId)
    queuedEdits.set(outlineId, edit)
    if (isQueued) return

    library
      .editDocument(outlineId, (document) => {
        const latestEdit = queuedEdits.get(outlineId) ?? edit
        queuedEdits.delete(outlineId)
        return latestEdit(document)
      })
      .then(handleSuccess, handleFailure)
  }

  controller.store.subscribe(({ status, position }, previous) => {
    // The library drops the queued save of a deleted outline.
    if (!position) return queuedEdits.clear()
    const isSameRow = position.row.id === previous.position?.row.id
    if (isSameRow && status === previous.status) return

    const progress = {
      isFinished: status === 'finished',
      lastPlayedAt: Date.now(),
    }
    queueEdit(position.outlineId, (document) =>
      setLastRow(document, position.row, progress)
    )
  })
}
