import './textDecoderPolyfill'

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { detect } from 'jschardet'

import { OutlineParseError } from '../OutlineParseError'

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252']

/** Decodes `bytes` and converts CRLF and CR line endings to LF. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding, mimeType } = detect(bytes, { detectEncodings: ENCODINGS })
  if (encoding === null) {
    const isImage = mimeType?.startsWith('image/')
    throw new OutlineParseError(isImage ? 'image' : 'unsupportedType')
  }
  return legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n')
}
