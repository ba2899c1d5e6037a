import { hasLetterOrDigit } from '../characters'
import type { TokenContext } from '../getTokenContext'

const GREEK_LETTER_PATTERN = /[\u0370-\u03ff\u213c]/
const COMBINING_ACCENT_PATTERN = /^[\u0300-\u036f]/

function areInSameWord(left: string, right: string): boolean {
  // Outside a Greek word, π and Δ are symbols.
  if (GREEK_LETTER_PATTERN.test(left) !== GREEK_LETTER_PATTERN.test(right))
    return false
  return hasLetterOrDigit(left) && hasLetterOrDigit(right)
}

/**
 * Whether the token is not part of a longer word. A symbol needs no boundary.
 * An apostrophe continues a word ("REV'D", "K'ee"), except in a possessive.
 */
export function isWholeToken({ before, token, after }: TokenContext): boolean {
  const previousCharacter = before.replace(/'$/, '').slice(-1)
  const nextCharacter = after.replace(/^'(?!s\b)/i, '').charAt(0)
  return (
    !areInSameWord(previousCharacter, token.charAt(0)) &&
    !areInSameWord(token.slice(-1), nextCharacter) &&
    !COMBINING_ACCENT_PATTERN.test(after)
  )
}
