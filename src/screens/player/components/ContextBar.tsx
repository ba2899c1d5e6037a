import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { PillButton } from '@/components/PillButton'
import { getBreadcrumb } from '@/features/outlines/breadcrumb'
import { getLoopSection } from '@/features/outlines/OutlineDocument'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'

type ContextBarProps = { playback: LoadedPlayback }

export function ContextBar({
  playback: { document, position },
}: ContextBarProps): ReactNode {
  const { listening } = useFeatures()
  const loop = getLoopSection(document)

  return (
    <View style={styles.bar}>
      <AppText
        variant="captionStrong"
        color="textSupporting"
        numberOfLines={2}
        style={styles.breadcrumb}
      >
        {getBreadcrumb(document.rows, position.row)}
      </AppText>
      {loop && (
        <View style={styles.loop}>
          <PillButton
            icon="repeat"
            trailingIcon="x"
            label={t('player.looping', { section: loop.text })}
            accessibilityLabel={t('player.clearLoop', { section: loop.text })}
            onPress={() => listening.clearLoop(document)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xl,
  },
  breadcrumb: { flexGrow: 1 },
  loop: { maxWidth: '100%' },
})
