import type { TextRange } from '@/utils/TextRange'
import type { TrieNode } from './abbreviationTrie'
import { maskAddresses, normalizeTypography } from './characters'
import { findArrows } from './findArrows'
import { findPairMatch, type PairMatch } from './findPairMatch'

export type Match = PairMatch | { kind: 'arrow'; range: TextRange }

function includeSpaces(
  text: string,
  range: TextRange,
  minStart: number
): TextRange {
  let { start, end } = range
  while (start > minStart && text[start - 1] === ' ') start -= 1
  while (text[end] === ' ') end += 1
  return { start, end }
}

/**
 * Returns the pairs and arrows of `sourceText` in order, without overlaps. The
 * longest match at an offset wins, and a pair wins over an equal arrow.
 */
export function findMatches(trie: TrieNode, sourceText: string): Match[] {
  const text = maskAddresses(normalizeTypography(sourceText))
  const arrowEnds = findArrows(text)
  const matches: Match[] = []
  let previousEnd = 0
  for (let start = 0; start < text.length; start += 1) {
    if (start < previousEnd) continue
    const arrowEnd = arrowEnds.get(start) ?? start
    let match: Match | null = findPairMatch(trie, text, start)
    if (arrowEnd > (match?.range.end ?? start)) {
      const range = includeSpaces(text, { start, end: arrowEnd }, previousEnd)
      match = { kind: 'arrow', range }
    }
    if (match) {
      matches.push(match)
      previousEnd = match.range.end
    }
  }
  return matches
}
