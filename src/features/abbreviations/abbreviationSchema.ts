import { t } from 'i18next'
import { z } from 'zod'
import { type Abbreviation, getShortKey } from './applyAbbreviationEdits'

const MAX_SHORT_LENGTH = 10
const MAX_SPOKEN_LENGTH = 40

export const abbreviationPairSchema = z.object({
  short: z
    .string()
    .trim()
    .min(1, { error: () => t('abbreviations.errors.shortRequired') })
    .max(MAX_SHORT_LENGTH, {
      error: () => t('common.tooLong', { count: MAX_SHORT_LENGTH }),
    }),
  spoken: z
    .string()
    .trim()
    .min(1, { error: () => t('abbreviations.errors.spokenRequired') })
    .max(MAX_SPOKEN_LENGTH, {
      error: () => t('common.tooLong', { count: MAX_SPOKEN_LENGTH }),
    }),
})

/** Also rejects a short that one of `otherAbbreviations` already has. */
export function createUniquePairSchema(
  otherAbbreviations: Abbreviation[]
): typeof abbreviationPairSchema {
  return abbreviationPairSchema.superRefine(({ short }, context) => {
    const duplicate = otherAbbreviations.find(
      (other) => getShortKey(other.short) === getShortKey(short)
    )
    if (!duplicate) return
    context.addIssue({
      code: 'custom',
      path: ['short'],
      message: t('abbreviations.errors.duplicate', {
        short: duplicate.short,
        spoken: duplicate.spoken,
      }),
    })
  })
}
