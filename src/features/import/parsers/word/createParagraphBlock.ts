import {
  BOLD_HEADING_RANK,
  CENTERED_HEADING_RANK,
  isSentence,
} from '../boldHeadings'
import type { DocumentBlock } from '../nestDocumentBlocks'
import { hasBullet } from '../text/bullets'
import {
  INDENT_TOLERANCE_COLUMNS,
  parseIndentedLine,
  TAB_WIDTH_COLUMNS,
} from '../text/parseIndentedLine'
import { parseLabel } from '../text/parseLabel'
import { findChild, type XmlNode } from '../xmlNodes'
import type { ListIndentResolver } from './createListIndentResolver'
import type { StyleResolver } from './createStyleResolver'
import { getChildValue, readParagraphProperties } from './paragraphProperties'
import type { TextRun } from './readParagraphContent'
import { TAB_WIDTH_TWIPS } from './wordIndents'

export type WordFormatting = {
  resolveStyle: StyleResolver
  resolveListIndent: ListIndentResolver
}

const BODY_OUTLINE_LEVEL = 9
const COLUMN_WIDTH_TWIPS = TAB_WIDTH_TWIPS / TAB_WIDTH_COLUMNS

function isBoldHeading(text: string, runs: TextRun[]): boolean {
  const wordRuns = runs.filter((run) => /\w/.test(run.text))
  if (!wordRuns[0]?.isBold || hasBullet(text)) return false
  if (parseLabel(text)) return true
  return !isSentence(text) && wordRuns.every(({ isBold }) => isBold)
}

/** Returns undefined for an empty paragraph or a table of contents entry. */
export function createParagraphBlock(
  paragraph: XmlNode,
  runs: TextRun[],
  { resolveStyle, resolveListIndent }: WordFormatting
): DocumentBlock | undefined {
  const style = resolveStyle(
    getChildValue(findChild(paragraph, 'w:pPr'), 'w:pStyle')
  )
  const line = runs.map((run) => run.text).join('')
  const { text, indentColumns } = parseIndentedLine(line.replace(/^\n+/, ''))
  if (!text || style.isTableOfContents) return undefined

  const ownProperties = readParagraphProperties(paragraph)
  const properties = { ...style, ...ownProperties }
  const {
    outlineLevel = BODY_OUTLINE_LEVEL,
    listId,
    listLevel = 0,
  } = properties
  if (outlineLevel < BODY_OUTLINE_LEVEL)
    return { type: 'heading', text, depth: outlineLevel }

  if (listId) {
    // A list applied to the paragraph itself overrides its style's indent.
    const isOwnList = 'listId' in ownProperties || 'listLevel' in ownProperties
    const { leftIndentTwips } = isOwnList ? ownProperties : properties
    const depth = resolveListIndent(listId, listLevel, leftIndentTwips)
    return { type: 'listItem', text, depth }
  }

  const {
    leftIndentTwips = 0,
    firstLineIndentTwips = 0,
    alignment,
  } = properties
  const typedIndentTwips =
    indentColumns > INDENT_TOLERANCE_COLUMNS
      ? indentColumns * COLUMN_WIDTH_TWIPS
      : 0
  const indentTwips = leftIndentTwips + firstLineIndentTwips + typedIndentTwips
  if (indentTwips <= 0 && isBoldHeading(text, runs)) {
    const depth =
      alignment === 'center' ? CENTERED_HEADING_RANK : BOLD_HEADING_RANK
    return { type: 'boldHeading', text, depth }
  }
  return { type: 'paragraph', text, depth: indentTwips }
}
