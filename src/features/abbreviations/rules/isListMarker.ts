import type { TokenContext } from '../getTokenContext'

/** Whether the token numbers an item: "D. Defenses", "v. damages", "3.3.v Duty". */
export function isListMarker({ before, token, after }: TokenContext): boolean {
  // A pair such as "J." is literal, but "v." is also the fifth roman numeral.
  if (!/^([A-Za-z]|v\.)$/.test(token)) return false
  const startsItem = /(^\s*|; )$/.test(before)
  const hasMarkerPunctuation = /^.[.)]+\s+\S/.test(token + after)
  return (startsItem && hasMarkerPunctuation) || /\d\.$/.test(before)
}
