import type { OutlineParseErrorCode } from './OutlineParseError'

/** Returns the code for a file that is refused before its bytes are read. */
export function getOversizeErrorCode(fileName: string): OutlineParseErrorCode {
  if (/\.docx$/i.test(fileName)) return 'wordFileTooLarge'
  return /\.pdf$/i.test(fileName) ? 'pdf' : 'fileTooLarge'
}
