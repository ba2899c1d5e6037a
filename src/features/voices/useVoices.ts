import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useFeatures } from '@/features/useFeatures'
import { type LabeledVoice, labelVoices } from './labelVoices'

export function useVoices(): UseQueryResult<LabeledVoice[]> {
  const { voices } = useFeatures()
  return useQuery({
    queryKey: ['voices'],
    queryFn: () => voices.loadVoices(),
    select: labelVoices,
  })
}
