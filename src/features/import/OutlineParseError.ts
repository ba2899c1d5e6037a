export type OutlineParseErrorCode =
  | 'empty'
  | 'fileTooLarge'
  | 'wordFileTooLarge'
  | 'tooManyRows'
  | 'pdf'
  | 'legacyWord'
  | 'richText'
  | 'image'
  | 'passwordProtected'
  | 'unsupportedType'
  | 'notOpml'
  | 'damagedWord'
  // The remaining codes carry lineNumber and lineText.
  | 'missingQuote'
  | 'mismatchedTag'
  | 'truncated'
  | 'invalidXml'

type ErrorLocation = { lineNumber: number; lineText: string }

/** The reason that a file is not an outline. Screens translate `code`. */
export class OutlineParseError extends Error {
  readonly code: OutlineParseErrorCode
  /** One-based. */
  readonly lineNumber?: number
  /** A short excerpt of the line at `lineNumber`. */
  readonly lineText?: string

  constructor(code: OutlineParseErrorCode, location?: ErrorLocation) {
    const suffix = location ? ` at line ${location.lineNumber}` : ''
    super(`Outline parsing failed with code ${code}${suffix}`)
    this.name = 'OutlineParseError'
    this.code = code
    this.lineNumber = location?.lineNumber
    this.lineText = location?.lineText
  }
}
