import {
  findChild,
  getAttribute,
  getChildren,
  getTagName,
  getTextContent,
  type XmlNode,
} from '../xmlNodes'
import { getChildValue } from './paragraphProperties'
import { readRunFlag } from './readRunFlag'

export type TextRun = { text: string; isBold?: boolean; styleId?: string }

type ParagraphContent = { runs: TextRun[]; textBoxes: XmlNode[] }

// mc:Fallback repeats a text box for older versions of Word.
const SKIPPED_TAGS = new Set([
  'w:pPr',
  'w:rPr',
  'w:del',
  'w:moveFrom',
  'mc:Fallback',
])
const CHARACTERS_BY_TAG = new Map([
  ['w:tab', '\t'],
  ['w:ptab', '\t'],
  ['w:br', '\n'],
  ['w:cr', '\n'],
  ['w:noBreakHyphen', '-'],
])
// An equation stores a denominator or an exponent without its operator.
const OPERATORS_BY_TAG = new Map([
  ['m:den', '/'],
  ['m:sup', '^'],
])
const SYMBOL_FONT_OFFSET = 0xf000
const FIRST_WINGDINGS_ARROW = 0xf0df

/** Returns the character that cleanText translates, or '' for a pictogram. */
function readSymbol(symbol: XmlNode): string {
  const font = getAttribute(symbol, 'w:font') ?? ''
  const code = Number.parseInt(getAttribute(symbol, 'w:char') ?? '', 16)
  if (!/^Symbol$|dings/.test(font)) return String.fromCharCode(code)

  const privateUseCode = code | SYMBOL_FONT_OFFSET
  const isArrow =
    font === 'Wingdings' && privateUseCode >= FIRST_WINGDINGS_ARROW
  return font === 'Symbol' || isArrow ? String.fromCharCode(privateUseCode) : ''
}

function readText(node: XmlNode, tagName: string): string | undefined {
  if (tagName === 'w:t' || tagName === 'm:t') return getTextContent(node)
  return tagName === 'w:sym' ? readSymbol(node) : CHARACTERS_BY_TAG.get(tagName)
}

function createRun(run: XmlNode, text: string): TextRun {
  const styleId = getChildValue(findChild(run, 'w:rPr'), 'w:rStyle')
  return { text, isBold: readRunFlag(run, 'w:b'), styleId }
}

export function joinRuns(runs: TextRun[]): string {
  return runs.map(({ text }) => text).join('')
}

/** Collects the visible text of a paragraph, and the text boxes anchored in it. */
export function readParagraphContent(paragraph: XmlNode): ParagraphContent {
  const content: ParagraphContent = { runs: [], textBoxes: [] }

  function visitChildren(parent: XmlNode): void {
    if (readRunFlag(parent, 'w:vanish')) return
    for (const node of getChildren(parent)) {
      const tagName = getTagName(node)
      const text = readText(node, tagName)
      if (text !== undefined) {
        content.runs.push(createRun(parent, text))
      } else if (tagName === 'w:txbxContent') {
        content.textBoxes.push(node)
      } else if (!SKIPPED_TAGS.has(tagName)) {
        const operator = OPERATORS_BY_TAG.get(tagName)
        if (operator) content.runs.push({ text: operator })
        visitChildren(node)
      }
    }
  }

  visitChildren(paragraph)
  return content
}
