import type { TokenContext } from '../getTokenContext'
import { getLastWord, isAbbreviatedTitle, isFunctionWord } from '../words'
import { isInPersonalName } from './isInPersonalName'
import { isNamedProvision } from './isNamedProvision'

function isPartyName(word: string): boolean {
  return (
    /^[A-ZÀ-ÞπΔ∆][^,:;?!]*$/.test(word) &&
    !isFunctionWord(word) &&
    !isAbbreviatedTitle(word)
  )
}

/** Whether a capital "V" stands between party names: "ALDER V. BIRCH". */
export function isVersus(context: TokenContext): boolean {
  const { before, token, after } = context
  if (token !== 'V' || isNamedProvision(context) || isInPersonalName(context)) {
    return false
  }

  // Capitals do not mark names in "D SHOT V TWICE".
  const isObjectOfDefendant = /(^|\s)D [A-Z]+ $/.test(before)
  const nextWord =
    /^\.? +(?:(?:The|THE|\d+) )?([^\s,.:;?!]+)/.exec(after)?.[1] ?? ''
  return (
    !isObjectOfDefendant &&
    isPartyName(getLastWord(before)) &&
    isPartyName(nextWord)
  )
}
