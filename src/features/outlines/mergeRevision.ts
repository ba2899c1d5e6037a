import { createRowFields, type OutlineRevision } from './createDocument'
import { matchRevisionRows } from './matchRevisionRows'
import type { OutlineFields } from './Outline'
import {
  buildDocument,
  getLoopSection,
  type OutlineDocument,
} from './OutlineDocument'
import type { Row } from './Row'
import { buildRowTree, containsRow, findSameRow, isSection } from './rowTree'

export type MergeResult = { document: OutlineDocument; changedRowCount: number }

/**
 * Returns the new index of the surviving row nearest to `previousIndex`. Of
 * two equally near rows the earlier wins, so that no new text is passed over.
 */
function findNearestSurvivor(
  previousIndexes: (number | null)[],
  previousIndex: number
): number {
  let nearestIndex = 0
  let nearestDistance = Infinity
  previousIndexes.forEach((matchedIndex, index) => {
    if (matchedIndex === null) return
    const distance = Math.abs(matchedIndex - previousIndex)
    if (distance < nearestDistance) {
      nearestIndex = index
      nearestDistance = distance
    }
  })
  return nearestIndex
}

/** Finds the loop and the position in `rows`, the rows of the new revision. */
function mergeProgress(
  previous: OutlineDocument,
  rows: Row[],
  previousIndexes: (number | null)[]
): Pick<OutlineFields, 'lastRowIndex' | 'loopRowIndex'> {
  const previousLoop = getLoopSection(previous)
  const loopRow = previousLoop && findSameRow(rows, previousLoop)
  const loop = loopRow && isSection(loopRow) ? loopRow : null
  const loopRowIndex = loop?.index ?? null
  const { lastRowIndex } = previous.outline
  if (lastRowIndex === null) return { lastRowIndex, loopRowIndex }

  const nearestRow = rows[findNearestSurvivor(previousIndexes, lastRowIndex)]
  const wasInLoop =
    previousLoop && containsRow(previousLoop, previous.rows[lastRowIndex])
  const leavesLoop = wasInLoop && loop && !containsRow(loop, nearestRow)
  return { lastRowIndex: (leavesLoop ? loop : nearestRow).index, loopRowIndex }
}

/** Applies `revision`, keeping exclusions, loop, position and settings. */
export function mergeRevision(
  previous: OutlineDocument,
  revision: OutlineRevision
): MergeResult {
  const previousIndexes = matchRevisionRows(previous.rows, revision.rows)
  const rows = buildRowTree(
    revision.rows.map((parsedRow, index) => {
      const previousIndex = previousIndexes[index]
      return previousIndex === null
        ? createRowFields(parsedRow)
        : { ...previous.rows[previousIndex], ...parsedRow }
    })
  )

  const { outline } = previous
  const keepsTitle = outline.hasCustomTitle && !revision.hasCustomTitle
  const fields: OutlineFields = {
    ...outline,
    ...revision.dropboxOrigin,
    title: keepsTitle ? outline.title : revision.title,
    hasCustomTitle: keepsTitle || revision.hasCustomTitle,
    fileName: revision.fileName,
    format: revision.format,
    updatedAt: Date.now(),
    ...mergeProgress(previous, rows, previousIndexes),
  }

  const unchangedRowCount = previousIndexes.filter(
    (previousIndex, index) =>
      previousIndex !== null &&
      previous.rows[previousIndex].text === rows[index].text
  ).length
  return {
    document: buildDocument(fields, rows),
    changedRowCount:
      Math.max(rows.length, previous.rows.length) - unchangedRowCount,
  }
}
