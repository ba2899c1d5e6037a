import type { DocumentBlock } from '../nestDocumentBlocks'
import { hasBullet } from '../text/bullets'
import { type IndentedLine, parseIndentedLine } from '../text/parseIndentedLine'
import { parseLabel } from '../text/parseLabel'
import { convertColumnsToTwips, MIN_CHILD_OFFSET_TWIPS } from './wordIndents'

function continuesSentence(text: string): boolean {
  if (text.startsWith('v. ')) return true
  return /^[a-z]/.test(text) && !hasBullet(text) && !parseLabel(text)
}

function readLines(paragraphText: string): IndentedLine[] {
  const lines: IndentedLine[] = []
  for (const line of paragraphText.split('\n').map(parseIndentedLine)) {
    const previousLine = lines.at(-1)
    if (previousLine && continuesSentence(line.text)) {
      previousLine.text += ` ${line.text}`
    } else if (line.text) {
      lines.push(line)
    }
  }
  return lines
}

/**
 * Returns one block for each line that was typed with Shift+Enter. The later
 * lines of a list item become its children.
 */
export function splitAtLineBreaks(
  block: DocumentBlock,
  paragraphText: string
): DocumentBlock[] {
  if (!paragraphText.includes('\n')) return [block]

  const [firstLine, ...otherLines] = readLines(paragraphText)
  const marginTwips =
    block.type === 'listItem'
      ? block.depth + MIN_CHILD_OFFSET_TWIPS
      : block.depth - convertColumnsToTwips(firstLine.indentColumns)
  return [
    { ...block, text: firstLine.text },
    ...otherLines.map(({ text, indentColumns }): DocumentBlock => ({
      type: 'paragraph',
      text,
      depth: marginTwips + convertColumnsToTwips(indentColumns),
    })),
  ]
}
