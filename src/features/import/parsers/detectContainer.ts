import { latin1toString } from '@exodus/bytes/single-byte.js'
import { MAX_FILE_SIZE_BYTES } from '../importLimits'
import { OutlineParseError } from '../OutlineParseError'
import { getExtension } from './fileExtensions'
import {
  COMPOUND_FILE_PATTERN,
  findExtensionErrorCode,
  findSignatureErrorCode,
} from './unsupportedTypes'

const HEADER_SIZE_BYTES = 12
const ZIP_SIGNATURE = 'PK\x03\x04'
// An encrypted .docx file has this stream, whose name is stored as UTF-16.
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0')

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

  const errorCode =
    findSignatureErrorCode(header) ?? findExtensionErrorCode(extension)
  if (errorCode) throw new OutlineParseError(errorCode)
  if (extension === 'docx') throw new OutlineParseError('damagedWord')
  return 'text'
}
