import type { TokenContext } from '@/features/abbreviations/getTokenContext'
import {
  createWordSet,
  isNonFinalAbbreviation,
  startsWithSentenceOpener,
} from '@/features/abbreviations/words'

const LOWERCASE_ABBREVIATIONS = createWordSet(`
  admin aff'd al amend app approx art ca cert ch cir civ cl cmt co comp const
  cont contrib corp crim ct def dept dist ed eds etc fed fn gen gov govt id ill
  illus inc incl ins max min neg nom op para prob prop pt reas reg rel req rev
  sec seq stat subd subsec supp tit vol
`)

/** Whether `word` is too long, or too plain, to be an abbreviation. */
function isCompleteWord(word: string): boolean {
  if (/^[a-z][a-z'’]+$/.test(word)) return !LOWERCASE_ABBREVIATIONS.has(word)
  return /[A-Za-z]{8}$|\d{3}$|[%)\]"”]$/.test(word)
}

function canStartSentence(text: string): boolean {
  // Expansion lowercases a sentence's first word: "D fled" is "defendant fled".
  return /^["“'‘([]?([A-Z]|(defendant|plaintiff|victim|contract)s?\b)/.test(
    text
  )
}

function isItemNumber({ before, token }: TokenContext): boolean {
  return (
    /^(\d+|[A-Za-z]|[ivx]+|[IVX]+)\.$/.test(token) &&
    /(^|[.:;,])\s*$/.test(before)
  )
}

/** Whether a sentence ends with the token, which is a word and its punctuation. */
export function isSentenceEnd(context: TokenContext): boolean {
  const token = context.token.replace(/["”'’)\]]{1,3}$/, '')
  const nextText = context.after.trimStart()
  if (!/[.?!]$/.test(token) || !canStartSentence(nextText)) return false
  if (token.endsWith('?')) return true

  const word = token.slice(0, -1).replace(/^.*[-–—/]|^["“'‘([]+/, '')
  const isEllipsis = word === '' || word.endsWith('.')
  if (isEllipsis || isNonFinalAbbreviation(word) || isItemNumber(context)) {
    return false
  }
  return isCompleteWord(word) || startsWithSentenceOpener(nextText)
}
