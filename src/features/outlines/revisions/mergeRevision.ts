import type { ParsedRow } from '@/features/import/parseOutlineFile'
import { createRowFields, type OutlineRevision } from '../createDocument'
import type { OutlineFields } from '../Outline'
import { buildDocument, type OutlineDocument } from '../OutlineDocument'
import type { Row } from '../Row'
import { buildRowTree } from '../rowTree'
import { matchRevisionRows } from './matchRevisionRows'
import { mergeProgress } from './mergeProgress'

export type MergeResult = { document: OutlineDocument; changedRowCount: number }

function mergeRows(
  previousRows: Row[],
  parsedRows: ParsedRow[],
  previousIndexes: (number | null)[]
): Row[] {
  return buildRowTree(
    parsedRows.map((parsedRow, index) => {
      const previousIndex = previousIndexes[index]
      if (previousIndex === null) return createRowFields(parsedRow)
      const { id, isExcluded, isCollapsed } = previousRows[previousIndex]
      const { text, level } = parsedRow
      return { id, text, level, isExcluded, isCollapsed }
    })
  )
}

/** Applies `revision`, keeping exclusions, loop, position and settings. */
export function mergeRevision(
  previous: OutlineDocument,
  revision: OutlineRevision
): MergeResult {
  const previousIndexes = matchRevisionRows(previous.rows, revision.rows)
  const rows = mergeRows(previous.rows, revision.rows, previousIndexes)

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
