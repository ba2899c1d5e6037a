import type { TokenContext } from '../getTokenContext'
import { createWordSet, getLastWord } from '../words'

const GIVEN_NAMES = createWordSet(`
  anthony charles daniel david edward elizabeth eugene george henry james john
  joseph louis mary michael philip pius richard robert susan william
`)

/** Whether "V" follows a given name, as in "Henry V" or "Eugene V. Debs". */
export function isInPersonalName({ before, token }: TokenContext): boolean {
  const startsSentence = before.trimEnd().endsWith('.')
  return (
    token === 'V' &&
    !startsSentence &&
    GIVEN_NAMES.has(getLastWord(before).toLowerCase())
  )
}
