import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { Touchable } from '@/components/Touchable'
import { formatTimeLeft } from '@/features/outlines/formatTimeLeft'
import type { Outline } from '@/features/outlines/Outline'
import { useSettings } from '@/features/settings/useSettings'
import { compareRecency } from '@/features/subscription/quota'
import { useFeatures } from '@/features/useFeatures'
import { joinCaption } from '@/i18n/formatters'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { spacing } from '@/theme/metrics'
import { useDeferredStore } from '@/utils/useDeferredStore'

type ContinueListeningCardProps = { outlines: Outline[] }

function isInProgress(outline: Outline): boolean {
  return outline.lastRowIndex !== null && outline.remainingRowCount > 0
}

/** Offers the last outline in progress, unless the mini player is showing. */
export function ContinueListeningCard({
  outlines,
}: ContinueListeningCardProps): ReactNode {
  const navigation = useRootNavigation()
  const { controller, listening } = useFeatures()
  const settings = useSettings()
  const isIdle = useDeferredStore(
    controller.store,
    ({ status }) => status === 'idle'
  )
  const outline = outlines.filter(isInProgress).sort(compareRecency).at(0)
  if (!isIdle || !outline) return null

  return (
    <Card fill="primaryContainer" style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Outline', { outlineId: outline.id })
        }
        style={styles.summary}
      >
        <AppText variant="captionStrong" color="primary">
          {t('library.continueListening')}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {outline.title}
        </AppText>
        <AppText variant="caption" color="textSupporting" numberOfLines={3}>
          {joinCaption([
            outline.lastRowBreadcrumb,
            formatTimeLeft(outline, settings),
          ])}
        </AppText>
      </Touchable>
      <PlayPauseButton
        size={56}
        isPlaying={false}
        label={t('library.resumeOutline', { title: outline.title })}
        onPress={() => listening.playOutline(outline.id)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 2 },
})
