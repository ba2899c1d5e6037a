import { findChild, getAttribute, type XmlNode } from '../xmlNodes'

/** What a paragraph, a style or a list level sets. Unset keys are absent. */
export type ParagraphProperties = {
  /** 0 to 8 for headings, 9 for body text. */
  outlineLevel?: number
  /** 0 turns off the numbering of a style. */
  listId?: number
  listLevel?: number
  leftIndentTwips?: number
  /** Relative to the left indent, and negative for a hanging indent. */
  firstLineIndentTwips?: number
  alignment?: string
}

export function getChildValue(
  node: XmlNode | undefined,
  tagName: string
): string | undefined {
  return getAttribute(findChild(node, tagName), 'w:val')
}

export function parseInteger(value: string | undefined): number | undefined {
  const integer = Number.parseInt(value ?? '', 10)
  return Number.isNaN(integer) ? undefined : integer
}

/** Reads the w:pPr child of `node`. */
export function readParagraphProperties(node: XmlNode): ParagraphProperties {
  const properties = findChild(node, 'w:pPr')
  const numbering = findChild(properties, 'w:numPr')
  const indent = findChild(properties, 'w:ind')
  const readIndent = (name: string) => parseInteger(getAttribute(indent, name))
  const hangingTwips = readIndent('w:hanging')

  const values: ParagraphProperties = {
    outlineLevel: parseInteger(getChildValue(properties, 'w:outlineLvl')),
    listId: parseInteger(getChildValue(numbering, 'w:numId')),
    listLevel: parseInteger(getChildValue(numbering, 'w:ilvl')),
    leftIndentTwips: readIndent('w:left') ?? readIndent('w:start'),
    firstLineIndentTwips: hangingTwips
      ? -hangingTwips
      : readIndent('w:firstLine'),
    alignment: getChildValue(properties, 'w:jc'),
  }
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined)
  )
}
