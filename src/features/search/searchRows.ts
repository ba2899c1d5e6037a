import { formatBreadcrumb } from '@/features/outlines/breadcrumb'
import type { Database } from '@/services/Database'
import type { TextRange } from '@/utils/TextRange'
import { normalizeSearchText } from './normalizeSearchText'

export const SEARCH_PAGE_SIZE = 100

type SearchRequest = {
  query: string
  /** Undefined searches every outline. */
  outlineId?: string
  offset: number
}

export type SearchResult = {
  outlineId: string
  rowIndex: number
  text: string
  breadcrumb: string
  matchRange: TextRange
}

type SearchRecord = Pick<SearchResult, 'outlineId' | 'rowIndex' | 'text'> & {
  outlineTitle: string
  headingsJson: string
}

// CROSS JOIN fixes the loop order, so that a page needs no sort of all matches.
const SELECT_RESULTS_SQL = `
  SELECT outlineId, rowIndex, text, title AS outlineTitle,
    (
      WITH RECURSIVE ancestors (rowIndex) AS (
        SELECT result.parentIndex
        UNION ALL
        SELECT parentIndex FROM ancestors JOIN outlineRows USING (rowIndex)
        WHERE outlineId = result.outlineId
      )
      SELECT json_group_array(text ORDER BY rowIndex) FROM outlineRows
      WHERE outlineId = result.outlineId AND rowIndex IN ancestors
    ) AS headingsJson
  FROM outlines CROSS JOIN outlineRows AS result ON outlineId = outlines.id`

/** Returns one page of the rows that contain `query`, in Library order. */
export async function searchRows(
  database: Database,
  { query, outlineId, offset }: SearchRequest
): Promise<SearchResult[]> {
  const searchText = normalizeSearchText(query)
  const records = await database.selectRecords<SearchRecord>({
    sql: `${SELECT_RESULTS_SQL}
      WHERE ${outlineId ? 'outlineId = ? AND' : ''} instr(searchText, ?) > 0
      ORDER BY outlines.rowid, rowIndex
      LIMIT ${SEARCH_PAGE_SIZE} OFFSET ?`,
    params: outlineId ? [outlineId, searchText, offset] : [searchText, offset],
  })

  return records.map(({ outlineTitle, headingsJson, ...record }) => {
    const headings: string[] = JSON.parse(headingsJson)
    const start = normalizeSearchText(record.text).indexOf(searchText)
    return {
      ...record,
      breadcrumb: formatBreadcrumb(
        outlineId ? headings : [outlineTitle, ...headings]
      ),
      matchRange: { start, end: start + searchText.length },
    }
  })
}
