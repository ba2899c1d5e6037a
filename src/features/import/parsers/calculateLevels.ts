import { MAX_ROW_LEVEL } from '../importLimits'

/**
 * Converts indents, in any unit, to tree levels. An item is a child of the
 * nearest earlier item whose indent is smaller by more than `tolerance`.
 */
export function calculateLevels(
  indents: number[],
  tolerance: number
): number[] {
  const openIndents: number[] = []
  return indents.map((indent) => {
    const ancestorCount = openIndents.filter(
      (openIndent) => openIndent + tolerance < indent
    ).length
    const level = Math.min(ancestorCount, MAX_ROW_LEVEL)
    openIndents[level] = Math.min(indent, openIndents[level] ?? indent)
    openIndents.length = level + 1
    return level
  })
}
