import {
  BOLD_HEADING_RANK,
  CENTERED_HEADING_RANK,
  isSentence,
} from '../boldHeadings'
import type { DocumentBlock } from '../nestDocumentBlocks'
import { hasBullet } from '../text/bullets'
import { parseIndentedLine } from '../text/parseIndentedLine'
import { parseLabel } from '../text/parseLabel'
import { findChild, type XmlNode } from '../xmlNodes'
import type { ListIndentResolver } from './createListIndentResolver'
import type { StyleResolver } from './createStyleResolver'
import { getChildValue, readParagraphProperties } from './paragraphProperties'
import { joinRuns, type TextRun } from './readParagraphContent'
import { convertColumnsToTwips } from './wordIndents'

export type WordFormatting = {
  resolveStyle: StyleResolver
  resolveListIndent: ListIndentResolver
}

const BODY_OUTLINE_LEVEL = 9

function isBoldHeading(
  text: string,
  runs: TextRun[],
  isBold: (run: TextRun) => boolean
): boolean {
  const wordRuns = runs.filter((run) => /\w/.test(run.text))
  if (wordRuns.length === 0 || !isBold(wordRuns[0]) || hasBullet(text)) {
    return false
  }
  if (parseLabel(text)) return true
  return !isSentence(text) && wordRuns.every(isBold)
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
  const line = joinRuns(runs)
  const { text, indentColumns } = parseIndentedLine(line.replace(/^\n+/, ''))
  if (!text || style.isTableOfContents) return undefined

  const ownProperties = readParagraphProperties(paragraph)
  const properties = { ...style, ...ownProperties }
  const {
    outlineLevel = BODY_OUTLINE_LEVEL,
    listId,
    listLevel = 0,
  } = properties
  if (outlineLevel < BODY_OUTLINE_LEVEL) {
    return { type: 'heading', text, depth: outlineLevel }
  }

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
  const indentTwips =
    leftIndentTwips +
    firstLineIndentTwips +
    convertColumnsToTwips(indentColumns)
  const isBold = (run: TextRun): boolean =>
    run.isBold ?? resolveStyle(run.styleId).isBold ?? style.isBold ?? false
  if (indentTwips <= 0 && isBoldHeading(text, runs, isBold)) {
    const depth =
      alignment === 'center' ? CENTERED_HEADING_RANK : BOLD_HEADING_RANK
    return { type: 'boldHeading', text, depth }
  }
  return { type: 'paragraph', text, depth: indentTwips }
}
