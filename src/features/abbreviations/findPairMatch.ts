import type { TextRange } from '@/utils/TextRange'
import { findPairsAt, type TrieNode } from './abbreviationTrie'
import { getTokenContext, type TokenContext } from './getTokenContext'
import { hasSentencePeriod } from './rules/hasSentencePeriod'
import { isExpandable } from './rules/isExpandable'
import { isInclusiveComparison } from './rules/isInclusiveComparison'
import { isVersus } from './rules/isVersus'
import { precedesAbbreviationPeriod } from './rules/precedesAbbreviationPeriod'

export type PairMatch = { kind: 'pair'; range: TextRange; spoken: string }

/** `source` is the token with any punctuation that `spoken` also replaces. */
type Substitution = { source: string; spoken: string }

function chooseSubstitution(
  context: TokenContext,
  spoken: string
): Substitution | null {
  const { token, after } = context
  if (isVersus(context)) {
    return { source: after.startsWith('.') ? 'V.' : 'V', spoken: 'versus' }
  }
  if (!isExpandable(context)) return null
  if (isInclusiveComparison(context)) {
    return { source: `${token}=`, spoken: `${spoken} or equal to` }
  }
  if (hasSentencePeriod(context)) return { source: token, spoken: `${spoken}.` }
  if (precedesAbbreviationPeriod(context)) {
    return { source: `${token}.`, spoken }
  }
  return { source: token, spoken }
}

/** Returns the longest pair that applies at offset `start` of `text`. */
export function findPairMatch(
  trie: TrieNode,
  text: string,
  start: number
): PairMatch | null {
  for (const { short, spoken } of findPairsAt(trie, text, start)) {
    const context = getTokenContext(text, start, start + short.length)
    const substitution = chooseSubstitution(context, spoken)
    if (substitution) {
      const range = { start, end: start + substitution.source.length }
      return { kind: 'pair', range, spoken: substitution.spoken }
    }
  }
  return null
}
