import type { OutlineParseErrorCode } from '../OutlineParseError'

type UnsupportedType = {
  code: OutlineParseErrorCode
  signaturePattern: RegExp
  extensionPattern: RegExp
}

/** Word uses this container for .doc files and for encrypted .docx files. */
export const COMPOUND_FILE_PATTERN = /^\xd0\xcf.\xe0/

const UNSUPPORTED_TYPES: UnsupportedType[] = [
  { code: 'pdf', signaturePattern: /^\s*%PDF-/, extensionPattern: /^pdf$/ },
  {
    code: 'legacyWord',
    signaturePattern: COMPOUND_FILE_PATTERN,
    extensionPattern: /^doc$/,
  },
  {
    code: 'richText',
    signaturePattern: /^\{\\rtf/,
    extensionPattern: /^rtfd?$/,
  },
  {
    code: 'image',
    signaturePattern:
      /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avi))/s,
    extensionPattern: /^(png|jpe?g|gif|hei[cf]|webp|tiff?|bmp|svg)$/,
  },
]

/** `header` is the start of a file, with one character for each byte. */
export function findSignatureErrorCode(
  header: string
): OutlineParseErrorCode | undefined {
  return UNSUPPORTED_TYPES.find(({ signaturePattern }) =>
    signaturePattern.test(header)
  )?.code
}

export function findExtensionErrorCode(
  extension: string
): OutlineParseErrorCode | undefined {
  return UNSUPPORTED_TYPES.find(({ extensionPattern }) =>
    extensionPattern.test(extension)
  )?.code
}
