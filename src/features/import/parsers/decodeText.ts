import './textDecoderPolyfill'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { chardet } from 'jschardet'

const ENCODINGS = ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252']
const SAMPLE_SIZE_BYTES = 64 * 1024
const MAX_ASCII_BYTE = 0x7f

/** Decodes `bytes` and converts CRLF and CR line endings to LF. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    // Leading ASCII says nothing about the encoding, however long it is.
    maxBytes:
      bytes.findIndex((byte) => byte > MAX_ASCII_BYTE) + SAMPLE_SIZE_BYTES,
  })
  // jschardet writes utf-16-le where the Encoding Standard writes utf-16le.
  const label = encoding?.replace('16-', '16')
  return legacyHookDecode(bytes, label).replace(/\r\n?/g, '\n')
}
