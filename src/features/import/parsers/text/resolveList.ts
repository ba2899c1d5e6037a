import type { Label, Numeral } from './parseLabel'

/** The latest label of a list that later rows can continue. */
export type OpenList = Numeral & { indentLevel: number; depth: number }

// Defendant, plaintiff, contract, victim, versus and page.
const ABBREVIATIONS = new Set(['D.', 'P.', 'K.', 'V.', 'v.', 'p.'])
// Word and Google Docs repeat the styles 1., a. and i. every three levels.
const STYLE_CYCLE_LENGTH = 3
const MAX_CYCLIC_LIST_DEPTH = 9

function continueList(
  siblingLists: OpenList[],
  numerals: Numeral[]
): OpenList | undefined {
  const list = siblingLists.findLast(({ style, ordinal }) =>
    numerals.some(
      (next) => next.style === style && next.ordinal === ordinal + 1
    )
  )
  return list && { ...list, ordinal: list.ordinal + 1 }
}

function findListDepth(
  siblingLists: OpenList[],
  { style, ordinal }: Numeral,
  childDepth: number
): number {
  const list = siblingLists.findLast((sibling) => sibling.style === style)
  if (!list) return childDepth

  const isNextCycle =
    ordinal === 1 &&
    childDepth - list.depth >= STYLE_CYCLE_LENGTH &&
    childDepth < MAX_CYCLIC_LIST_DEPTH
  return isNextCycle ? childDepth : list.depth
}

/** After "h.", "i." is Roman when the "ii." after it has no list to continue. */
function selectNumerals(
  siblingLists: OpenList[],
  { numerals }: Label,
  nextLabel: Label | undefined
): Numeral[] {
  const isRomanListStart =
    numerals.length > 1 &&
    numerals[0].ordinal === 1 &&
    nextLabel?.numerals[0].style === numerals[0].style &&
    !continueList(siblingLists, nextLabel.numerals)
  return isRomanListStart ? [numerals[0]] : numerals
}

/** Returns undefined when `label` is an abbreviation and not a list label. */
export function resolveList(
  openLists: OpenList[],
  label: Label,
  nextLabel: Label | undefined,
  indentLevel: number
): OpenList | undefined {
  const siblingLists = openLists.filter(
    (list) => list.indentLevel === indentLevel
  )
  const numerals = selectNumerals(siblingLists, label, nextLabel)

  const continuedList = continueList(siblingLists, numerals)
  if (continuedList || ABBREVIATIONS.has(label.text)) return continuedList

  const depth = findListDepth(siblingLists, numerals[0], openLists.length)
  return { ...numerals[0], indentLevel, depth }
}
