import { strToU8, zipSync } from 'fflate'
import { escapeXml } from './escapeXml'

type WordDefinitions = { styles?: string; numbering?: string }

function buildPart(rootName: string, content: string): Uint8Array {
  const namespace =
    'http://schemas.openxmlformats.org/wordprocessingml/2006/main'
  return strToU8(
    `<?xml version="1.0" encoding="UTF-8"?>\r\n<w:${rootName} xmlns:w="${namespace}">${content}</w:${rootName}>`
  )
}

export function buildRun(text: string, properties = ''): string {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`
}

export function buildParagraphFromRuns(
  runs: string[],
  properties = ''
): string {
  return `<w:p><w:pPr>${properties}</w:pPr>${runs.join('')}</w:p>`
}

export function buildParagraph(text: string, properties = ''): string {
  return buildParagraphFromRuns([buildRun(text)], properties)
}

export function buildStyledParagraph(text: string, styleId: string): string {
  return buildParagraph(text, `<w:pStyle w:val="${styleId}"/>`)
}

export function buildBoldParagraph(text: string, properties = ''): string {
  return buildParagraphFromRuns([buildRun(text, '<w:b/>')], properties)
}

export function buildListItem(
  text: string,
  level: number,
  listId = 1,
  properties = ''
): string {
  return buildParagraph(
    text,
    `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>${properties}`
  )
}

/** Each cell is the XML of its paragraphs. */
export function buildTable(rows: string[][]): string {
  const rowElements = rows.map(
    (cells) =>
      `<w:tr>${cells.map((cell) => `<w:tc>${cell}</w:tc>`).join('')}</w:tr>`
  )
  return `<w:tbl>${rowElements.join('')}</w:tbl>`
}

export function buildWordFile(
  bodyElements: string[],
  { styles, numbering }: WordDefinitions = {}
): Uint8Array {
  return zipSync({
    'word/document.xml': buildPart(
      'document',
      `<w:body>${bodyElements.join('')}</w:body>`
    ),
    ...(styles && { 'word/styles.xml': buildPart('styles', styles) }),
    ...(numbering && {
      'word/numbering.xml': buildPart('numbering', numbering),
    }),
  })
}
