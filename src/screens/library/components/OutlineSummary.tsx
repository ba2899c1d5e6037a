import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { ProgressBar } from '@/components/ProgressBar'
import { getProgressFraction } from '@/features/outlines/getProgressFraction'
import { estimateTotalSec } from '@/features/outlines/listeningTime'
import type { Outline } from '@/features/outlines/Outline'
import { useSettings } from '@/features/settings/useSettings'
import { formatDuration, joinCaption } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'

const SOURCE_ICONS = {
  file: 'file-text',
  dropbox: 'cloud',
  removed: 'cloud-off',
} as const

type OutlineSummaryProps = { outline: Outline; isLocked: boolean }

function formatPosition(outline: Outline): string {
  if (outline.playableRowCount === 0) return t('outline.allExcluded')
  if (outline.isFinished) return t('player.finished')
  if (outline.lastRowIndex === null) return t('library.notStarted')
  return t('library.rowNumber', { number: outline.lastRowIndex + 1 })
}

export function OutlineSummary({
  outline,
  isLocked,
}: OutlineSummaryProps): ReactNode {
  const settings = useSettings()
  const source = outline.isRemovedInDropbox ? 'removed' : outline.source

  return (
    <View style={styles.summary}>
      <AppText variant="heading" numberOfLines={2}>
        {outline.title}
      </AppText>
      <View style={styles.details}>
        <Icon name={SOURCE_ICONS[source]} size={14} color="textSupporting" />
        <AppText variant="caption" color="textSupporting">
          {joinCaption([
            t(`library.sources.${source}`),
            t('units.rows', { count: outline.rowCount }),
            formatDuration(estimateTotalSec(outline, settings)),
          ])}
        </AppText>
      </View>
      {isLocked ? (
        <AppText variant="caption" color="warning">
          {t('library.locked')}
        </AppText>
      ) : (
        <View style={styles.position}>
          <ProgressBar
            fraction={getProgressFraction(outline)}
            style={styles.progress}
          />
          <AppText variant="caption" color="textSupporting">
            {formatPosition(outline)}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { width: 72 },
})
