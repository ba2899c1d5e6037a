import { normalizeSearchText } from '@/features/search/normalizeSearchText'
import { buildUpsertStatement } from '@/features/storage/buildUpsertStatement'
import type { SqlStatement } from '@/services/Database'
import type { Outline } from '../Outline'
import type { OutlineDocument } from '../OutlineDocument'

export function buildOutlineUpsert(outline: Outline): SqlStatement {
  return buildUpsertStatement('outlines', outline)
}

export function buildOutlineDelete(outlineId: string): SqlStatement {
  return { sql: 'DELETE FROM outlines WHERE id = ?', params: [outlineId] }
}

/** Writes the outline and replaces all of its rows. */
export function buildDocumentWrite({
  outline,
  rows,
}: OutlineDocument): SqlStatement[] {
  // One JSON parameter is several times faster than one statement per row.
  const rowValues = rows.map((row) => [
    row.id,
    row.parentIndex,
    row.level,
    row.isExcluded,
    row.isCollapsed,
    row.text,
    normalizeSearchText(row.text),
  ])
  return [
    buildOutlineUpsert(outline),
    {
      sql: 'DELETE FROM outlineRows WHERE outlineId = ?',
      params: [outline.id],
    },
    {
      sql: `INSERT INTO outlineRows (outlineId, rowIndex, id, parentIndex,
          level, isExcluded, isCollapsed, text, searchText)
        SELECT ?, key, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
          value ->> 4, value ->> 5, value ->> 6
        FROM json_each(?)`,
      params: [outline.id, JSON.stringify(rowValues)],
    },
  ]
}

/** Writes the outline and the flags of the rows that differ from `previous`. */
export function buildDocumentUpdate(
  previous: OutlineDocument,
  { outline, rows }: OutlineDocument
): SqlStatement[] {
  const changedRows =
    rows === previous.rows
      ? []
      : rows.filter((row, index) => row !== previous.rows[index])
  const rowUpdates = changedRows.map((row) => ({
    sql: `UPDATE outlineRows SET isExcluded = ?, isCollapsed = ?
      WHERE outlineId = ? AND rowIndex = ?`,
    params: [
      Number(row.isExcluded),
      Number(row.isCollapsed),
      outline.id,
      row.index,
    ],
  }))
  return [buildOutlineUpsert(outline), ...rowUpdates]
}
