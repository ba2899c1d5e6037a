import type { TokenContext } from '../getTokenContext'

/** Whether a pair with a slash is part of longer shorthand: "w/" in "w/r/t". */
export function isInSlashShorthand({
  before,
  token,
  after,
}: TokenContext): boolean {
  if (!token.includes('/')) return false
  // "w/a knife" has the only lowercase word of one letter.
  const continuation = token.endsWith('/') ? /^[b-z](?![\w'-])/ : /^\/[a-z]\b/
  return continuation.test(after) || /\b[a-z]\/$/.test(before)
}
