import { z } from 'zod'
import { PersistedState } from '@/features/storage/PersistedState'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import type { NumberRange } from '@/utils/snapToRange'

export const SPEED_RANGE: NumberRange = { min: 0.5, max: 2, step: 0.05 }
export const DELAY_RANGE_SEC: NumberRange = { min: 0, max: 5, step: 0.1 }
export const THINKING_RANGE_SEC: NumberRange = { min: 2, max: 15, step: 1 }

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max)
}

export const speedSchema = createRangeSchema(SPEED_RANGE)
export const delaySecSchema = createRangeSchema(DELAY_RANGE_SEC)

/** An invalid field falls back to its default; the other fields are kept. */
export const settingsSchema = z.object({
  speed: speedSchema.catch(1),
  delaySec: delaySecSchema.catch(0.8),
  voiceId: z.string().nullable().catch(null),
  expandAbbreviations: z.boolean().catch(true),
  isQuizEnabled: z.boolean().catch(false),
  thinkingSec: createRangeSchema(THINKING_RANGE_SEC).catch(4),
})

export type Settings = z.infer<typeof settingsSchema>

export function createSettings(
  storage: KeyValueStorage
): PersistedState<Settings> {
  return new PersistedState({
    storage,
    key: 'settings.v1',
    schema: settingsSchema,
    defaultState: settingsSchema.parse({}),
  })
}
