import { normalizeTypography } from './characters'
import type { AbbreviationPair } from './createAbbreviationExpander'

const BUILT_IN_ID_PREFIX = 'builtIn:'

export type Abbreviation = AbbreviationPair & { id: string; isBuiltIn: boolean }

/** A pair that the user added, or a change to the built-in pair of this id. */
export type AbbreviationEdit = AbbreviationPair & {
  id: string
  isDeleted: boolean
}

export function isBuiltInId(id: string): boolean {
  return id.startsWith(BUILT_IN_ID_PREFIX)
}

/** Returns a key that is equal for two shorts that match the same text. */
export function getShortKey(short: string): string {
  return normalizeTypography(short)
}

/**
 * Returns the table in force. Only edits are stored, so an app update can add
 * built-in pairs and cannot undo an edit or a deletion.
 */
export function applyAbbreviationEdits(
  builtInPairs: readonly AbbreviationPair[],
  edits: AbbreviationEdit[]
): Abbreviation[] {
  const editedIds = new Set(edits.map(({ id }) => id))
  const editedPairs = edits.filter(({ isDeleted }) => !isDeleted)
  const editedKeys = new Set(editedPairs.map(({ short }) => getShortKey(short)))
  const unchangedPairs = builtInPairs
    .map((pair) => ({ ...pair, id: BUILT_IN_ID_PREFIX + pair.short }))
    .filter(({ id }) => !editedIds.has(id))
    .filter(({ short }) => !editedKeys.has(getShortKey(short)))

  return [...editedPairs, ...unchangedPairs].map(({ id, short, spoken }) => ({
    id,
    short,
    spoken,
    isBuiltIn: isBuiltInId(id),
  }))
}
