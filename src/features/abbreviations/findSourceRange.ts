import type { TextRange } from '@/utils/TextRange'
import type { Replacement } from './createAbbreviationExpander'

/** Returns the source range that produced the character at `spokenOffset`. */
function findCharacterSource(
  replacements: Replacement[],
  spokenOffset: number
): TextRange {
  let start = spokenOffset
  for (const { sourceRange, spokenRange } of replacements) {
    if (spokenOffset < spokenRange.start) break
    if (spokenOffset < spokenRange.end) return sourceRange
    start = sourceRange.end + (spokenOffset - spokenRange.end)
  }
  return { start, end: start + 1 }
}

/**
 * Maps a range of the spoken text to the source text. Any part of a
 * replacement maps to its whole abbreviation.
 */
export function findSourceRange(
  replacements: Replacement[],
  spokenRange: TextRange
): TextRange {
  const { start } = findCharacterSource(replacements, spokenRange.start)
  if (spokenRange.end <= spokenRange.start) return { start, end: start }
  const { end } = findCharacterSource(replacements, spokenRange.end - 1)
  return { start, end }
}
