import type { TokenContext } from '../getTokenContext'

/** Whether periods join the token to more initials: "D.C.", "Ph.D.", "N.B.A.". */
export function isInInitialism({
  before,
  token,
  after,
}: TokenContext): boolean {
  const startsWithInitial = /^[A-Za-z](\.|$)/.test(token)
  if (startsWithInitial && /\b([A-Z][A-Za-z]{0,3}|[a-z])\.$/.test(before)) {
    return true
  }
  if (/^[A-Za-z]$/.test(token)) return /^\.[A-Za-z]/.test(after)
  return /^([A-Z]\.)+$/.test(token) && /^[A-Z]\b/.test(after)
}
