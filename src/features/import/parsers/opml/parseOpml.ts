import { XMLParser } from 'fast-xml-parser'
import { OutlineParseError } from '../../OutlineParseError'
import {
  assertEstimatedRowCount,
  assertRowCount,
  NON_BLANK_LINE_PATTERN,
} from '../assertRowCount'
import type { ParsedRow } from '../ParsedOutline'
import { isBlankLine, removeBullet } from '../text/bullets'
import {
  findChild,
  findChildren,
  getAttribute,
  getTextContent,
  XML_PARSER_OPTIONS,
  type XmlNode,
} from '../xmlNodes'
import { assertWellFormedXml } from './assertWellFormedXml'
import { removeFormatting } from './removeFormatting'
import { createXmlError } from './xmlErrors'

const OPENING_TAG_PATTERN = /<[a-z]/gi

function parseXml(xml: string): XmlNode[] {
  assertWellFormedXml(xml)
  try {
    return new XMLParser(XML_PARSER_OPTIONS).parse(xml)
  } catch (error) {
    // The parser refuses some well-formed XML, such as an external entity,
    // and reports no position.
    throw createXmlError(xml, { msg: String(error), line: 1 })
  }
}

function readNoteLines(outline: XmlNode): string[] {
  const note = getAttribute(outline, '_note')
  if (!note) return []
  assertEstimatedRowCount(note, NON_BLANK_LINE_PATTERN)
  return note
    .split(/[\r\n\u2028]+|<br ?\/?>/)
    .map(removeFormatting)
    .filter((line) => !isBlankLine(line))
    .map(removeBullet)
}

function appendRows(
  rows: ParsedRow[],
  parent: XmlNode | undefined,
  level: number
): void {
  for (const outline of findChildren(parent, 'outline')) {
    const text = removeFormatting(getAttribute(outline, 'text') ?? '')
    if (text) rows.push({ text, level })

    const childLevel = text ? level + 1 : level
    for (const noteLine of readNoteLines(outline)) {
      rows.push({ text: noteLine, level: childLevel })
    }
    assertRowCount(rows.length)
    appendRows(rows, outline, childLevel)
  }
}

export function parseOpml(xml: string): { title: string; rows: ParsedRow[] } {
  if (!/\S/.test(xml)) throw new OutlineParseError('empty')
  if (!xml.includes('<opml')) throw new OutlineParseError('notOpml')

  assertEstimatedRowCount(xml, OPENING_TAG_PATTERN)
  const root = parseXml(xml).find((node) => 'opml' in node)
  if (!root) throw new OutlineParseError('notOpml')

  const rows: ParsedRow[] = []
  appendRows(rows, findChild(root, 'body') ?? root, 0)
  const title = getTextContent(findChild(findChild(root, 'head'), 'title'))
  return { title: removeFormatting(title), rows }
}
