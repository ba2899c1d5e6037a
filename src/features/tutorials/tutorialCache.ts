import { z } from 'zod'
import type { ApiSchemas } from '@/api/ApiSchemas'
import { PersistedState } from '@/features/storage/PersistedState'
import type { KeyValueStorage } from '@/services/KeyValueStorage'

export type Tutorial = ApiSchemas['TutorialResponse']
export type TutorialCache = PersistedState<{ tutorials: Tutorial[] }>

export const tutorialListSchema: z.ZodType<Tutorial[]> = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    durationSec: z.number(),
    videoUrl: z.string(),
    order: z.number(),
  })
)

export function createTutorialCache(storage: KeyValueStorage): TutorialCache {
  return new PersistedState({
    storage,
    key: 'tutorials.v1',
    schema: z.object({ tutorials: tutorialListSchema }),
    defaultState: { tutorials: [] },
  })
}
