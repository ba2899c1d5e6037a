import { t } from 'i18next'
import { z } from 'zod'
import { MAX_TITLE_LENGTH } from '@/features/import/importLimits'

export const titleSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('rename.titleRequired') })
  .max(MAX_TITLE_LENGTH, {
    error: () => t('common.tooLong', { count: MAX_TITLE_LENGTH }),
  })
