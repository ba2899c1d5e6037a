import { windows1252toString } from '@exodus/bytes/single-byte.js'
import { cleanText } from '../cleanText'
import { removeHtmlTags } from '../removeHtmlTags'
import { removeMarkdown } from './removeMarkdown'

const HTML_ENTITY_PATTERN = /&(?:amp|lt|gt|quot|apos|#39|nbsp);/g
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
  '&nbsp;': ' ',
}
const C1_CONTROL_PATTERN = /[\u0080-\u009f]/g
const FORMATTING_PATTERN = /[<*_=~`[\u0080-\u009f]|&\S/

/** As in HTML, a reference such as &#146; means a Windows-1252 character. */
function decodeC1Control(character: string): string {
  return windows1252toString(Uint8Array.of(character.charCodeAt(0)))
}

/**
 * Converts an OPML attribute to clean text. Workflowy stores HTML in it, with
 * a second layer of entities, and Dynalist stores Markdown.
 */
export function removeFormatting(value: string): string {
  if (!FORMATTING_PATTERN.test(value)) return cleanText(value)
  const text = removeHtmlTags(value)
    .replace(HTML_ENTITY_PATTERN, (entity) => HTML_ENTITIES[entity])
    .replace(C1_CONTROL_PATTERN, decodeC1Control)
  return cleanText(removeMarkdown(text))
}
