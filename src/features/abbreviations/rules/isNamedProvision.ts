import type { TokenContext } from '../getTokenContext'
import { createWordSet, getLastWord } from '../words'

const LABEL_NOUNS = createWordSet(`
  amendment annex appendix article articles chapter comment exhibit exhibits
  hepatitis regulation schedule schedules subchapter subpart subsection subtitle
  vitamin
`)

const LABEL_ABBREVIATIONS = createWordSet(
  'amend art ch cmt exh para pt reg sch sched sec subch tit vol'
)

// In lowercase these often precede a party: "the rule D relies on".
const CAPITALIZED_LABEL_NOUNS = createWordSet(`
  book canon category class count figure form grade group item level lot model
  paragraph parcel part parts phase plan rule section sections series table tier
  title titles type unit volume zone
`)

/** Whether the letter is the name of a provision or thing: "Article V", "Vitamin D". */
export function isNamedProvision({ before, token }: TokenContext): boolean {
  if (/[§¶] ?$/.test(before)) return true
  const word = getLastWord(before)
  const noun = word.toLowerCase()
  if (LABEL_ABBREVIATIONS.has(noun)) return true

  const startsSentence = before.trimEnd().endsWith('.')
  const isFormContract = noun === 'form' && token === 'K'
  if (startsSentence || isFormContract) return false
  return (
    LABEL_NOUNS.has(noun) ||
    (word !== noun && CAPITALIZED_LABEL_NOUNS.has(noun))
  )
}
