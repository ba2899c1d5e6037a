import type { ValidationError } from 'fast-xml-parser'
import {
  OutlineParseError,
  type OutlineParseErrorCode,
} from '../../OutlineParseError'
import { truncateText } from '../cleanText'

type XmlFault = Pick<ValidationError['err'], 'msg' | 'line'>

const MAX_EXCERPT_LENGTH = 80

export function createXmlError(
  xml: string,
  fault: XmlFault
): OutlineParseError {
  const lines = xml.trimEnd().split('\n')

  function createError(code: OutlineParseErrorCode, lineNumber: number) {
    const lineText = truncateText(
      lines[lineNumber - 1] ?? '',
      MAX_EXCERPT_LENGTH
    )
    return new OutlineParseError(code, { lineNumber, lineText })
  }

  // The validator reports line 1 for a file that ends early.
  if (!/<\/opml\s*>/.test(xml)) return createError('truncated', lines.length)
  if (/closing tag/i.test(fault.msg))
    return createError('mismatchedTag', fault.line)

  const quoteCount = (lines[fault.line - 1] ?? '').split('"').length - 1
  const isQuoteMissing =
    quoteCount % 2 === 1 || /open quote|without value/.test(fault.msg)
  return createError(isQuoteMissing ? 'missingQuote' : 'invalidXml', fault.line)
}
