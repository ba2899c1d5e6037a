import { t } from 'i18next'
import type { ReactNode } from 'react'
import { SliderRow } from '@/components/SliderRow'
import type { Pace } from '@/features/outlines/listeningTime'
import { DELAY_RANGE_SEC, SPEED_RANGE } from '@/features/settings/settings'
import { formatSpeed } from '@/i18n/formatters'

type PaceSlidersProps = {
  pace: Pace
  onSpeedChange: (speed: number) => void
  onDelayChange: (delaySec: number) => void
}

export function PaceSliders({
  pace: { speed, delaySec },
  onSpeedChange,
  onDelayChange,
}: PaceSlidersProps): ReactNode {
  return (
    <>
      <SliderRow
        label={t('pace.speed')}
        value={speed}
        valueText={formatSpeed(speed)}
        range={SPEED_RANGE}
        onChange={onSpeedChange}
      />
      <SliderRow
        label={t('pace.delay')}
        value={delaySec}
        valueText={t('units.seconds', { seconds: delaySec.toFixed(1) })}
        range={DELAY_RANGE_SEC}
        onChange={onDelayChange}
      />
    </>
  )
}
