import { latin1toString } from '@exodus/bytes/single-byte.js'
import { MAX_FILE_SIZE_BYTES } from '../importLimits'
import {
  OutlineParseError,
  type OutlineParseErrorCode,
} from '../OutlineParseError'
import { getExtension } from './fileExtensions'

type UnsupportedType = {
  code: OutlineParseErrorCode
  signaturePattern: RegExp
  extensionPattern: RegExp
}

const HEADER_SIZE_BYTES = 12
const ZIP_SIGNATURE = 'PK\x03\x04'
// Word uses the compound file format for .doc files and for encrypted .docx
// files. Only the latter have this stream, whose name is stored as UTF-16.
const COMPOUND_FILE_PATTERN = /^\xd0\xcf.\xe0/
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0')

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

// The content of these files would pass for a Word file or for plain text.
const OTHER_DOCUMENT_EXTENSION_PATTERN =
  /^(pages|numbers|key|od[pst]|xlsx?|pptx?|epub|ooutline|[ct]sv|json|html?)$/

function isEncryptedWordFile(bytes: Uint8Array): boolean {
  const content = latin1toString(bytes.subarray(0, MAX_FILE_SIZE_BYTES))
  return content.includes(ENCRYPTED_STREAM_NAME)
}

/** Tells a ZIP archive from text, and throws for any other known file type. */
export function detectContainer(
  fileName: string,
  bytes: Uint8Array
): 'zip' | 'text' {
  if (bytes.length === 0) throw new OutlineParseError('empty')

  const extension = getExtension(fileName)
  if (OTHER_DOCUMENT_EXTENSION_PATTERN.test(extension)) {
    throw new OutlineParseError('unsupportedType')
  }

  const header = latin1toString(bytes.subarray(0, HEADER_SIZE_BYTES))
  if (header.startsWith(ZIP_SIGNATURE)) return 'zip'
  if (COMPOUND_FILE_PATTERN.test(header) && isEncryptedWordFile(bytes)) {
    throw new OutlineParseError('passwordProtected')
  }

  const unsupportedType =
    UNSUPPORTED_TYPES.find((type) => type.signaturePattern.test(header)) ??
    UNSUPPORTED_TYPES.find((type) => type.extensionPattern.test(extension))
  if (unsupportedType) throw new OutlineParseError(unsupportedType.code)
  if (extension === 'docx') throw new OutlineParseError('damagedWord')
  return 'text'
}
