import type { TokenContext } from '../getTokenContext'

// D, K, P and V do not count as variables: "P/D" and "P > D" relate parties.
const VARIABLE_BEFORE = /\b(?![DKPV])[A-Z]( ?[<>=≤≥≠+*×·÷/]=? ?| x )\(?$/
const VARIABLE_AFTER = /^( ?[<>=≤≥≠+*×·÷/]=? ?| x |\()(?![DKPV])[A-Z]\b(?!\.\w)/
const FACTOR_BEFORE = /\d( ?[*×·÷] ?| x )?$/
const FACTOR_AFTER = /^( ?[*×·÷^] ?| x )\$?\d/
const PROBABILITY_BEFORE = /(probability|likelihood)[a-z ]* \($/i
const PROBABILITY_AFTER = /^ ?[=:(] ?(0?\.\d|(\S+ )?(probability|likelihood))/i

/** Whether the letter is a variable: "B < P x L", "P = probability". */
export function isInFormula({ before, after }: TokenContext): boolean {
  return (
    VARIABLE_BEFORE.test(before) ||
    VARIABLE_AFTER.test(after) ||
    FACTOR_BEFORE.test(before) ||
    FACTOR_AFTER.test(after) ||
    PROBABILITY_BEFORE.test(before) ||
    PROBABILITY_AFTER.test(after)
  )
}
