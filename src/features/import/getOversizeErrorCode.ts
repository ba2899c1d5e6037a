import type { OutlineParseErrorCode } from './OutlineParseError'
import { getExtension, hasOutlineExtension } from './parsers/fileExtensions'

/** Returns the code for a file that is refused before its bytes are read. */
export function getOversizeErrorCode(fileName: string): OutlineParseErrorCode {
  const extension = getExtension(fileName)
  if (extension === 'docx') return 'wordFileTooLarge'
  if (extension === 'pdf') return 'pdf'
  // The advice to split the file would not help with a photo or a slide deck.
  const canBeOutline = extension === '' || hasOutlineExtension(fileName)
  return canBeOutline ? 'fileTooLarge' : 'unsupportedType'
}
