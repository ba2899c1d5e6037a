import type { TextRange } from '@/utils/TextRange'
import { buildTrie } from './abbreviationTrie'
import { findMatches, type Match } from './findMatches'
import { formatMatch } from './formatMatch'

export type AbbreviationPair = { short: string; spoken: string }

/** Neither range is empty. */
export type Replacement = { sourceRange: TextRange; spokenRange: TextRange }

/** `replacements` are in text order; the text outside them is unchanged. */
export type Expansion = { spokenText: string; replacements: Replacement[] }

export type AbbreviationExpander = (text: string) => Expansion

function applyMatches(text: string, matches: Match[]): Expansion {
  const replacements: Replacement[] = []
  let spokenText = ''
  let sourceOffset = 0
  let previousSpoken = ''
  for (const match of matches) {
    const unchangedText = text.slice(sourceOffset, match.range.start)
    const previousCharacter = (unchangedText || previousSpoken).slice(-1)
    const spoken = formatMatch(match, text, previousCharacter)
    const start = spokenText.length + unchangedText.length
    replacements.push({
      sourceRange: match.range,
      spokenRange: { start, end: start + spoken.length },
    })
    spokenText += unchangedText + spoken
    sourceOffset = match.range.end
    previousSpoken = spoken
  }
  return { spokenText: spokenText + text.slice(sourceOffset), replacements }
}

/**
 * Returns a function that expands `pairs` in one pass. Its cost is linear in
 * the text's length and independent of the number of pairs.
 */
export function createAbbreviationExpander(
  pairs: AbbreviationPair[]
): AbbreviationExpander {
  const trie = buildTrie(pairs)
  return (text) => applyMatches(text, findMatches(trie, text))
}
