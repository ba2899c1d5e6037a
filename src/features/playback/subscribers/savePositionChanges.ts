import { setLastRow } from '@/features/outlines/documentEdits'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import type { PlaybackController } from '../PlaybackController'

/** Saves at once on each row or status change; a debounce would need a timer. */
export function savePositionChanges(
  controller: PlaybackController,
  library: OutlineLibrary,
  onSaveFailure: () => void
): void {
  // A full disk fails every save, and one message covers them all.
  let hasLastSaveFailed = false

  function handleSuccess(): void {
    hasLastSaveFailed = false
  }

  function handleFailure(): void {
    if (!hasLastSaveFailed) onSaveFailure()
    hasLastSaveFailed = true
  }

  controller.store.subscribe(({ status, position }, previous) => {
    if (!position) return
    const isSameRow = position.row.id === previous.position?.row.id
    if (isSameRow && status === previous.status) return

    const progress = {
      isFinished: status === 'finished',
      lastPlayedAt: Date.now(),
    }
    library
      .editDocument(position.outlineId, (document) =>
        setLastRow(document, position.row, progress)
      )
      .then(handleSuccess, handleFailure)
  })
}
