import { hasLetterOrDigit } from '@/features/abbreviations/characters'
import type { Expansion } from '@/features/abbreviations/createAbbreviationExpander'
import { findSourceRange } from '@/features/abbreviations/findSourceRange'
import type { TextRange } from '@/utils/TextRange'
import { findUtteranceEnd } from './findUtteranceEnd'
import type { SpeechStep } from './PlaybackStep'

function shiftRange({ start, end }: TextRange, offset: number): TextRange {
  return { start: start + offset, end: end + offset }
}

/** Splits the spoken text into sentences, never inside a replacement. */
function splitUtterances({ spokenText, replacements }: Expansion): TextRange[] {
  const ranges: TextRange[] = []
  let start = 0
  while (start < spokenText.length) {
    const sentenceEnd = findUtteranceEnd(spokenText, start)
    const splitReplacement = replacements.find(
      ({ spokenRange }) =>
        spokenRange.start < sentenceEnd && sentenceEnd < spokenRange.end
    )
    const end = splitReplacement?.spokenRange.end ?? sentenceEnd
    ranges.push({ start, end })
    start = end
  }
  return ranges
}

/**
 * Returns one step per sentence that has something to pronounce. `expansion`
 * covers the row text from `rowOffset` onward.
 */
export function buildSpeechSteps(
  expansion: Expansion,
  rowOffset: number
): SpeechStep[] {
  const findRowRange = (spokenRange: TextRange): TextRange =>
    shiftRange(findSourceRange(expansion.replacements, spokenRange), rowOffset)

  return splitUtterances(expansion)
    .map((range): SpeechStep => ({
      type: 'speech',
      endOffset: findRowRange(range).end,
      text: expansion.spokenText.slice(range.start, range.end).trimEnd(),
      findRowRange: (wordRange) =>
        findRowRange(shiftRange(wordRange, range.start)),
    }))
    .filter(({ text }) => hasLetterOrDigit(text))
}
