import type { OutlineParseErrorCode } from './OutlineParseError'
import { getExtension, hasOutlineExtension } from './parsers/fileExtensions'
import { findExtensionErrorCode } from './parsers/unsupportedTypes'

/** Returns the code for a file that is refused before its bytes are read. */
export function getOversizeErrorCode(fileName: string): OutlineParseErrorCode {
  const extension = getExtension(fileName)
  if (extension === 'docx') return 'wordFileTooLarge'
  if (extension === '' || hasOutlineExtension(fileName)) return 'fileTooLarge'
  // The advice to split the file would not help with a photo or a slide deck.
  return findExtensionErrorCode(extension) ?? 'unsupportedType'
}
