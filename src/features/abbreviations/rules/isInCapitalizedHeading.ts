import type { TokenContext } from '../getTokenContext'

/** Whether the token's capitals are a heading's style: "DUTY OF CARE", "HELD: no". */
export function isInCapitalizedHeading({
  before,
  after,
}: TokenContext): boolean {
  const hasCapitalizedNeighbor =
    /\b[A-Z]{2,}[ ,&/-]+$/.test(before) || /^[ ,&/-]+[A-Z]{2,}\b/.test(after)
  const startsSentence = !/[a-z]{2}/.test(before) || /[.;?] [([]?$/.test(before)
  const isLabel =
    after.startsWith(':') ||
    (startsSentence && !/^('s|,)?[ -][a-z§]/.test(after))
  const isInCaseName = /^ v\b/.test(after) || /\bv\.? $/.test(before)
  return hasCapitalizedNeighbor || isLabel || isInCaseName
}
