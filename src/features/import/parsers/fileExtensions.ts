import type { OutlineFormat } from './ParsedOutline'

// Requiring a letter keeps the end of "Chapter 2.1" and "Smith v. Jones".
const EXTENSION_PATTERN = /\.([a-z][a-z\d]{0,7})$/i

const FORMATS_BY_EXTENSION = new Map<string, OutlineFormat>([
  ['opml', 'opml'],
  ['txt', 'txt'],
  ['md', 'md'],
  ['markdown', 'md'],
  ['docx', 'docx'],
])

/** Returns the lowercase extension without its period, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? ''
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '')
}

export function getExtensionFormat(
  fileName: string
): OutlineFormat | undefined {
  return FORMATS_BY_EXTENSION.get(getExtension(fileName))
}

export function hasOutlineExtension(fileName: string): boolean {
  return getExtensionFormat(fileName) !== undefined
}
