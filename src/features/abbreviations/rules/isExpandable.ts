import type { TokenContext } from '../getTokenContext'
import { isAngleBracket } from './isAngleBracket'
import { isInAmpersandTerm } from './isInAmpersandTerm'
import { isInCitation } from './isInCitation'
import { isInCompoundTerm } from './isInCompoundTerm'
import { isInFormula } from './isInFormula'
import { isInInitialism } from './isInInitialism'
import { isInPersonalName } from './isInPersonalName'
import { isInSequence } from './isInSequence'
import { isInSlashShorthand } from './isInSlashShorthand'
import { isListMarker } from './isListMarker'
import { isNamedProvision } from './isNamedProvision'
import { isNameInitial } from './isNameInitial'
import { isSubsectionLabel } from './isSubsectionLabel'
import { isWholeToken } from './isWholeToken'

type Exception = (context: TokenContext) => boolean

const GENERAL_EXCEPTIONS: Exception[] = [
  isInInitialism,
  isListMarker,
  isInSlashShorthand,
  isAngleBracket,
]

const LATIN_LETTER_EXCEPTIONS: Exception[] = [
  isInInitialism,
  isListMarker,
  isInAmpersandTerm,
  isInCitation,
  isSubsectionLabel,
  isNamedProvision,
  isInSequence,
  isInCompoundTerm,
  isInFormula,
  isNameInitial,
  isInPersonalName,
]

function getExceptions(token: string): Exception[] {
  if (/^[A-Za-z]$/.test(token)) return LATIN_LETTER_EXCEPTIONS
  if (/^[πΔ∆]$/.test(token)) return [isInFormula]
  return GENERAL_EXCEPTIONS
}

/** Whether the token means its pair's spoken text in this context. */
export function isExpandable(context: TokenContext): boolean {
  return (
    isWholeToken(context) &&
    !getExceptions(context.token).some((isException) => isException(context))
  )
}
