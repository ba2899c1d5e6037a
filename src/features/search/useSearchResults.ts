import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useServices } from '@/features/useFeatures'
import { SEARCH_PAGE_SIZE, type SearchResult, searchRows } from './searchRows'

export function useSearchResults(
  query: string,
  outlineId: string | undefined
): UseInfiniteQueryResult<SearchResult[]> {
  const { database } = useServices()
  return useInfiniteQuery({
    queryKey: ['search', outlineId, query],
    queryFn: ({ pageParam }) =>
      searchRows(database, { query, outlineId, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _, lastOffset) =>
      lastPage.length < SEARCH_PAGE_SIZE ? null : lastOffset + SEARCH_PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  })
}
