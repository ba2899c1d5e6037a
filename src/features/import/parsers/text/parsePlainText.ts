import { assertRowCount } from '../assertRowCount'
import { calculateLevels } from '../calculateLevels'
import type { ParsedRow } from '../ParsedOutline'
import { isBlankLine } from './bullets'
import { getAlignedIndents } from './getAlignedIndents'
import {
  INDENT_TOLERANCE_COLUMNS,
  type IndentedLine,
  parseIndentedLine,
} from './parseIndentedLine'
import { removeListMarkers } from './removeListMarkers'

const LINE_PATTERN = /[^\n\f\u0085\u2028\u2029]+/g

function readLines(text: string): IndentedLine[] {
  const lines: IndentedLine[] = []
  for (const match of text.matchAll(LINE_PATTERN)) {
    const line = parseIndentedLine(match[0])
    if (!isBlankLine(line.text)) lines.push(line)
    assertRowCount(lines.length)
  }
  return lines
}

/** Nests lines by indentation or, in a file that has none, by their labels. */
export function parsePlainText(text: string): ParsedRow[] {
  const lines = readLines(text)
  const indents = getAlignedIndents(lines)
  const levels = calculateLevels(indents, INDENT_TOLERANCE_COLUMNS)
  const hasIndentation = levels.some((level) => level > 0)

  const rows = levels.map((level, index) => ({
    text: lines[index].text,
    level,
  }))
  return removeListMarkers(rows).map((item, index) => ({
    text: item.text,
    level: hasIndentation ? levels[index] : item.labelDepth,
  }))
}
