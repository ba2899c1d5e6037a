import { getTokenContext } from '@/features/abbreviations/getTokenContext'
import { isSentenceEnd } from './isSentenceEnd'

const MAX_SENTENCE_LENGTH = 400
// A sentence end at the limit is recognized by the word after it.
const LOOKAHEAD_LENGTH = 40
const CLAUSE_BOUNDARY_PATTERN = /[,;:]["”'’)]?\s+|\s[-–]\s+|—\s*/g
const WORD_BOUNDARY_PATTERN = /\s+/g

function findSentenceEnd(excerpt: string): number | null {
  for (const match of excerpt.matchAll(/(\S+)\s*/g)) {
    const wordEnd = match.index + match[1].length
    if (wordEnd > MAX_SENTENCE_LENGTH) break
    const context = getTokenContext(excerpt, match.index, wordEnd)
    const end = match.index + match[0].length
    if (end === excerpt.length || isSentenceEnd(context)) return end
  }
  return null
}

function findLastMatchEnd(text: string, pattern: RegExp): number | null {
  const match = [...text.matchAll(pattern)].pop()
  return match ? match.index + match[0].length : null
}

function findSplitOffset(excerpt: string): number {
  const prefix = excerpt.slice(0, MAX_SENTENCE_LENGTH)
  const splitsSurrogatePair = /[\ud800-\udbff]$/.test(prefix)
  return (
    findLastMatchEnd(prefix, CLAUSE_BOUNDARY_PATTERN) ??
    findLastMatchEnd(prefix, WORD_BOUNDARY_PATTERN) ??
    (splitsSurrogatePair ? prefix.length - 1 : prefix.length)
  )
}

/**
 * Returns the end of the sentence at `startOffset` of the expanded `text`,
 * with its trailing whitespace. A sentence over `MAX_SENTENCE_LENGTH` is split.
 */
export function findUtteranceEnd(text: string, startOffset: number): number {
  const excerptEnd = startOffset + MAX_SENTENCE_LENGTH + LOOKAHEAD_LENGTH
  const excerpt = text.slice(startOffset, excerptEnd)
  return startOffset + (findSentenceEnd(excerpt) ?? findSplitOffset(excerpt))
}
