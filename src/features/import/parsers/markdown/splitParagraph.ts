import { hasBullet } from '../text/bullets'
import {
  INDENT_TOLERANCE_COLUMNS,
  type IndentedLine,
  parseIndentedLine,
} from '../text/parseIndentedLine'
import { parseLabel } from '../text/parseLabel'
import { isWrappedLine } from './isWrappedLine'

function hasHardBreak(sourceLine: string): boolean {
  return sourceLine.endsWith('  ') || sourceLine.endsWith('\\')
}

/**
 * Joins wrapped lines, and separates the lines of lists that Markdown does not
 * recognize: lettered, Roman, over-indented or only indented.
 */
export function splitParagraph(
  content: string,
  isInList: boolean
): IndentedLine[] {
  const sourceLines = content.split('\n')
  const lines = content.split(/\\?\n/).map(parseIndentedLine)
  const isIndentedOutline =
    !isInList &&
    lines.some(({ indentColumns }) => indentColumns > INDENT_TOLERANCE_COLUMNS)
  if (lines.length === 1 || isIndentedOutline) return lines

  const rows: IndentedLine[] = []
  let hasOpenList = false
  lines.forEach((line, index) => {
    // As in CommonMark, only a list's first label can interrupt a paragraph.
    const label = parseLabel(line.text)
    hasOpenList ||=
      label !== undefined && (index === 0 || label.numerals[0].ordinal === 1)
    const startsRow =
      index === 0 ||
      (label && hasOpenList) ||
      hasBullet(line.text) ||
      hasHardBreak(sourceLines[index - 1]) ||
      !isWrappedLine(line.text, lines[index - 1].text)

    if (startsRow) {
      rows.push(line)
    } else if (line.text) {
      const row = rows[rows.length - 1]
      row.text += row.text ? ` ${line.text}` : line.text
    }
  })
  return rows
}
