import { OutlineParseError } from '../OutlineParseError'
import { getExtensionFormat } from './fileExtensions'
import type { OutlineFormat } from './ParsedOutline'

const SAMPLE_LENGTH = 4096
const OPML_PATTERN = /^\s*(<[?!][^]*)?<opml[\s>]/
const MARKUP_OR_JSON_PATTERN = /^\s*(<[?!a-z]|\{\s*"|\[\s*[{"])/i
const MARKDOWN_PATTERN = /^#{1,6} \S|\*\*\w[^*\n]*\*\*|\]\(https?:/m

export function detectTextFormat(
  fileName: string,
  text: string
): Exclude<OutlineFormat, 'docx'> {
  const sample = text.slice(0, SAMPLE_LENGTH)
  // Outliners offer OPML for copying, and editors then save it as .txt.
  if (OPML_PATTERN.test(sample)) return 'opml'

  const extensionFormat = getExtensionFormat(fileName)
  if (extensionFormat && extensionFormat !== 'docx') return extensionFormat

  if (MARKUP_OR_JSON_PATTERN.test(sample)) {
    throw new OutlineParseError('unsupportedType')
  }
  return MARKDOWN_PATTERN.test(sample) ? 'md' : 'txt'
}
