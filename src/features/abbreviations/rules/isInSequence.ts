import type { TokenContext } from '../getTokenContext'

const PREDECESSOR_PATTERNS = new Map([
  ['D', /(^|[\s(,])C[\s,;)'/–-]/],
  ['V', /\bIV(,? (and|or|to|through|&) |, |[/–-])$/],
  ['v', /\biv(,? (and|or|to|through|&) |, |[/–-])$/],
])

/** Whether the letter continues a series: "lots A, B, C and D", "IV and V". */
export function isInSequence({ before, token }: TokenContext): boolean {
  return PREDECESSOR_PATTERNS.get(token)?.test(before) ?? false
}
