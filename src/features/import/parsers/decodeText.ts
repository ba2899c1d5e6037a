import './textDecoderPolyfill'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { chardet } from 'jschardet'
import { MAX_FILE_SIZE_BYTES } from '../importLimits'

const ENCODINGS = ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252']
// jschardet has no option to skip file signatures, and takes "BMW v. Gore" for
// a bitmap. Two leading spaces hide a signature and keep UTF-16 aligned.
const PADDING_BYTES = Uint8Array.of(0x20, 0x20)

/** Decodes `bytes` and converts CRLF and CR line endings to LF. */
export function decodeText(bytes: Uint8Array): string {
  const detector = new chardet.UniversalDetector({
    includeEncodings: ENCODINGS,
    maxBytes: MAX_FILE_SIZE_BYTES + PADDING_BYTES.length,
  })
  detector.feed(PADDING_BYTES)
  detector.feed(bytes)
  const { encoding } = detector.close()
  // jschardet writes utf-16-le where the Encoding Standard writes utf-16le.
  const label = encoding?.replace('16-', '16')
  return legacyHookDecode(bytes, label).replace(/\r\n?/g, '\n')
}
