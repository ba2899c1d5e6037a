import { findChild, getAttribute, type XmlNode } from '../xmlNodes'

/** Reads an on/off property of a run or a style. Undefined means inherited. */
export function readRunFlag(
  node: XmlNode | undefined,
  tagName: string
): boolean | undefined {
  const property = findChild(findChild(node, 'w:rPr'), tagName)
  if (!property) return undefined
  return !/^(0|false|off)$/.test(getAttribute(property, 'w:val') ?? '')
}
