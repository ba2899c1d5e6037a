import { getBreadcrumb } from './breadcrumb'
import type { Outline, OutlineFields, OutlineTotals } from './Outline'
import { PlayableIndex } from './PlayableIndex'
import type { Row } from './Row'

/** An immutable outline with its rows in memory. */
export type OutlineDocument = {
  outline: Outline
  rows: Row[]
  playableIndex: PlayableIndex
}

function calculateTotals(
  { lastRowIndex, isFinished }: OutlineFields,
  rows: Row[],
  playableIndex: PlayableIndex
): OutlineTotals {
  const startIndex = isFinished ? rows.length : (lastRowIndex ?? 0)
  const playable = playableIndex.getTotals(0, rows.length)
  const remaining = playableIndex.getTotals(startIndex, rows.length)
  return {
    rowCount: rows.length,
    playableRowCount: playable.rowCount,
    playableCharacterCount: playable.characterCount,
    remainingRowCount: remaining.rowCount,
    remainingCharacterCount: remaining.characterCount,
    lastRowBreadcrumb:
      lastRowIndex === null ? '' : getBreadcrumb(rows, rows[lastRowIndex]),
  }
}

/** Recalculates the totals, and ends a loop whose section is not playable. */
export function buildDocument(
  fields: OutlineFields,
  rows: Row[],
  playableIndex = new PlayableIndex(rows)
): OutlineDocument {
  const { loopRowIndex } = fields
  const isLoopPlayable =
    loopRowIndex !== null && playableIndex.isPlayable(loopRowIndex)
  const outline = {
    ...fields,
    ...calculateTotals(fields, rows, playableIndex),
    loopRowIndex: isLoopPlayable ? loopRowIndex : null,
  }
  return { outline, rows, playableIndex }
}

export function getLoopSection({ outline, rows }: OutlineDocument): Row | null {
  return outline.loopRowIndex === null ? null : rows[outline.loopRowIndex]
}
