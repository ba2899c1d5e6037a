import type { TokenContext } from '../getTokenContext'

/** Whether "<" or ">" is punctuation, not a comparison: "<name>", ">>", "> quote". */
export function isAngleBracket({
  before,
  token,
  after,
}: TokenContext): boolean {
  if (token !== '<' && token !== '>') return false
  if (before.endsWith(token) || after.startsWith(token)) return true
  if (token === '<') return /^\/?[a-z]([a-z ]*[a-z])?>/.test(after)
  const isQuoteMarker = before.trim() === '' && /^ ?[A-Za-z"“]/.test(after)
  return isQuoteMarker || /<\/?[a-z]([a-z ]*[a-z])?$/.test(before)
}
