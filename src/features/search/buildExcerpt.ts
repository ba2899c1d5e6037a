import type { TextRange } from '@/utils/TextRange'

const MAX_LEADING_LENGTH = 60

/** Drops the start of a long `text`, so that `range` is in its first lines. */
export function buildExcerpt(
  text: string,
  range: TextRange
): { text: string; range: TextRange } {
  if (range.start <= MAX_LEADING_LENGTH) return { text, range }

  const spaceOffset = text.indexOf(' ', range.start - MAX_LEADING_LENGTH / 2)
  const hasWordBoundary = spaceOffset !== -1 && spaceOffset < range.start
  const startOffset = hasWordBoundary ? spaceOffset + 1 : range.start
  const shift = startOffset - '…'.length
  return {
    text: `…${text.slice(startOffset)}`,
    range: { start: range.start - shift, end: range.end - shift },
  }
}
