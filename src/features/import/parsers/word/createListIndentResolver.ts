import { findChildren, getAttribute, type XmlNode } from '../xmlNodes'
import {
  getChildValue,
  parseInteger,
  readParagraphProperties,
} from './paragraphProperties'

export type ListIndentResolver = (listId: number, listLevel: number) => number

export const TAB_WIDTH_TWIPS = 720
const LIST_LEVEL_COUNT = 9

/** Each level is indented past the previous one, even if the list is not. */
function readLevelIndents(levelNodes: XmlNode[]): number[] {
  const indents: number[] = []
  for (let level = 0; level < LIST_LEVEL_COUNT; level += 1) {
    const node = levelNodes.find(
      (levelNode) => getAttribute(levelNode, 'w:ilvl') === String(level)
    )
    const indent = node && readParagraphProperties(node).leftIndentTwips
    const previousIndent = indents.at(-1) ?? 0
    const isUsable =
      indent !== undefined && (level === 0 || indent > previousIndent)
    indents.push(isUsable ? indent : previousIndent + TAB_WIDTH_TWIPS)
  }
  return indents
}

/** Returns a function that gives the left indent of a list level in twips. */
export function createListIndentResolver(
  numbering: XmlNode | undefined
): ListIndentResolver {
  const definitionsById = new Map(
    findChildren(numbering, 'w:abstractNum').map((node) => [
      getAttribute(node, 'w:abstractNumId'),
      node,
    ])
  )
  const indentsByListId = new Map(
    findChildren(numbering, 'w:num').map((list) => {
      const definition = definitionsById.get(
        getChildValue(list, 'w:abstractNumId')
      )
      const levelNodes = [
        ...findChildren(list, 'w:lvlOverride'),
        definition,
      ].flatMap((node) => findChildren(node, 'w:lvl'))
      return [
        parseInteger(getAttribute(list, 'w:numId')),
        readLevelIndents(levelNodes),
      ]
    })
  )
  return (listId, listLevel) =>
    indentsByListId.get(listId)?.[listLevel] ??
    (listLevel + 1) * TAB_WIDTH_TWIPS
}
