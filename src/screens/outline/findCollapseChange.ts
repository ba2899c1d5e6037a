import type { Row } from '@/features/outlines/Row'

export type CollapseChange = {
  /** The visible index of the first section that collapsed or expanded. */
  sectionIndex: number
  /** Negative for a collapse. */
  addedRowCount: number
}

export function findCollapseChange(
  previousVisibleRows: Row[],
  visibleRows: Row[]
): CollapseChange | null {
  const sectionIndex = visibleRows.findIndex(
    ({ id, isCollapsed }, index) =>
      id === previousVisibleRows[index]?.id &&
      isCollapsed !== previousVisibleRows[index].isCollapsed
  )
  const addedRowCount = visibleRows.length - previousVisibleRows.length
  return sectionIndex === -1 ? null : { sectionIndex, addedRowCount }
}
