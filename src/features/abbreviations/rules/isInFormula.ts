import type { TokenContext } from '../getTokenContext'

// D, K, P and V do not count as variables: "P/D" and "P > D" relate parties.
const VARIABLE_BEFORE_PATTERN =
  /\b(?![DKPV])[A-Z]( ?[<>=≤≥≠+*×·÷/]=? ?| x )\(?$/
const VARIABLE_AFTER_PATTERN =
  /^( ?[<>=≤≥≠+*×·÷/]=? ?| x |\()(?![DKPV])[A-Z]\b(?!\.\w)/
const FACTOR_BEFORE_PATTERN = /\d( ?[*×·÷] ?| x )?$/
const FACTOR_AFTER_PATTERN = /^( ?[*×·÷^] ?| x )\$?\d/
const PROBABILITY_BEFORE_PATTERN = /(probability|likelihood)[a-z ]* \($/i
const PROBABILITY_AFTER_PATTERN =
  /^ ?[=:(] ?(0?\.\d|(\S+ )?(probability|likelihood))/i

/** Whether the letter is a variable: "B < P x L", "P = probability". */
export function isInFormula({ before, after }: TokenContext): boolean {
  return (
    VARIABLE_BEFORE_PATTERN.test(before) ||
    VARIABLE_AFTER_PATTERN.test(after) ||
    FACTOR_BEFORE_PATTERN.test(before) ||
    FACTOR_AFTER_PATTERN.test(after) ||
    PROBABILITY_BEFORE_PATTERN.test(before) ||
    PROBABILITY_AFTER_PATTERN.test(after)
  )
}
