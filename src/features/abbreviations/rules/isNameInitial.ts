import type { TokenContext } from '../getTokenContext'
import {
  getLastWord,
  isAbbreviatedTitle,
  isFunctionWord,
  startsWithSentenceOpener,
} from '../words'

function precedesName({ after }: TokenContext): boolean {
  const nextText = after.slice('. '.length)
  return (
    /^\. [A-Z][A-Za-z.']/.test(after) &&
    !/^[DKPV]'?s\b/.test(nextText) &&
    !startsWithSentenceOpener(nextText)
  )
}

/** Whether the letter is a person's initial: "John D. Rockefeller", "Mrs. P". */
export function isNameInitial(context: TokenContext): boolean {
  const { before, after } = context
  const previousWord = getLastWord(before)
  if (isAbbreviatedTitle(previousWord)) return true
  if (!precedesName(context)) return false

  const followsName =
    /^[A-Z][A-Za-z]*$/.test(previousWord) && !isFunctionWord(previousWord)
  const startsReference = /(\(|\b(see|see also|cf\.) )$/i.test(before)
  const precedesInitial = /^\. [A-Z]\. /.test(after)
  return followsName || startsReference || precedesInitial
}
