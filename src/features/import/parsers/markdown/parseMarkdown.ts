import MarkdownIt, { type Env, type Token } from 'markdown-it'
import { MAX_ROW_COUNT } from '../../importLimits'
import {
  assertEstimatedRowCount,
  assertMatchCount,
  NON_BLANK_LINE_PATTERN,
} from '../assertRowCount'
import { BOLD_HEADING_RANK, isSentence } from '../boldHeadings'
import { cleanText } from '../cleanText'
import { joinTableCells } from '../joinTableCells'
import { type DocumentBlock, nestDocumentBlocks } from '../nestDocumentBlocks'
import type { ParsedRow } from '../ParsedOutline'
import {
  INDENT_TOLERANCE_COLUMNS,
  type IndentedLine,
  parseIndentedLine,
  TAB_WIDTH_COLUMNS,
} from '../text/parseIndentedLine'
import { readInlineText } from './readInlineText'
import { removeMetadata } from './removeMetadata'
import { splitParagraph } from './splitParagraph'

const BOLD_LINE_PATTERN = /^(\*{2,3}[^*]+\*{2,3}|_{2,3}[^_]+_{2,3}):?$/
const HEADING_OR_ITEM_PATTERN = /^[ \t]*(?:[-*+]|#{1,6}) [*_]*\w/gm
// markdown-it drops deeper content, and each list level nests two tokens.
const MAX_TOKEN_NESTING = 250

// Inline markup is parsed row by row, after paragraphs are split into rows.
const blockParser = new MarkdownIt({ maxNesting: MAX_TOKEN_NESTING }).disable(
  'inline'
)

function createParagraphs(
  lines: IndentedLine[],
  indentColumns: number,
  env: Env
): DocumentBlock[] {
  return lines.map((line) => ({
    type: 'paragraph',
    text: readInlineText(line.text, env),
    depth: indentColumns + line.indentColumns,
  }))
}

function readTableRow(tokens: Token[], openIndex: number, env: Env): string {
  const cells: string[] = []
  for (let index = openIndex; tokens[index].type !== 'tr_close'; index += 1) {
    if (tokens[index].type !== 'inline') continue
    cells.push(readInlineText(cleanText(tokens[index].content), env))
  }
  return joinTableCells(cells)
}

function readParagraph(
  tokens: Token[],
  openIndex: number,
  listDepth: number,
  env: Env
): DocumentBlock[] {
  const indentColumns = listDepth * TAB_WIDTH_COLUMNS
  const lines = splitParagraph(tokens[openIndex + 1].content, listDepth > 0)
  const blocks = createParagraphs(lines, indentColumns, env)
  const [{ text }, ...otherBlocks] = blocks

  if (tokens[openIndex - 1]?.type === 'list_item_open') {
    const depth = indentColumns - TAB_WIDTH_COLUMNS
    return [{ type: 'listItem', text, depth }, ...otherBlocks]
  }
  const isBoldHeading =
    tokens[openIndex].level === 0 &&
    BOLD_LINE_PATTERN.test(lines[0].text) &&
    !isSentence(text)
  return isBoldHeading
    ? [{ type: 'boldHeading', text, depth: BOLD_HEADING_RANK }, ...otherBlocks]
    : blocks
}

/** Returns the blocks that start at `tokens[index]`. */
function readBlocks(
  tokens: Token[],
  index: number,
  listDepth: number,
  env: Env
): DocumentBlock[] {
  const token = tokens[index]
  const indentColumns = listDepth * TAB_WIDTH_COLUMNS

  if (token.type === 'heading_open' && listDepth === 0) {
    const text = readInlineText(cleanText(tokens[index + 1].content), env)
    return [{ type: 'heading', text, depth: Number(token.tag.slice(1)) }]
  }
  if (token.type === 'heading_open' || token.type === 'paragraph_open') {
    return readParagraph(tokens, index, listDepth, env)
  }
  if (token.type === 'fence' || token.type === 'code_block') {
    const lines = token.content.split('\n').map(parseIndentedLine)
    const removedColumns = token.type === 'code_block' ? TAB_WIDTH_COLUMNS : 0
    return createParagraphs(lines, indentColumns + removedColumns, env)
  }
  if (token.type === 'tr_open') {
    const text = readTableRow(tokens, index, env)
    return [{ type: 'listItem', text, depth: indentColumns }]
  }
  return []
}

export function parseMarkdown(markdown: string): ParsedRow[] {
  assertEstimatedRowCount(markdown, NON_BLANK_LINE_PATTERN)
  const env: Env = {}
  // CommonMark would turn NUL into a visible replacement character.
  const source = removeMetadata(markdown).replaceAll('\0', '')
  assertMatchCount(source, HEADING_OR_ITEM_PATTERN, MAX_ROW_COUNT)
  const tokens = blockParser.parse(source, env)

  let listDepth = 0
  const blocks = tokens.flatMap((token, index) => {
    if (token.tag === 'li') listDepth += token.nesting
    return readBlocks(tokens, index, listDepth, env)
  })
  return nestDocumentBlocks(blocks, INDENT_TOLERANCE_COLUMNS)
}
