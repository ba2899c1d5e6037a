import { createRowFields, type OutlineRevision } from './createDocument'
import { matchRevisionRows } from './matchRevisionRows'
import type { OutlineFields } from './Outline'
import {
  buildDocument,
  getLoopSection,
  type OutlineDocument,
} from './OutlineDocument'
import { buildRowTree, findSameRow, isSection } from './rowTree'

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
  const previousLoopRow = getLoopSection(previous)
  const loopRow = previousLoopRow && findSameRow(rows, previousLoopRow)
  const keepsTitle = outline.hasCustomTitle && !revision.hasCustomTitle
  const fields: OutlineFields = {
    ...outline,
    ...revision.dropboxOrigin,
    title: keepsTitle ? outline.title : revision.title,
    hasCustomTitle: keepsTitle || revision.hasCustomTitle,
    fileName: revision.fileName,
    format: revision.format,
    updatedAt: Date.now(),
    loopRowIndex: loopRow && isSection(loopRow) ? loopRow.index : null,
    lastRowIndex:
      outline.lastRowIndex === null
        ? null
        : findNearestSurvivor(previousIndexes, outline.lastRowIndex),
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
