import type { TokenContext } from '../getTokenContext'

/**
 * Whether the letter is part of a code, an amount or a fixed term: "10-K",
 * "K-12", "$50 K", "D-Day". In "Co-D" and "D-employer" it is a party.
 */
export function isInCompoundTerm({
  before,
  token,
  after,
}: TokenContext): boolean {
  const isInCode =
    /(\d|\b[IVX]{2,}|\b(?![DKPV])[A-Z])-$/.test(before) || /^-\d/.test(after)
  const isInAmount = token === 'K' && /\$\d{1,3}(\.\d+)? $/.test(before)
  const isInFixedTerm = /^-(chip|day|mart|neck|shaped?|values?)\b/i.test(after)
  return isInCode || isInAmount || isInFixedTerm
}
