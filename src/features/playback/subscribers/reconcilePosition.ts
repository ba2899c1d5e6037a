import { findSameRow } from '@/features/outlines/rowTree'
import type { PlaybackController } from '../PlaybackController'
import { skipExcludedRows } from '../playbackOrder'

/** Keeps the position valid after an exclusion, revision, deletion or lock. */
export function reconcilePosition(controller: PlaybackController): void {
  const { status } = controller.store.getState()
  if (status === 'idle') return
  const cursor = controller.findCursor()
  if (!cursor) return controller.stopPlayback()

  const { document, row: previousRow } = cursor
  const row =
    findSameRow(document.rows, previousRow) ??
    document.rows[document.outline.lastRowIndex ?? 0]
  const targetRow =
    status === 'finished' ? row : skipExcludedRows(document, row)
  if (targetRow === previousRow) return
  if (!targetRow) return controller.finishPlayback(row)

  const isSameSpeech =
    targetRow.id === previousRow.id && targetRow.text === previousRow.text
  if (isSameSpeech || status === 'finished') controller.refreshRow(targetRow)
  else controller.moveToRow(targetRow)
}
