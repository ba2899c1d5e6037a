import { cleanText } from '../cleanText'

export type IndentedLine = { text: string; indentColumns: number }

export const TAB_WIDTH_COLUMNS = 4
/** One stray space is not a level. */
export const INDENT_TOLERANCE_COLUMNS = 1

// Word's Symbol and Wingdings bullets, which cleanText would drop. They must
// count as the row's one marker.
const PRIVATE_USE_BULLET_PATTERN =
  /^[\uf06e\uf076\uf0a7\uf0a8\uf0b7\uf0d8\uf0fc]/

function measureIndentColumns(indent: string): number {
  let columns = 0
  for (const character of indent) {
    columns +=
      character === '\t' ? TAB_WIDTH_COLUMNS - (columns % TAB_WIDTH_COLUMNS) : 1
  }
  return columns
}

export function parseIndentedLine(line: string): IndentedLine {
  const content = line.trimStart()
  const indent = line.slice(0, line.length - content.length)
  return {
    text: cleanText(content.replace(PRIVATE_USE_BULLET_PATTERN, '•')),
    indentColumns: measureIndentColumns(indent),
  }
}
