import {
  findChild,
  getAttribute,
  getChildren,
  getTagName,
  getTextContent,
  type XmlNode,
} from '../xmlNodes'

export type TextRun = { text: string; isBold: boolean }

export type ParagraphContent = { runs: TextRun[]; textBoxes: XmlNode[] }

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
const SYMBOL_FONT_OFFSET = 0xf000
const FIRST_WINGDINGS_ARROW = 0xf0df

function isPropertyEnabled(run: XmlNode, tagName: string): boolean {
  const property = findChild(findChild(run, 'w:rPr'), tagName)
  if (!property) return false
  return !/^(0|false|off)$/.test(getAttribute(property, 'w:val') ?? '')
}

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

/** Collects the visible text of a paragraph, and the text boxes anchored in it. */
export function readParagraphContent(paragraph: XmlNode): ParagraphContent {
  const content: ParagraphContent = { runs: [], textBoxes: [] }

  function visitChildren(parent: XmlNode) {
    if (isPropertyEnabled(parent, 'w:vanish')) return
    for (const node of getChildren(parent)) {
      const tagName = getTagName(node)
      const text = readText(node, tagName)
      if (text !== undefined) {
        content.runs.push({ text, isBold: isPropertyEnabled(parent, 'w:b') })
      } else if (tagName === 'w:txbxContent') {
        content.textBoxes.push(node)
      } else if (!SKIPPED_TAGS.has(tagName)) {
        visitChildren(node)
      }
    }
  }

  visitChildren(paragraph)
  return content
}
