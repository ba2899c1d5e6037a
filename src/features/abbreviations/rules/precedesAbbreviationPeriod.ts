import type { TokenContext } from '../getTokenContext'

/** Whether the period after the token only marks it as shortened: "prox. cause". */
export function precedesAbbreviationPeriod({
  token,
  after,
}: TokenContext): boolean {
  return /^[a-z']{2,}$/.test(token) && /^\.(,| [a-z])/.test(after)
}
