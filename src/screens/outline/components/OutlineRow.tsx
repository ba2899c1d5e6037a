import { t } from 'i18next'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { buildAccessibilityActions } from '@/components/buildAccessibilityActions'
import { SwipeAction } from '@/components/SwipeAction'
import { Touchable } from '@/components/Touchable'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { useServices } from '@/features/useFeatures'
import { RowGutter } from '@/screens/shared/RowGutter'
import { RowText } from '@/screens/shared/RowText'
import { useColors } from '@/theme/useColors'
import { RowAccessories } from './RowAccessories'

export type RowCommand =
  'play' | 'loop' | 'toggleExclusion' | 'toggleCollapse' | 'openMenu'

type OutlineRowProps = {
  row: Row
  isPlayable: boolean
  isCurrent: boolean
  isFocused: boolean
  /** The level of the looped section, if it contains this row. */
  loopLevel: number | null
  onCommand: (command: RowCommand, row: Row) => void
}

export const OutlineRow = memo(function OutlineRow({
  row,
  isPlayable,
  isCurrent,
  isFocused,
  loopLevel,
  onCommand,
}: OutlineRowProps): ReactNode {
  const colors = useColors()
  const { haptics } = useServices()
  const hasChildren = isSection(row)
  const exclusionLabel = t(isPlayable ? 'outline.exclude' : 'outline.include')
  const handleToggleExclusion = (): void => onCommand('toggleExclusion', row)
  const handleOpenMenu = (): void => onCommand('openMenu', row)

  return (
    <SwipeAction
      testID={`swipe-row-${row.index}`}
      direction="right"
      icon={isPlayable ? 'strikethrough' : 'undo-2'}
      label={exclusionLabel}
      fill={isPlayable ? 'primary' : 'success'}
      onThreshold={haptics.playTick}
      onTrigger={handleToggleExclusion}
    >
      <View
        style={[
          styles.row,
          isFocused && { backgroundColor: colors.primaryContainer },
          isCurrent && { backgroundColor: colors.rowHighlight },
        ]}
      >
        {hasChildren && (
          <Touchable
            accessibilityLabel={t(
              row.isCollapsed ? 'outline.expandNamed' : 'outline.collapseNamed',
              { name: row.text }
            )}
            aria-expanded={!row.isCollapsed}
            onPress={() => onCommand('toggleCollapse', row)}
            style={styles.row}
          >
            <RowGutter
              level={row.level}
              icon={row.isCollapsed ? 'chevron-right' : 'chevron-down'}
              accentLevel={loopLevel}
            />
          </Touchable>
        )}
        <Touchable
          testID={`row-${row.index}`}
          accessibilityLabel={
            isPlayable ? row.text : t('outline.excludedRow', { text: row.text })
          }
          accessibilityHint={t('outline.rowHint', { level: row.level + 1 })}
          aria-selected={isCurrent}
          {...buildAccessibilityActions([
            { label: exclusionLabel, onPress: handleToggleExclusion },
            { label: t('outline.rowOptions'), onPress: handleOpenMenu },
          ])}
          onPress={() => onCommand('play', row)}
          onLongPress={handleOpenMenu}
          style={styles.content}
        >
          {!hasChildren && (
            <RowGutter
              level={row.level}
              icon={isCurrent ? 'audio-lines' : undefined}
              accentLevel={loopLevel}
            />
          )}
          <RowText row={row} isMuted={!isPlayable} />
        </Touchable>
        <RowAccessories
          row={row}
          isPlayable={isPlayable}
          isLooping={loopLevel === row.level}
          onOpenMenu={handleOpenMenu}
        />
      </View>
    </SwipeAction>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row' },
})
