import { hasLetterOrDigit } from './characters'
import type { Match } from './findMatches'

function formatPause(previousCharacter: string, nextText: string): string {
  const isPauseRedundant =
    /^[\s,.:;?!([]?$/.test(previousCharacter) || nextText === ''
  return isPauseRedundant ? ' ' : ', '
}

function addWordSpacing(
  spoken: string,
  previousCharacter: string,
  nextText: string
): string {
  const needsLeadingSpace =
    hasLetterOrDigit(previousCharacter) || /[.,%)]/.test(previousCharacter)
  const needsTrailingSpace =
    hasLetterOrDigit(nextText.charAt(0)) || /^([$£€]|\.\d)/.test(nextText)
  return `${needsLeadingSpace ? ' ' : ''}${spoken}${needsTrailingSpace ? ' ' : ''}`
}

/**
 * Returns the non-empty text that replaces `match` in `sourceText`.
 * `previousCharacter` is the last character of the spoken text before it.
 */
export function formatMatch(
  match: Match,
  sourceText: string,
  previousCharacter: string
): string {
  const nextText = sourceText.slice(match.range.end, match.range.end + 2)
  return match.kind === 'arrow'
    ? formatPause(previousCharacter, nextText)
    : addWordSpacing(match.spoken, previousCharacter, nextText)
}
