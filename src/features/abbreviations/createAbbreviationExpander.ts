import type { TextRange } from '@/utils/TextRange'
import { buildTrie, findPairsAt } from './abbreviationTrie'
import { hasLetterOrDigit, normalizeTypography } from './characters'

export type AbbreviationPair = { short: string; spoken: string }

/** Neither range is empty. */
export type Replacement = { sourceRange: TextRange; spokenRange: TextRange }

/** `replacements` are in text order; the text outside them is unchanged. */
export type Expansion = { spokenText: string; replacements: Replacement[] }

export type AbbreviationExpander = (text: string) => Expansion

export function createAbbreviationExpander(
  pairs: AbbreviationPair[]
): AbbreviationExpander {
  const trie = buildTrie(pairs)
  return (text) => {
    const normalizedText = normalizeTypography(text)
    const replacements: Replacement[] = []
    let spokenText = ''
    let start = 0
    while (start < text.length) {
      const pair = findPairsAt(trie, normalizedText, start).find(
        ({ short }) =>
          !hasLetterOrDigit(
            text.charAt(start - 1) + text.charAt(start + short.length)
          )
      )
      const end = start + (pair?.short.length ?? 1)
      const spokenStart = spokenText.length
      spokenText += pair?.spoken ?? text[start]
      if (pair) {
        replacements.push({
          sourceRange: { start, end },
          spokenRange: { start: spokenStart, end: spokenText.length },
        })
      }
      start = end
    }
    return { spokenText, replacements }
  }
}
