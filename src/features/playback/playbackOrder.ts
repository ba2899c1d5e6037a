import {
  getLoopSection,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'

/** Scans from `startIndex`, inclusive, for a playable row that matches. */
function scanPlayableRows(
  { rows, playableIndex }: OutlineDocument,
  startIndex: number,
  direction: 1 | -1,
  isMatch: (row: Row) => boolean = () => true
): Row | null {
  for (let index = startIndex; index in rows; index += direction) {
    if (playableIndex.isPlayable(index) && isMatch(rows[index])) {
      return rows[index]
    }
  }
  return null
}

/** Returns the first playable row at or after `startIndex`, ignoring the loop. */
export function findPlayableRow(
  document: OutlineDocument,
  startIndex: number
): Row | null {
  return scanPlayableRows(document, startIndex, 1)
}

export function findNextRow(document: OutlineDocument, row: Row): Row | null {
  const nextRow = findPlayableRow(document, row.index + 1)
  const loop = getLoopSection(document)
  if (!loop || row.index >= loop.endIndex) return nextRow
  return nextRow && nextRow.index < loop.endIndex ? nextRow : loop
}

export function findPreviousRow(
  document: OutlineDocument,
  row: Row
): Row | null {
  const loop = getLoopSection(document)
  const endIndex = row.index === loop?.index ? loop.endIndex : row.index
  return scanPlayableRows(document, endIndex - 1, -1)
}

export function findNextSection(
  document: OutlineDocument,
  row: Row
): Row | null {
  return scanPlayableRows(document, row.index + 1, 1, isSection)
}

export function findPreviousSection(
  document: OutlineDocument,
  row: Row
): Row | null {
  return scanPlayableRows(document, row.index - 1, -1, isSection)
}

/** Returns `row` if it is playable, and otherwise the row that plays next. */
export function skipExcludedRows(
  document: OutlineDocument,
  row: Row
): Row | null {
  return document.playableIndex.isPlayable(row.index)
    ? row
    : findNextRow(document, row)
}

/** Returns the saved position, or the top when nothing is left after it. */
export function findResumeRow(document: OutlineDocument): Row | null {
  const { lastRowIndex, isFinished } = document.outline
  const firstRow = findPlayableRow(document, 0)
  if (lastRowIndex === null || isFinished) return firstRow
  return skipExcludedRows(document, document.rows[lastRowIndex]) ?? firstRow
}

/** Returns the playable row at `targetIndex`, or the nearest one past it. */
export function findSeekRow(
  document: OutlineDocument,
  currentRow: Row,
  targetIndex: number
): Row | null {
  const earlierRow = scanPlayableRows(document, targetIndex, -1)
  const laterRow = scanPlayableRows(document, targetIndex, 1)
  return targetIndex < currentRow.index
    ? (earlierRow ?? laterRow)
    : (laterRow ?? earlierRow)
}
