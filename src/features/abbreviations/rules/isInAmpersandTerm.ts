import type { TokenContext } from '../getTokenContext'

/**
 * Whether "&" joins the letter to another: "R&D", "P & L". "P & D" is not such
 * a term, because both letters are parties.
 */
export function isInAmpersandTerm({ before, after }: TokenContext): boolean {
  return (
    /\b(?![DPV])[A-Z] ?& ?$/.test(before) ||
    /^ ?& ?(?![DPV])[A-Z]\b/.test(after)
  )
}
