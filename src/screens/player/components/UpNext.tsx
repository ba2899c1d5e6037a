import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { findNextRow } from '@/features/playback/playbackOrder'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { spacing } from '@/theme/metrics'

type UpNextProps = { playback: LoadedPlayback }

export function UpNext({ playback }: UpNextProps): ReactNode {
  const nextRow = findNextRow(playback.document, playback.position.row)
  if (!nextRow) return null

  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="textSupporting">
        {t('player.upNext')}
      </AppText>
      <AppText variant="row" color="textSupporting" numberOfLines={2}>
        {nextRow.text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
})
