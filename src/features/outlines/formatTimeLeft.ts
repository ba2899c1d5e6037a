import { t } from 'i18next'
import { formatDuration } from '@/i18n/formatters'
import { estimateRemainingSec, type Pace } from './listeningTime'
import type { Outline } from './Outline'

export function formatTimeLeft(outline: Outline, globalPace: Pace): string {
  const duration = formatDuration(estimateRemainingSec(outline, globalPace))
  return t('units.timeLeft', { duration })
}
