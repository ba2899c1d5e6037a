import { findChildren, getAttribute, type XmlNode } from '../xmlNodes'
import {
  getChildValue,
  parseInteger,
  readParagraphProperties,
} from './paragraphProperties'
import { MIN_CHILD_OFFSET_TWIPS, TAB_WIDTH_TWIPS } from './wordIndents'

export type ListIndentResolver = (
  listId: number,
  listLevel: number,
  ownIndentTwips: number | undefined
) => number

function getLevelKey(
  listId: number | undefined,
  listLevel: number | undefined
): string {
  return `${listId}:${listLevel}`
}

function readDefinedIndents(
  numbering: XmlNode | undefined
): Map<string, number> {
  const definitionsById = new Map(
    findChildren(numbering, 'w:abstractNum').map((node) => [
      getAttribute(node, 'w:abstractNumId'),
      node,
    ])
  )
  const indents = new Map<string, number>()
  for (const list of findChildren(numbering, 'w:num')) {
    const listId = parseInteger(getAttribute(list, 'w:numId'))
    const definition = definitionsById.get(
      getChildValue(list, 'w:abstractNumId')
    )
    const levels = [definition, ...findChildren(list, 'w:lvlOverride')].flatMap(
      (node) => findChildren(node, 'w:lvl')
    )
    for (const level of levels) {
      const key = getLevelKey(
        listId,
        parseInteger(getAttribute(level, 'w:ilvl'))
      )
      const { leftIndentTwips } = readParagraphProperties(level)
      if (leftIndentTwips !== undefined) indents.set(key, leftIndentTwips)
    }
  }
  return indents
}

/**
 * Returns a function that gives a list item's indent in twips. Call it in
 * document order: it keeps each item right of its parent in the same list.
 */
export function createListIndentResolver(
  numbering: XmlNode | undefined
): ListIndentResolver {
  const definedIndents = readDefinedIndents(numbering)
  const latestIndents = new Map<string, number>()

  return (listId, listLevel, ownIndentTwips) => {
    const key = getLevelKey(listId, listLevel)
    const parentIndent =
      latestIndents.get(getLevelKey(listId, listLevel - 1)) ?? -Infinity
    const indent = Math.max(
      ownIndentTwips ??
        definedIndents.get(key) ??
        (listLevel + 1) * TAB_WIDTH_TWIPS,
      parentIndent + MIN_CHILD_OFFSET_TWIPS
    )
    latestIndents.set(key, indent)
    return indent
  }
}
