import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { usePolledValue } from '@/utils/usePolledValue'
import { ToolButton } from './ToolButton'

const DURATIONS_MIN = [15, 30, 60] as const

type SleepTimerButtonProps = { playback: LoadedPlayback }

export function SleepTimerButton({
  playback: { document, position },
}: SleepTimerButtonProps): ReactNode {
  const { services, sleepTimer } = useFeatures()
  const timer = useDeferredStore(sleepTimer.store, (state) => state)
  const [isOpen, setIsOpen] = useState(false)
  const title = t('sleepTimer.title')

  const statusLabel = usePolledValue(() => {
    if (timer.mode === 'off') return null
    if (timer.mode === 'section') return t('sleepTimer.sectionShort')
    const remainingSec = Math.round(
      timer.endClockSec - services.audioSession.getClockSec()
    )
    return t('units.minutes', {
      minutes: Math.max(1, Math.ceil(remainingSec / 60)),
    })
  })

  const actions: SheetAction[] = [
    {
      label: t('sleepTimer.off'),
      isSelected: timer.mode === 'off',
      onPress: () => sleepTimer.cancelTimer(),
    },
    ...DURATIONS_MIN.map((durationMin) => ({
      label: t(`sleepTimer.durations.${durationMin}`),
      isSelected:
        timer.mode === 'duration' && timer.durationMin === durationMin,
      onPress: () => sleepTimer.stopAfterDuration(durationMin),
    })),
    {
      label: t('sleepTimer.section'),
      isSelected: timer.mode === 'section',
      onPress: () => sleepTimer.stopAfterSection(document.rows, position.row),
    },
  ]

  return (
    <>
      <ToolButton
        icon="moon"
        label={statusLabel ?? title}
        accessibilityLabel={statusLabel ? `${title}, ${statusLabel}` : title}
        isActive={timer.mode !== 'off'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          subtitle={t('sleepTimer.hint')}
          actions={actions}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
