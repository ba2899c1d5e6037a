import type { TokenContext } from '../getTokenContext'

function isInRulesTitle({ before }: TokenContext): boolean {
  return /\b(App|Bankr|Civ|Crim)\.? $/i.test(before)
}

function isReporterOrPage({ before, token, after }: TokenContext): boolean {
  if (/^\.? ?\d(d|th)\b(?! [a-z])/.test(after)) return /\d $/.test(before)
  // After an ordinary word, the period ends a sentence: "for P. 3 factors".
  const followsOrdinaryWord = /\b(?!(at|on|see) )[a-z]+ $/.test(before)
  return (
    token === 'P' && /^(\. ?\d| \d{2,}\))/.test(after) && !followsOrdinaryWord
  )
}

function isDistrictCourt({ token, after }: TokenContext): boolean {
  return token === 'D' && /^\. [A-Z][A-Za-z.]+,? \d{4}\b/.test(after)
}

/** Whether the letter is in a citation: "Civ. P. 12", "412 P.2d 77", "D. Mass. 1999". */
export function isInCitation(context: TokenContext): boolean {
  return (
    isInRulesTitle(context) ||
    isReporterOrPage(context) ||
    isDistrictCourt(context)
  )
}
