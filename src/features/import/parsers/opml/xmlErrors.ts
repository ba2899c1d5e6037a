import type { ValidationError } from 'fast-xml-parser'
import {
  OutlineParseError,
  type OutlineParseErrorCode,
} from '../../OutlineParseError'
import { truncateText } from '../cleanText'

type ValidatorError = Pick<ValidationError['err'], 'msg' | 'line'>

const MAX_EXCERPT_LENGTH = 80

function getLine(xml: string, lineNumber: number): string {
  return xml.split('\n', lineNumber)[lineNumber - 1] ?? ''
}

function createLineError(
  code: OutlineParseErrorCode,
  xml: string,
  lineNumber: number
): OutlineParseError {
  const lineText = truncateText(getLine(xml, lineNumber), MAX_EXCERPT_LENGTH)
  return new OutlineParseError(code, { lineNumber, lineText })
}

function getErrorCode(
  xml: string,
  error: ValidatorError
): OutlineParseErrorCode {
  if (/closing tag/i.test(error.msg)) return 'mismatchedTag'

  const quoteCount = getLine(xml, error.line).split('"').length - 1
  const isQuoteMissing =
    quoteCount % 2 === 1 || /open quote|without value/.test(error.msg)
  return isQuoteMissing ? 'missingQuote' : 'invalidXml'
}

export function createTruncationError(xml: string): OutlineParseError {
  return createLineError('truncated', xml, xml.trimEnd().split('\n').length)
}

export function createXmlError(
  xml: string,
  error: ValidatorError
): OutlineParseError {
  return createLineError(getErrorCode(xml, error), xml, error.line)
}
