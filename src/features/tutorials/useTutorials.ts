import { type DefinedUseQueryResult, useQuery } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { useFeatures } from '@/features/useFeatures'
import { type Tutorial, tutorialListSchema } from './tutorialCache'

async function fetchTutorials(apiClient: AxiosInstance): Promise<Tutorial[]> {
  const response = await apiClient.get('/tutorials')
  // A Wi-Fi sign-in page also answers with status 200.
  return tutorialListSchema.parse(response.data)
}

/** Starts with the cached list, and keeps it when the request fails. */
export function useTutorials(): DefinedUseQueryResult<Tutorial[]> {
  const { notices, services, tutorialCache } = useFeatures()
  return useQuery({
    queryKey: ['tutorials'],
    queryFn: async () => {
      const tutorials = await fetchTutorials(services.apiClient)
      await tutorialCache
        .updateState({ tutorials })
        .catch(notices.showSaveFailure)
      return tutorials
    },
    initialData: () => tutorialCache.store.getState().tutorials,
    initialDataUpdatedAt: 0,
  })
}
