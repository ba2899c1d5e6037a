import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

const LINE_WIDTHS = ['72%', '88%', '60%', '80%', '66%'] as const

type SkeletonListProps = { thumbnailSize?: { width: number; height: number } }

export function SkeletonList({ thumbnailSize }: SkeletonListProps): ReactNode {
  const fill = { backgroundColor: useColors().border }

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      style={styles.list}
    >
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.item}>
          {thumbnailSize && (
            <View style={[styles.thumbnail, thumbnailSize, fill]} />
          )}
          <View style={styles.lines}>
            <View style={[styles.line, { width }, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, opacity: 0.6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { borderRadius: radii.button },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  line: { height: 14, borderRadius: radii.small },
  shortLine: { width: '32%' },
})
