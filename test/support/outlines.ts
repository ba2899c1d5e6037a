import {
  createDocument,
  type OutlineRevision,
} from '@/features/outlines/createDocument'
import {
  setLoopSection,
  setRowsExcluded,
} from '@/features/outlines/documentEdits'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'

export const TORTS_LINES = [
  'Negligence',
  '\tDuty',
  '\t\tD owes P a duty',
  '\t\tNo duty to rescue',
  '\tBreach',
  '\t\tReasonable person',
  '\t\tHand formula',
  '\t\tCustom',
  '\t\tRes ipsa loquitur',
  '\tDamages',
  'Battery',
  '\tHarmful contact',
]

/** Each leading tab of a line is one level. */
export function createRevision(
  lines: string[],
  title = 'Torts'
): OutlineRevision {
  const rows = lines.map((line) => ({
    text: line.trimStart(),
    level: line.search(/[^\t]/),
  }))
  return {
    title,
    rows,
    fileName: `${title}.txt`,
    format: 'txt',
    hasCustomTitle: false,
  }
}

export function createNumberedLines(rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => `Rule ${index + 1}`)
}

export function getRowByText({ rows }: OutlineDocument, text: string): Row {
  const row = rows.find((candidate) => candidate.text === text)
  if (!row) throw new Error(`No row has the text "${text}"`)
  return row
}

/** Returns the text of each row whose own flag is set. */
export function getExcludedTexts({ rows }: OutlineDocument): string[] {
  return rows.filter(({ isExcluded }) => isExcluded).map(({ text }) => text)
}

export function createTestDocument(
  lines: string[],
  options: { excludedTexts?: string[]; loopText?: string } = {}
): OutlineDocument {
  const document = createDocument(createRevision(lines), 0)
  const { excludedTexts = [], loopText } = options
  const excludedRows = excludedTexts.map((text) => getRowByText(document, text))
  const loopRow = loopText ? getRowByText(document, loopText) : null
  return setRowsExcluded(setLoopSection(document, loopRow), excludedRows, true)
}
