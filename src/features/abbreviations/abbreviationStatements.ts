import { buildUpsertStatement } from '@/features/storage/buildUpsertStatement'
import type { SqlStatement } from '@/services/Database'
import type { Abbreviation, AbbreviationEdit } from './applyAbbreviationEdits'

export function buildEditUpsert(edit: AbbreviationEdit): SqlStatement {
  return buildUpsertStatement('abbreviationEdits', edit)
}

export function buildEditDelete(editId: string): SqlStatement {
  return { sql: 'DELETE FROM abbreviationEdits WHERE id = ?', params: [editId] }
}

/** A deleted built-in pair keeps a record, or it would return. */
export function buildAbbreviationDelete({
  isBuiltIn,
  ...pair
}: Abbreviation): SqlStatement {
  return isBuiltIn
    ? buildEditUpsert({ ...pair, isDeleted: true })
    : buildEditDelete(pair.id)
}
