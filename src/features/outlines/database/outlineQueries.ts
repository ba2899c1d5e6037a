import type { DatabaseRecord } from '@/features/storage/buildUpsertStatement'
import type { Database } from '@/services/Database'
import type { Outline } from '../Outline'
import type { Row } from '../Row'
import { buildRowTree } from '../rowTree'

type RowValues = [
  id: string,
  text: string,
  level: number,
  isExcluded: number,
  isCollapsed: number,
]

/** Returns the outlines in the order they were added. */
export async function selectOutlines(database: Database): Promise<Outline[]> {
  const records = await database.selectRecords<DatabaseRecord<Outline>>({
    sql: 'SELECT * FROM outlines ORDER BY rowid',
  })
  return records.map((record) => ({
    ...record,
    hasCustomTitle: record.hasCustomTitle === 1,
    isRemovedInDropbox: record.isRemovedInDropbox === 1,
    isFinished: record.isFinished === 1,
  }))
}

export async function selectRows(
  database: Database,
  outlineId: string
): Promise<Row[]> {
  // One JSON value crosses into JS faster than one record per row.
  const [{ rowsJson }] = await database.selectRecords<{ rowsJson: string }>({
    sql: `SELECT json_group_array(
        json_array(id, text, level, isExcluded, isCollapsed)
      ) AS rowsJson
      FROM (SELECT * FROM outlineRows WHERE outlineId = ? ORDER BY rowIndex)`,
    params: [outlineId],
  })
  const rowValues: RowValues[] = JSON.parse(rowsJson)
  return buildRowTree(
    rowValues.map(([id, text, level, isExcluded, isCollapsed]) => ({
      id,
      text,
      level,
      isExcluded: isExcluded === 1,
      isCollapsed: isCollapsed === 1,
    }))
  )
}
