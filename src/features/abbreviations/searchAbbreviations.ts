import { normalizeSearchText } from '@/features/search/normalizeSearchText'
import { compareText } from '@/utils/compareText'
import type { Abbreviation } from './applyAbbreviationEdits'

/** Returns the pairs that contain `query` on either side, sorted by short. */
export function searchAbbreviations(
  abbreviations: Abbreviation[],
  query: string
): Abbreviation[] {
  const searchText = normalizeSearchText(query)
  return abbreviations
    .filter(({ short, spoken }) =>
      normalizeSearchText(`${short}\n${spoken}`).includes(searchText)
    )
    .sort((left, right) =>
      compareText(left.short.toLowerCase(), right.short.toLowerCase())
    )
}
