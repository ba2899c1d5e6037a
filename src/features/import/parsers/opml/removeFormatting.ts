import { decodeHTMLStrict } from 'entities/decode'
import { cleanText } from '../cleanText'
import { removeHtmlTags } from '../removeHtmlTags'
import { removeMarkdown } from './removeMarkdown'

const UNFORMATTED_PATTERN = /^[^<;*_=~`[]*$/

/**
 * Converts an OPML attribute to clean text. Workflowy stores HTML in it, with
 * a second layer of entities, and Dynalist stores Markdown.
 */
export function removeFormatting(value: string): string {
  if (UNFORMATTED_PATTERN.test(value)) return cleanText(value)
  return cleanText(removeMarkdown(decodeHTMLStrict(removeHtmlTags(value))))
}
