import type { TokenContext } from '../getTokenContext'

/**
 * Whether a letter in parentheses labels a subsection or a list item, as in
 * "26(a)(1)(D)". After a name, as in "Birch (D)", it is a party.
 */
export function isSubsectionLabel({
  before,
  token,
  after,
}: TokenContext): boolean {
  if (!before.endsWith('(') || !after.startsWith(')')) return false
  const isLowercase = /[a-z]/.test(token)
  const followsProvision = /(\d|\d[A-Za-z]|\(\w{1,3}\) ?|§ ?[\d.-]+ )\($/.test(
    before
  )
  const followsProvisionNoun = /(section|paragraph|clause|part)s? \($/i.test(
    before
  )
  const startsListItem = /(^|[:;] |[,;] (and|or) )\($/.test(before)
  const precedesSubsection = after.startsWith(')(')
  return (
    isLowercase ||
    followsProvision ||
    followsProvisionNoun ||
    startsListItem ||
    precedesSubsection
  )
}
