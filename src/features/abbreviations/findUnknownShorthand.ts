import { maskAddresses, normalizeTypography } from './characters'
import { getTokenContext, type TokenContext } from './getTokenContext'
import { hasShorthandShape } from './rules/hasShorthandShape'
import { isInCapitalizedHeading } from './rules/isInCapitalizedHeading'
import { isReporterName } from './rules/isReporterName'
import { isSpelledLikeWord } from './rules/isSpelledLikeWord'
import { isFunctionWord } from './words'

export type UnknownShorthand = {
  short: string
  count: number
  exampleText: string
}

type Occurrence = { rowText: string; context: TokenContext }

type WordIndex = {
  occurrencesByShort: Map<string, Occurrence[]>
  /** Counts of all other words, keyed in lowercase. */
  wordCounts: Map<string, number>
}

const MAX_RESULT_COUNT = 12
const MAX_CANDIDATE_LENGTH = 8
const WORD = /[\wÀ-ž]+(?:[/&'][\wÀ-ž]+)*/g

function indexWords(rowTexts: string[]): WordIndex {
  const occurrencesByShort = new Map<string, Occurrence[]>()
  const wordCounts = new Map<string, number>()
  for (const rowText of rowTexts) {
    const text = maskAddresses(normalizeTypography(rowText))
    for (const match of text.matchAll(WORD)) {
      const word = match[0].replace(/'s$/i, '')
      if (word.length <= MAX_CANDIDATE_LENGTH && hasShorthandShape(word)) {
        const context = getTokenContext(
          text,
          match.index,
          match.index + word.length
        )
        if (isReporterName(context)) continue
        const occurrences = occurrencesByShort.get(word) ?? []
        occurrences.push({ rowText, context })
        occurrencesByShort.set(word, occurrences)
      } else {
        const key = word.toLowerCase()
        wordCounts.set(key, (wordCounts.get(key) ?? 0) + 1)
      }
    }
  }
  return { occurrencesByShort, wordCounts }
}

/** Returns an occurrence that shows `short` is not a word typed in capitals. */
function findExample(
  short: string,
  occurrences: Occurrence[],
  wordCounts: Map<string, number>
): Occurrence | undefined {
  if (!isSpelledLikeWord(short)) return occurrences[0]
  const wordCount = wordCounts.get(short.toLowerCase()) ?? 0
  const examples = occurrences.filter(
    ({ context }) => !isInCapitalizedHeading(context)
  )
  const isOrdinaryWord = isFunctionWord(short) || wordCount >= examples.length
  return isOrdinaryWord ? undefined : examples[0]
}

/** Returns the most frequent shorthand that is not in `knownShorts`, in descending order. */
export function findUnknownShorthand(
  rowTexts: string[],
  knownShorts: Set<string>
): UnknownShorthand[] {
  const normalizedShorts = new Set([...knownShorts].map(normalizeTypography))
  const isKnown = (short: string) => normalizedShorts.has(short)
  const { occurrencesByShort, wordCounts } = indexWords(rowTexts)
  const results: UnknownShorthand[] = []
  for (const [short, occurrences] of occurrencesByShort) {
    if (isKnown(short) || short.split(/[/&]/).every(isKnown)) continue
    const example = findExample(short, occurrences, wordCounts)
    if (example) {
      results.push({
        short,
        count: occurrences.length,
        exampleText: example.rowText,
      })
    }
  }
  return results
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_RESULT_COUNT)
}
