import { windows1252toString } from '@exodus/bytes/single-byte.js'

import { cleanText } from '../cleanText'

// Only known tags with name=value attributes match, so "B < PL" and
// "<insert date>" stay.
const ATTRIBUTES = String.raw`(?:\s+[\w-]+=[^<>]*|\s*/?)`
const INLINE_TAG_PATTERN = new RegExp(
  `</?(?:a|b|i|u|s|em|strong|span|font|mark|code|del|ins|strike|small|sub|sup|time|mention)${ATTRIBUTES}>`,
  'gi'
)
// Case-sensitive, because "<P>" is more likely the plaintiff.
const BLOCK_TAG_PATTERN = new RegExp(
  `</?(?:br|hr|p|div|ul|ol|li|h[1-6]|blockquote|pre|img)${ATTRIBUTES}>`,
  'g'
)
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
const MARKDOWN_EMPHASIS_PATTERN = /(\*\*|__|==|~~)([^\s*_=~][^*_=~]*)\1/g
const MARKDOWN_LINK_PATTERN = /!?\[([^[\]]*)\]\(https?:[^\s()]*\)/g
const C1_CONTROL_PATTERN = /[\u0080-\u009f]/g
const FORMATTING_PATTERN = /[<*_=~[\u0080-\u009f]|&\S/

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
  return cleanText(
    value
      .replace(INLINE_TAG_PATTERN, '')
      .replace(BLOCK_TAG_PATTERN, ' ')
      .replace(HTML_ENTITY_PATTERN, (entity) => HTML_ENTITIES[entity])
      .replace(MARKDOWN_LINK_PATTERN, '$1')
      .replace(MARKDOWN_EMPHASIS_PATTERN, '$2')
      .replace(C1_CONTROL_PATTERN, decodeC1Control)
  )
}
