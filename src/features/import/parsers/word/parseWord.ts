import {
  type DocumentBlock,
  isHeading,
  nestDocumentBlocks,
} from '../nestDocumentBlocks'
import type { ParsedRow } from '../ParsedOutline'
import { findChild, getChildren, getTagName, type XmlNode } from '../xmlNodes'
import { createListIndentResolver } from './createListIndentResolver'
import {
  createParagraphBlock,
  type WordFormatting,
} from './createParagraphBlock'
import { createStyleResolver } from './createStyleResolver'
import { alignCell, flattenTableRow, indentBlocks } from './flattenTableRow'
import { getChildValue } from './paragraphProperties'
import { joinRuns, readParagraphContent } from './readParagraphContent'
import { readWordParts } from './readWordParts'
import { splitAtLineBreaks } from './splitAtLineBreaks'
import { INDENT_TOLERANCE_TWIPS } from './wordIndents'

const WRAPPER_TAGS = new Set([
  'w:sdt',
  'w:sdtContent',
  'w:customXml',
  'w:ins',
  'w:moveTo',
])

function isTableOfContents(node: XmlNode): boolean {
  const part = findChild(findChild(node, 'w:sdtPr'), 'w:docPartObj')
  return getChildValue(part, 'w:docPartGallery') === 'Table of Contents'
}

/** Returns the children of `parent`, with content controls unwrapped. */
function getContentNodes(parent: XmlNode | undefined): XmlNode[] {
  return getChildren(parent).flatMap((node) => {
    if (!WRAPPER_TAGS.has(getTagName(node))) return [node]
    return isTableOfContents(node) ? [] : getContentNodes(node)
  })
}

function readTable(
  table: XmlNode,
  formatting: WordFormatting
): DocumentBlock[] {
  const rows = getContentNodes(table).filter((node) => 'w:tr' in node)
  return rows.flatMap((row) => {
    const cells = getContentNodes(row).filter((node) => 'w:tc' in node)
    return flattenTableRow(cells.map((cell) => readBlocks(cell, formatting)))
  })
}

/**
 * Reads the document body, a table cell or a text box. Tables and text boxes
 * take the indent of the next paragraph, so they never become its parent.
 */
function readBlocks(
  container: XmlNode | undefined,
  formatting: WordFormatting
): DocumentBlock[] {
  const groups: DocumentBlock[][] = []
  let pendingGroups: DocumentBlock[][] = []

  for (const node of getContentNodes(container)) {
    if ('w:tbl' in node) pendingGroups.push(readTable(node, formatting))
    if (!('w:p' in node)) continue

    const { runs, textBoxes } = readParagraphContent(node)
    const block = createParagraphBlock(node, runs, formatting)
    if (block) {
      const indentTwips = isHeading(block) ? 0 : block.depth
      const lines = isHeading(block)
        ? [block]
        : splitAtLineBreaks(block, joinRuns(runs))
      groups.push(indentBlocks(pendingGroups.flat(), indentTwips), lines)
      pendingGroups = []
    }
    for (const textBox of textBoxes) {
      pendingGroups.push(alignCell(readBlocks(textBox, formatting), 0))
    }
  }
  return [...groups, ...pendingGroups].flat()
}

export function parseWord(bytes: Uint8Array): ParsedRow[] {
  const { document, styles, numbering } = readWordParts(bytes)
  const blocks = readBlocks(findChild(document, 'w:body'), {
    resolveStyle: createStyleResolver(styles),
    resolveListIndent: createListIndentResolver(numbering),
  })
  return nestDocumentBlocks(blocks, INDENT_TOLERANCE_TWIPS)
}
