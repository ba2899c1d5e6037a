import { useFocusEffect } from '@react-navigation/native'
import { t } from 'i18next'
import { type ReactNode, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { TopBar } from '@/components/TopBar'
import { useLoadedPlayback } from '@/features/playback/useLoadedPlayback'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { spacing } from '@/theme/metrics'
import { useIsCompactHeight } from '@/theme/useIsCompactHeight'
import { ContextBar } from './components/ContextBar'
import { PaceCard } from './components/PaceCard'
import { PlayerContent } from './components/PlayerContent'
import { PositionSlider } from './components/PositionSlider'
import { StudyToolbar } from './components/StudyToolbar'
import { TransportControls } from './components/TransportControls'

export default function PlayerScreen({
  navigation,
}: ScreenProps<'Player'>): ReactNode {
  const playback = useLoadedPlayback()
  const isCompact = useIsCompactHeight()
  const isIdle = playback === null

  useFocusEffect(
    useCallback(() => {
      if (isIdle) navigation.goBack()
    }, [isIdle, navigation])
  )
  if (!playback) return null

  const { outlineId, row } = playback.position

  function handleShowInOutline(): void {
    const focus = { rowIndex: row.index, shouldFollowPlayback: true }
    navigation.popTo('Outline', { outlineId, focus })
  }

  const controls = (
    <View style={styles.controls}>
      <PositionSlider playback={playback} />
      <TransportControls playback={playback} />
      {!isCompact && <PaceCard outline={playback.document.outline} />}
      <StudyToolbar playback={playback} hasPaceButton={isCompact} />
    </View>
  )

  return (
    <Screen footer={controls}>
      <TopBar
        title={playback.document.outline.title}
        exit="minimize"
        actions={[
          {
            label: t('player.showInOutline'),
            icon: 'list-tree',
            onPress: handleShowInOutline,
          },
        ]}
      />
      <ContextBar playback={playback} />
      <PlayerContent playback={playback} hasUpNext={!isCompact} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
})
