import type { ParsedRow } from './parseOutlineFile'

type RowSummary = {
  rowCount: number
  sectionCount: number
  characterCount: number
}

export function summarizeRows(rows: ParsedRow[]): RowSummary {
  const sections = rows.filter(
    (row, index) => rows[index + 1]?.level > row.level
  )
  return {
    rowCount: rows.length,
    sectionCount: sections.length,
    characterCount: rows.reduce((sum, { text }) => sum + text.length, 0),
  }
}
