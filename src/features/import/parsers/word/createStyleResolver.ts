import { findChildren, getAttribute, type XmlNode } from '../xmlNodes'
import {
  getChildValue,
  type ParagraphProperties,
  readParagraphProperties,
} from './paragraphProperties'
import { readRunFlag } from './readRunFlag'

type WordStyle = ParagraphProperties & {
  isBold?: boolean
  isTableOfContents?: boolean
}

export type StyleResolver = (styleId: string | undefined) => WordStyle

// Style IDs are localized, but the names of built-in styles are always English.
const HEADING_NAME_PATTERN = /^heading ?([1-9])$/i
const TABLE_OF_CONTENTS_NAME_PATTERN = /^(toc|contents) ?(\d|heading)/i

/** Returns a function that gives a style's own and inherited properties. */
export function createStyleResolver(
  styles: XmlNode | undefined
): StyleResolver {
  const nodesById = new Map(
    findChildren(styles, 'w:style').map((node) => [
      getAttribute(node, 'w:styleId'),
      node,
    ])
  )
  const stylesById = new Map<string, WordStyle>()

  function readStyle(styleId: string): WordStyle {
    const node = nodesById.get(styleId)
    const name = getChildValue(node, 'w:name') ?? styleId
    const heading = HEADING_NAME_PATTERN.exec(name)
    const baseStyle = resolveStyle(getChildValue(node, 'w:basedOn'))
    return {
      ...baseStyle,
      ...(node && readParagraphProperties(node)),
      ...(heading && { outlineLevel: Number(heading[1]) - 1 }),
      isBold: readRunFlag(node, 'w:b') ?? baseStyle.isBold,
      isTableOfContents: TABLE_OF_CONTENTS_NAME_PATTERN.test(name),
    }
  }

  function resolveStyle(styleId: string | undefined): WordStyle {
    if (styleId === undefined) return {}
    const cachedStyle = stylesById.get(styleId)
    if (cachedStyle) return cachedStyle

    // The placeholder ends the recursion when styles are based on each other.
    stylesById.set(styleId, {})
    const style = readStyle(styleId)
    stylesById.set(styleId, style)
    return style
  }

  return resolveStyle
}
