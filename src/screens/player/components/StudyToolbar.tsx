import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useSettings, useUpdateSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { PaceButton } from './PaceButton'
import { SleepTimerButton } from './SleepTimerButton'
import { ToolButton } from './ToolButton'

type StudyToolbarProps = { playback: LoadedPlayback; hasPaceButton: boolean }

export function StudyToolbar({
  playback,
  hasPaceButton,
}: StudyToolbarProps): ReactNode {
  const { document, position, status } = playback
  const { listening } = useFeatures()
  const { isQuizEnabled } = useSettings()
  const updateSettings = useUpdateSettings()

  return (
    <View style={styles.toolbar}>
      {hasPaceButton && <PaceButton outline={document.outline} />}
      <ToolButton
        accessibilityRole="switch"
        aria-checked={isQuizEnabled}
        icon="brain"
        label={t('quiz.title')}
        isActive={isQuizEnabled}
        onPress={() => updateSettings({ isQuizEnabled: !isQuizEnabled })}
      />
      <SleepTimerButton playback={playback} />
      <ToolButton
        icon="strikethrough"
        label={t('player.knowThis')}
        disabled={status === 'finished'}
        onPress={() => listening.toggleExclusion(document, position.row)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
})
