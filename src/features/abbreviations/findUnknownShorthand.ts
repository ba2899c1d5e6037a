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

const MAX_RESULT_COUNT = 12
const MAX_CANDIDATE_LENGTH = 8
const WORD_PATTERN = /[\wÀ-ž]+(?:[/&'][\wÀ-ž]+)*/g
// A cheap test that spares most rows and words the full rules.
const SHORTHAND_HINT_PATTERN = /[A-Z][\d&]*[A-Z]|\/|[A-Za-z]['‘’ʼ](?!s\b)[a-z]/

function findCandidates(rowText: string): TokenContext[] {
  if (!SHORTHAND_HINT_PATTERN.test(rowText)) return []
  const text = maskAddresses(normalizeTypography(rowText))
  return [...text.matchAll(WORD_PATTERN)]
    .filter((match) => SHORTHAND_HINT_PATTERN.test(match[0]))
    .map((match) => {
      const word = match[0].replace(/'s$/i, '')
      return getTokenContext(text, match.index, match.index + word.length)
    })
    .filter(
      (context) =>
        context.token.length <= MAX_CANDIDATE_LENGTH &&
        hasShorthandShape(context.token) &&
        !isReporterName(context)
    )
}

/** Returns each candidate with its occurrences, most frequent first. */
function rankCandidates(rowTexts: string[]): [string, Occurrence[]][] {
  const occurrencesByShort = new Map<string, Occurrence[]>()
  for (const rowText of rowTexts) {
    for (const context of findCandidates(rowText)) {
      const occurrences = occurrencesByShort.get(context.token) ?? []
      occurrences.push({ rowText, context })
      occurrencesByShort.set(context.token, occurrences)
    }
  }
  return [...occurrencesByShort].sort(
    ([, left], [, right]) => right.length - left.length
  )
}

/** Returns an occurrence that shows `short` is not a word typed in capitals. */
function findExample(
  short: string,
  occurrences: Occurrence[],
  allText: string
): Occurrence | undefined {
  if (!isSpelledLikeWord(short)) return occurrences[0]
  const examples = occurrences.filter(
    ({ context }) => !isInCapitalizedHeading(context)
  )
  if (examples.length === 0 || isFunctionWord(short)) return undefined
  const lowercaseCount = allText.split(` ${short.toLowerCase()} `).length - 1
  return lowercaseCount < examples.length ? examples[0] : undefined
}

/** Returns the shorthand that is not in `knownShorts`, most frequent first. */
export function findUnknownShorthand(
  rowTexts: string[],
  knownShorts: Set<string>
): UnknownShorthand[] {
  const normalizedShorts = new Set([...knownShorts].map(normalizeTypography))
  const isKnown = (short: string) => normalizedShorts.has(short)
  const allText = ` ${rowTexts.join(' ')} `
  const results: UnknownShorthand[] = []
  for (const [short, occurrences] of rankCandidates(rowTexts)) {
    if (isKnown(short) || short.split(/[/&]/).every(isKnown)) continue
    const example = findExample(short, occurrences, allText)
    if (!example) continue
    results.push({
      short,
      count: occurrences.length,
      exampleText: example.rowText,
    })
    if (results.length === MAX_RESULT_COUNT) break
  }
  return results
}
