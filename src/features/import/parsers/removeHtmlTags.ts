const INLINE_TAGS =
  'a|b|i|u|s|em|strong|span|font|mark|code|del|ins|strike|small|sub|sup|time|mention'
const BLOCK_TAGS =
  'br|hr|p|div|center|ul|ol|li|h[1-6]|blockquote|pre|img|aside|details|summary|table|thead|tbody|tr|th|td'
const ATTRIBUTES = String.raw`(?:\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)){0,20}\s*/?`

const INLINE_TAG_PATTERN = new RegExp(
  `</?(?:${INLINE_TAGS})${ATTRIBUTES}>`,
  'gi'
)
const BLOCK_TAG_PATTERN = new RegExp(`</?(?:${BLOCK_TAGS})${ATTRIBUTES}>`, 'gi')

/** Removes known tags only, so that "B < PL" and "<insert date>" stay. */
export function removeHtmlTags(html: string): string {
  return html.replace(INLINE_TAG_PATTERN, '').replace(BLOCK_TAG_PATTERN, ' ')
}
