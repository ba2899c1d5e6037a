import type { TokenContext } from '../getTokenContext'
import { isNonFinalAbbreviation, startsWithSentenceOpener } from '../words'

/** Whether the token's own period also ends a sentence: "sued Acme Co. The". */
export function hasSentencePeriod({
  before,
  token,
  after,
}: TokenContext): boolean {
  if (!token.endsWith('.') || isNonFinalAbbreviation(token.slice(0, -1))) {
    return false
  }
  const nextText = after.trimStart()
  if (nextText === '') return before !== ''
  if (nextText.startsWith('(')) return false
  const startsWithParty = /^[DPVπΔ∆]('?s)? [a-z]/.test(nextText)
  return startsWithParty || startsWithSentenceOpener(nextText)
}
