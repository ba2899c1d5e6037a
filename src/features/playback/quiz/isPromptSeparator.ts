import type { TokenContext } from '@/features/abbreviations/getTokenContext'

/** "5:30", "2C:11-3" and "cost:benefit", but not "Duty:reasonable care". */
function isInsideTerm({ before, after }: TokenContext): boolean {
  if (/\s$/.test(before) || /^\s/.test(after)) return false
  const followsTerm = /\b[A-Z][A-Za-z]+$/.test(before)
  const precedesAnswer = /^["(]?[A-Za-z](?!\w* ratio)/.test(after)
  return !(followsTerm && precedesAnswer)
}

function isSpacedRatio({ before, after }: TokenContext): boolean {
  return /\d $/.test(before) && /^ \d/.test(after)
}

/** "Restatement (Third) of Torts: Products Liability § 2" */
function isCitationSubtitle({ before, after }: TokenContext): boolean {
  return (
    /\bRestatement\b[^§:]*[a-z.]$/.test(before) &&
    /^( ([A-Z][\w.']*|and|for|of|&))+,?( §| ?$)/.test(after)
  )
}

/** "Note:" and "Q:" introduce text; they are not terms to recall. */
function followsIntroductoryLabel({ before }: TokenContext): boolean {
  const label = before.replace(/\./g, '').trim()
  return /^(but|cf|eg|ex|example|hypo|ie|nb|note|q|question|see|see also)$/i.test(
    label
  )
}

function isNumericRange({ before, after }: TokenContext): boolean {
  return (
    /\d(%|k| ?[ap]\.?m\.?)?\s+$/i.test(before) &&
    /^\s+([$£€]|§ ?)?\d/.test(after)
  )
}

/** In "Duty? Breach?" the second question does not answer the first. */
function precedesQuestion(remainingText: string): boolean {
  return /^[^.!?:]*\?/.test(remainingText)
}

/** In "Issue: was there a duty? No" the question is the better prompt. */
function introducesAnsweredQuestion(
  { before }: TokenContext,
  remainingText: string
): boolean {
  return /^issue\s*$/i.test(before) && /\?\s+\S/.test(remainingText)
}

/**
 * Whether the token, which is a colon, a question mark or a spaced dash, ends
 * a prompt. `remainingText` is the whole text after it.
 */
export function isPromptSeparator(
  context: TokenContext,
  remainingText: string
): boolean {
  if (context.token === '?') return !precedesQuestion(remainingText)
  if (
    followsIntroductoryLabel(context) ||
    introducesAnsweredQuestion(context, remainingText)
  ) {
    return false
  }
  if (context.token !== ':') return !isNumericRange(context)
  return (
    !isInsideTerm(context) &&
    !isSpacedRatio(context) &&
    !isCitationSubtitle(context)
  )
}
