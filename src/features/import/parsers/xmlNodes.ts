import { decodeHTMLStrict } from 'entities/decode'
import type { X2jOptions } from 'fast-xml-parser'

/**
 * A node of fast-xml-parser's ordered output. An element holds its children
 * under its tag name and its attributes under ":@".
 */
export type XmlNode = Record<string, unknown>

export const XML_PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  // Unlike the default decoder, this one knows every HTML entity, such as &pi;,
  // and expands none that a file declares for itself.
  entityDecoder: {
    decode: decodeHTMLStrict,
    addInputEntities: () => {},
    reset: () => {},
    setExternalEntities: () => {},
    setXmlVersion: () => {},
  },
  ignorePiTags: true,
  maxNestedTags: 1000,
  // Skips building a path string for each node.
  jPath: false,
}

export function getTagName(node: XmlNode): string {
  return Object.keys(node)[0]
}

export function getChildren(node: XmlNode | undefined): XmlNode[] {
  const children = node?.[getTagName(node)]
  return Array.isArray(children) ? children : []
}

export function findChild(
  node: XmlNode | undefined,
  tagName: string
): XmlNode | undefined {
  return getChildren(node).find((child) => tagName in child)
}

export function findChildren(
  node: XmlNode | undefined,
  tagName: string
): XmlNode[] {
  return getChildren(node).filter((child) => tagName in child)
}

export function getAttribute(
  node: XmlNode | undefined,
  name: string
): string | undefined {
  const attributes = node?.[':@'] as Record<string, string> | undefined
  return attributes?.[name]
}

export function getTextContent(node: XmlNode | undefined): string {
  return getChildren(node)
    .map((child) => child['#text'] ?? getTextContent(child))
    .join('')
}
