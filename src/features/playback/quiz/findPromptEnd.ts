import {
  hasLetterOrDigit,
  maskAddresses,
  normalizeTypography,
} from '@/features/abbreviations/characters'
import { getTokenContext } from '@/features/abbreviations/getTokenContext'
import { isPromptSeparator } from './isPromptSeparator'
import { maskEnclosedSeparators } from './maskEnclosedSeparators'

// Longer text before a colon or a dash is prose, not a term.
const MAX_TERM_LENGTH = 120
const SEPARATOR_PATTERN = /:|\?(?=\s)|(?<=\s)(?:-{1,3}|[–—])(?=\s)/g

function hasPronounceableText(text: string): boolean {
  // Unicode classes these party symbols as operators, not letters.
  return hasLetterOrDigit(text) || /[∆∏]/.test(text)
}

/**
 * Returns the offset just after the separator of "term: definition",
 * "term - definition" or "question? answer", or null for any other row.
 */
export function findPromptEnd(text: string): number | null {
  const maskedText = maskAddresses(
    maskEnclosedSeparators(normalizeTypography(text))
  )
  for (const match of maskedText.matchAll(SEPARATOR_PATTERN)) {
    if (match[0] !== '?' && match.index > MAX_TERM_LENGTH) continue
    const end = match.index + match[0].length
    const context = getTokenContext(maskedText, match.index, end)
    const hasPrompt = hasPronounceableText(context.before)
    if (hasPrompt && isPromptSeparator(context, maskedText.slice(end))) {
      return hasPronounceableText(text.slice(end)) ? end : null
    }
  }
  return null
}
