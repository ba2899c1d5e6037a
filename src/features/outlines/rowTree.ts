import type { Row, RowFields } from './Row'

/** Derives each row's index, parent and extent from the levels. */
export function buildRowTree(rowFields: RowFields[]): Row[] {
  const ancestors: Row[] = []
  return rowFields.map(
    ({ id, text, level, isExcluded, isCollapsed }, index) => {
      while (ancestors.length > level) {
        ancestors[ancestors.length - 1].endIndex = index
        ancestors.pop()
      }
      const row: Row = {
        id,
        text,
        level,
        isExcluded,
        isCollapsed,
        index,
        parentIndex: ancestors.at(-1)?.index ?? null,
        endIndex: rowFields.length,
      }
      ancestors.push(row)
      return row
    }
  )
}

export function isSection(row: Row): boolean {
  return row.endIndex > row.index + 1
}

/** Returns whether `row` is `section` or one of its descendants. */
export function containsRow(section: Row, row: Row): boolean {
  return section.index <= row.index && row.index < section.endIndex
}

export function getParent(rows: Row[], row: Row): Row | null {
  return row.parentIndex === null ? null : rows[row.parentIndex]
}

/** Returns `row` itself when it is a section, and otherwise its parent. */
export function getEnclosingSection(rows: Row[], row: Row): Row | null {
  return isSection(row) ? row : getParent(rows, row)
}

/** Returns the ancestors of `row`, outermost first. */
export function getAncestors(rows: Row[], row: Row): Row[] {
  const parent = getParent(rows, row)
  return parent ? [...getAncestors(rows, parent), parent] : []
}

/** Returns the element of `rows` with the id of `row`, which may be outdated. */
export function findSameRow(rows: Row[], row: Row): Row | null {
  if (rows[row.index]?.id === row.id) return rows[row.index]
  return rows.find(({ id }) => id === row.id) ?? null
}
