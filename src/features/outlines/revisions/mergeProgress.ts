import type { OutlineFields } from '../Outline'
import { getLoopSection, type OutlineDocument } from '../OutlineDocument'
import type { Row } from '../Row'
import { containsRow, findSameRow, isSection } from '../rowTree'

/**
 * Returns the new index of the matched row nearest to `previousIndex`. Of
 * two equally near rows the earlier wins, so that no new text is passed over.
 */
function findNearestMatchIndex(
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
export function mergeProgress(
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

  const nearestRow = rows[findNearestMatchIndex(previousIndexes, lastRowIndex)]
  const wasInLoop =
    previousLoop && containsRow(previousLoop, previous.rows[lastRowIndex])
  const leavesLoop = wasInLoop && loop && !containsRow(loop, nearestRow)
  return { lastRowIndex: (leavesLoop ? loop : nearestRow).index, loopRowIndex }
}
