import type { DatabaseRecord } from '@/features/storage/buildUpsertStatement'
import type { Database } from '@/services/Database'
import type { Outline } from '../Outline'
import type { Row, RowFields } from '../Row'
import { buildRowTree } from '../rowTree'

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
  const records = await database.selectRecords<DatabaseRecord<RowFields>>({
    sql: `SELECT id, text, level, isExcluded, isCollapsed
      FROM outlineRows WHERE outlineId = ? ORDER BY rowIndex`,
    params: [outlineId],
  })
  return buildRowTree(
    records.map(({ id, text, level, isExcluded, isCollapsed }) => ({
      id,
      text,
      level,
      isExcluded: isExcluded === 1,
      isCollapsed: isCollapsed === 1,
    }))
  )
}
