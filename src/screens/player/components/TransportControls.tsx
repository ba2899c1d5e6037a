import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FilledIcon } from '@/components/FilledIcon'
import { IconButton } from '@/components/IconButton'
import { findPreviousRow } from '@/features/playback/playbackOrder'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'
import { NextRowButton } from '@/screens/shared/NextRowButton'
import { PlaybackToggleButton } from '@/screens/shared/PlaybackToggleButton'
import { spacing } from '@/theme/metrics'
import { SectionJumpButton } from './SectionJumpButton'

const SKIP_ICON_SIZE = 30

type TransportControlsProps = { playback: LoadedPlayback }

export function TransportControls({
  playback,
}: TransportControlsProps): ReactNode {
  const { controller } = useFeatures()

  return (
    <View style={styles.controls}>
      <SectionJumpButton playback={playback} direction="previous" />
      <IconButton
        icon={<FilledIcon name="previous" size={SKIP_ICON_SIZE} />}
        label={t('player.previousRow')}
        disabled={
          findPreviousRow(playback.document, playback.position.row) === null
        }
        onPress={() => controller.skipBackward()}
      />
      <PlaybackToggleButton playback={playback} size={76} />
      <NextRowButton playback={playback} iconSize={SKIP_ICON_SIZE} />
      <SectionJumpButton playback={playback} direction="next" />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
})
