import { useCallback } from 'react'
import { getAncestors } from '@/features/outlines/rowTree'
import { useSetCollapsed } from '@/features/outlines/useSetCollapsed'

/** Returns a function that expands the ancestors of the row at `rowIndex`. */
export function useRevealRow(outlineId: string): (rowIndex: number) => void {
  const setCollapsed = useSetCollapsed(outlineId)
  return useCallback(
    (rowIndex) =>
      setCollapsed(
        (rows) => getAncestors(rows, rows[rowIndex] ?? rows[0]),
        false
      ),
    [setCollapsed]
  )
}
