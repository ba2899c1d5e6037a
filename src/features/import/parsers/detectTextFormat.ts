import { OutlineParseError } from '../OutlineParseError'
import { getExtensionFormat } from './fileExtensions'
import type { OutlineFormat } from './ParsedOutline'

const SAMPLE_LENGTH = 4096
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu
// About a tenth of compressed data decodes to control characters. Text pasted
// from a PDF has a few.
const MAX_CONTROL_RATIO = 0.03
const MAX_STRAY_CONTROL_COUNT = 2
const OPML_PATTERN = /^\s*(<[?!][^]*)?<opml[\s>]/
const MARKUP_OR_JSON_PATTERN = /^\s*(<[?!a-z]|\{\s*"|\[\s*[{"])/i
const MARKDOWN_PATTERN = /^#{1,6} \S|\*\*\w[^*\n]*\*\*|\]\(https?:/m

function isBinaryData(sample: string): boolean {
  const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0
  return (
    controlCount > MAX_STRAY_CONTROL_COUNT + sample.length * MAX_CONTROL_RATIO
  )
}

export function detectTextFormat(
  fileName: string,
  text: string
): Exclude<OutlineFormat, 'docx'> {
  const sample = text.slice(0, SAMPLE_LENGTH)
  if (isBinaryData(sample)) throw new OutlineParseError('unsupportedType')
  // Outliners offer OPML for copying, and editors then save it as .txt.
  if (OPML_PATTERN.test(sample)) return 'opml'

  const extensionFormat = getExtensionFormat(fileName)
  if (extensionFormat && extensionFormat !== 'docx') return extensionFormat

  if (MARKUP_OR_JSON_PATTERN.test(sample)) {
    throw new OutlineParseError('unsupportedType')
  }
  return MARKDOWN_PATTERN.test(sample) ? 'md' : 'txt'
}
