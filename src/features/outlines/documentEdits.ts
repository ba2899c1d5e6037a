import type { OutlineFields } from './Outline'
import { buildDocument, type OutlineDocument } from './OutlineDocument'
import type { Row } from './Row'
import { findSameRow, isSection } from './rowTree'

// Edits wait in a queue, during which a new revision can move or remove rows.
// Each edit therefore finds its rows again by id.

function changeRows(
  rows: Row[],
  targetRows: Row[],
  changes: Partial<Pick<Row, 'isExcluded' | 'isCollapsed'>>
): Row[] {
  const changedRows = rows.slice()
  for (const targetRow of targetRows) {
    const row = findSameRow(rows, targetRow)
    if (row) changedRows[row.index] = { ...row, ...changes }
  }
  return changedRows
}

function changeOutline(
  { outline, rows, playableIndex }: OutlineDocument,
  changes: Partial<OutlineFields>
): OutlineDocument {
  return buildDocument({ ...outline, ...changes }, rows, playableIndex)
}

export function setRowsExcluded(
  { outline, rows }: OutlineDocument,
  targetRows: Row[],
  isExcluded: boolean
): OutlineDocument {
  return buildDocument(outline, changeRows(rows, targetRows, { isExcluded }))
}

export function setRowsCollapsed(
  { outline, rows, playableIndex }: OutlineDocument,
  targetRows: Row[],
  isCollapsed: boolean
): OutlineDocument {
  const changedRows = changeRows(rows, targetRows, { isCollapsed })
  return buildDocument(outline, changedRows, playableIndex)
}

export function setLoopSection(
  document: OutlineDocument,
  targetRow: Row | null
): OutlineDocument {
  const row = targetRow && findSameRow(document.rows, targetRow)
  return changeOutline(document, {
    loopRowIndex: row && isSection(row) ? row.index : null,
  })
}

export function setLastRow(
  document: OutlineDocument,
  targetRow: Row,
  progress: Pick<OutlineFields, 'isFinished' | 'lastPlayedAt'>
): OutlineDocument {
  const row = findSameRow(document.rows, targetRow)
  if (!row) return document
  return changeOutline(document, { ...progress, lastRowIndex: row.index })
}
