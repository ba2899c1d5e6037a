import { hasLetterOrDigit } from '@/features/abbreviations/characters'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { findPromptEnd } from './findPromptEnd'

const MIN_ITEM_COUNT = 2
const MAX_ITEM_COUNT = 7

export type QuizQuestion = {
  /** The offset in the row text at which the prompt ends. */
  promptEnd: number
  /** The number of children to recall; null when the row holds its answer. */
  itemCount: number | null
}

/** Counts the playable children of `row` if they are a short list of leaves. */
function countListItems(
  { rows, playableIndex }: OutlineDocument,
  row: Row
): number | null {
  const { rowCount } = playableIndex.getTotals(row.index + 1, row.endIndex)
  if (rowCount < MIN_ITEM_COUNT || rowCount > MAX_ITEM_COUNT) return null

  const hasSubsection = rows
    .slice(row.index + 1, row.endIndex)
    .some((child) => isSection(child) && playableIndex.isPlayable(child.index))
  return hasSubsection ? null : rowCount
}

export function findQuizQuestion(
  document: OutlineDocument,
  row: Row
): QuizQuestion | null {
  const promptEnd = findPromptEnd(row.text)
  if (promptEnd !== null) return { promptEnd, itemCount: null }

  if (!hasLetterOrDigit(row.text)) return null
  const itemCount = countListItems(document, row)
  return itemCount === null ? null : { promptEnd: row.text.length, itemCount }
}
