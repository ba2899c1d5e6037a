import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useShallow } from 'zustand/react/shallow'
import type { LibraryState } from '@/features/outlines/libraryState'
import { useFeatures, useServices } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { SEARCH_PAGE_SIZE, type SearchResult, searchRows } from './searchRows'

/** Changes whenever results could name a stale title or row index. */
function selectRevisionKeys({ outlines }: LibraryState): string[] {
  return outlines.map(
    ({ id, updatedAt, title }) => `${id} ${updatedAt} ${title}`
  )
}

export function useSearchResults(
  query: string,
  outlineId: string | undefined
): UseInfiniteQueryResult<SearchResult[]> {
  const { database } = useServices()
  const { library } = useFeatures()
  const revisionKeys = useDeferredStore(
    library.store,
    useShallow(selectRevisionKeys)
  )
  return useInfiniteQuery({
    queryKey: ['search', outlineId, query, revisionKeys],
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
