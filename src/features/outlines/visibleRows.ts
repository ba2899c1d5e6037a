import type { Row } from './Row'

/** Returns the rows that are not inside a collapsed section. */
export function findVisibleRows(rows: Row[]): Row[] {
  const visibleRows: Row[] = []
  let index = 0
  while (index < rows.length) {
    const row = rows[index]
    visibleRows.push(row)
    index = row.isCollapsed ? row.endIndex : index + 1
  }
  return visibleRows
}

/**
 * Returns the index in `visibleRows` of the row at `rowIndex`, or of the
 * collapsed section that hides it. This is a binary search.
 */
export function findVisibleIndex(visibleRows: Row[], rowIndex: number): number {
  let lowIndex = 0
  let highIndex = visibleRows.length - 1
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2)
    if (visibleRows[middleIndex].index <= rowIndex) lowIndex = middleIndex
    else highIndex = middleIndex - 1
  }
  return lowIndex
}
