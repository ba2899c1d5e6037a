import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useServices } from '@/features/useFeatures'
import type { Database } from '@/services/Database'
import type { Abbreviation } from './applyAbbreviationEdits'
import {
  findUnknownShorthand,
  type UnknownShorthand,
} from './findUnknownShorthand'

// Scanning blocks the JS thread, so a large library is sampled.
const MAX_SCANNED_ROW_COUNT = 10_000

async function selectRecentRowTexts(database: Database): Promise<string[]> {
  const records = await database.selectRecords<{ text: string }>({
    sql: 'SELECT text FROM outlineRows ORDER BY rowid DESC LIMIT ?',
    params: [MAX_SCANNED_ROW_COUNT],
  })
  return records.map(({ text }) => text).reverse()
}

/** Returns the frequent shorthand that `abbreviations` does not cover. */
export function useUnknownShorthand(
  abbreviations: Abbreviation[]
): UnknownShorthand[] {
  const { database } = useServices()
  const { data: rowTexts } = useQuery({
    queryKey: ['rowTexts'],
    queryFn: () => selectRecentRowTexts(database),
  })

  return useMemo(() => {
    const knownShorts = new Set(abbreviations.map(({ short }) => short))
    return findUnknownShorthand(rowTexts ?? [], knownShorts)
  }, [abbreviations, rowTexts])
}
