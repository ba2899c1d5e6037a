import { buildUpsertStatement } from '@/features/storage/buildUpsertStatement'
import type { SqlStatement } from '@/services/Database'
import {
  type Abbreviation,
  type AbbreviationEdit,
  getShortKey,
  isBuiltInId,
} from './applyAbbreviationEdits'

function buildEditUpsert(edit: AbbreviationEdit): SqlStatement {
  return buildUpsertStatement('abbreviationEdits', edit)
}

export function buildEditDelete(editId: string): SqlStatement {
  return { sql: 'DELETE FROM abbreviationEdits WHERE id = ?', params: [editId] }
}

/** A deleted built-in pair keeps a record, or it would return. */
export function buildAbbreviationDelete({
  id,
  short,
  spoken,
}: Abbreviation | AbbreviationEdit): SqlStatement {
  return isBuiltInId(id)
    ? buildEditUpsert({ id, short, spoken, isDeleted: true })
    : buildEditDelete(id)
}

/** Writes `newEdits` in place of any of `currentEdits` with the same short. */
export function buildEditsWrite(
  newEdits: AbbreviationEdit[],
  currentEdits: AbbreviationEdit[]
): SqlStatement[] {
  const newKeys = new Set(
    newEdits
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ short }) => getShortKey(short))
  )
  const replacedEdits = currentEdits.filter(
    ({ short, isDeleted }) => !isDeleted && newKeys.has(getShortKey(short))
  )
  return [
    ...replacedEdits.map(buildAbbreviationDelete),
    ...newEdits.map(buildEditUpsert),
  ]
}
