import './textDecoderPolyfill'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { chardet } from 'jschardet'

const ENCODINGS = ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252']
const SAMPLE_SIZE_BYTES = 64 * 1024
const MAX_ASCII_BYTE = 0x7f
// jschardet has no option to skip file signatures, and takes "BMW v. Gore" for
// a bitmap. Two leading spaces hide a signature and keep UTF-16 aligned.
const PADDING_BYTES = Uint8Array.of(0x20, 0x20)

/** Decodes `bytes` and converts CRLF and CR line endings to LF. */
export function decodeText(bytes: Uint8Array): string {
  const detector = new chardet.UniversalDetector({
    includeEncodings: ENCODINGS,
    // Leading ASCII says nothing about the encoding, however long it is.
    maxBytes:
      bytes.findIndex((byte) => byte > MAX_ASCII_BYTE) + SAMPLE_SIZE_BYTES,
  })
  detector.feed(PADDING_BYTES)
  detector.feed(bytes)
  const { encoding } = detector.close()
  // jschardet writes utf-16-le where the Encoding Standard writes utf-16le.
  const label = encoding?.replace('16-', '16')
  return legacyHookDecode(bytes, label)
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
}
