import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppSlider } from '@/components/AppSlider'
import { AppText } from '@/components/AppText'
import { formatTimeLeft } from '@/features/outlines/formatTimeLeft'
import { getEnclosingSection } from '@/features/outlines/rowTree'
import { findSeekRow } from '@/features/playback/playbackOrder'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'

type PositionSliderProps = { playback: LoadedPlayback }

export function PositionSlider({
  playback: { document, position },
}: PositionSliderProps): ReactNode {
  const { outline, rows } = document
  const { listening } = useFeatures()
  const settings = useSettings()
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null)
  const draggedRow = draggedIndex === null ? undefined : rows[draggedIndex]
  const draggedSection = draggedRow && getEnclosingSection(rows, draggedRow)
  const rowIndex = (draggedRow ?? position.row).index
  const positionText = t('player.rowPosition', {
    number: rowIndex + 1,
    total: rows.length,
  })

  function handleCommit(targetIndex: number): void {
    setDraggedIndex(null)
    const row = findSeekRow(document, position.row, targetIndex)
    if (row) listening.jumpToRow(document, row)
  }

  return (
    <View style={styles.container}>
      <AppSlider
        label={t('player.position')}
        value={rowIndex}
        valueText={positionText}
        range={{ min: 0, max: Math.max(1, rows.length - 1), step: 1 }}
        onDrag={setDraggedIndex}
        onCommit={handleCommit}
      />
      <View style={styles.labels}>
        <AppText
          variant="caption"
          color="textSupporting"
          style={styles.position}
        >
          {positionText}
        </AppText>
        <AppText variant="caption" color="textSupporting" numberOfLines={1}>
          {draggedSection?.text ?? formatTimeLeft(outline, settings)}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  position: { flexShrink: 0 },
})
