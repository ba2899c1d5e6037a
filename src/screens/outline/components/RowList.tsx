import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { t } from 'i18next'
import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { PillButton } from '@/components/PillButton'
import {
  getLoopSection,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import {
  containsRow,
  findSameRow,
  getAncestors,
  isSection,
} from '@/features/outlines/rowTree'
import { useSetCollapsed } from '@/features/outlines/useSetCollapsed'
import {
  findVisibleIndex,
  findVisibleRows,
} from '@/features/outlines/visibleRows'
import { useFeatures } from '@/features/useFeatures'
import type { RowFocus } from '@/navigation/types'
import { spacing } from '@/theme/metrics'
import { useRowCommands } from '../useRowCommands'
import { useRowScrolling } from '../useRowScrolling'
import { OutlineRow } from './OutlineRow'
import { RowMenu } from './RowMenu'

// The shortest time with which a change is reported after its scroll event.
const VIEWABILITY_CONFIG = { minimumViewTime: 1 }

type RowListProps = { document: OutlineDocument; focus: RowFocus | undefined }

export function RowList({ document, focus }: RowListProps): ReactNode {
  const { outline, rows } = document
  const { controller } = useFeatures()
  const setCollapsed = useSetCollapsed(outline.id)
  const listRef = useRef<FlashListRef<Row>>(null)
  const [menuTarget, setMenuTarget] = useState<Row | null>(null)
  const visibleRows = useMemo(() => findVisibleRows(rows), [rows])

  const savedRowIndex = outline.isFinished
    ? undefined
    : (outline.lastRowIndex ?? undefined)
  const currentRowIndex = useStore(controller.store, ({ position, status }) =>
    position?.outlineId === outline.id && status !== 'finished'
      ? position.row.index
      : savedRowIndex
  )
  const scrolling = useRowScrolling(
    listRef,
    visibleRows,
    currentRowIndex,
    focus
  )
  const [initialIndex] = useState(scrolling.targetIndex)
  const handleCommand = useRowCommands(
    outline.id,
    scrolling.startFollowing,
    setMenuTarget
  )

  const revealRow = useCallback(
    (rowIndex: number) =>
      setCollapsed(
        (allRows) => getAncestors(allRows, allRows[rowIndex] ?? allRows[0]),
        false
      ),
    [setCollapsed]
  )
  useEffect(() => {
    if (focus) revealRow(focus.rowIndex)
  }, [focus, revealRow])

  const loop = getLoopSection(document)
  const menuRow = menuTarget && findSameRow(rows, menuTarget)
  const highlightedRow =
    currentRowIndex === undefined
      ? undefined
      : visibleRows[findVisibleIndex(visibleRows, currentRowIndex)]
  const isAtCurrentRow =
    scrolling.mode === 'following' && highlightedRow?.index === currentRowIndex

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="row-list"
        data={visibleRows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => (isSection(row) ? 'section' : 'leaf')}
        initialScrollIndex={initialIndex}
        renderItem={({ item: row }) => (
          <OutlineRow
            row={row}
            isPlayable={document.playableIndex.isPlayable(row.index)}
            isCurrent={row === highlightedRow}
            isFocused={
              scrolling.mode === 'focused' && row.index === focus?.rowIndex
            }
            loopLevel={loop && containsRow(loop, row) ? loop.level : null}
            onCommand={handleCommand}
          />
        )}
        onLoad={scrolling.handleLoad}
        onScroll={scrolling.handleScroll}
        onScrollBeginDrag={scrolling.stopFollowing}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={scrolling.handleViewabilityChange}
        contentContainerStyle={styles.content}
      />
      {currentRowIndex !== undefined && !isAtCurrentRow && (
        <View style={styles.returnButton}>
          <PillButton
            icon="locate-fixed"
            label={t('outline.backToCurrent')}
            color="onPrimary"
            fill="primary"
            onPress={() => {
              revealRow(currentRowIndex)
              scrolling.startFollowing()
            }}
          />
        </View>
      )}
      {menuRow && (
        <RowMenu
          document={document}
          row={menuRow}
          onCommand={handleCommand}
          onDismiss={() => setMenuTarget(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Leaves room below the last row for the return button or a notice.
  content: { paddingBottom: 64 },
  returnButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
  },
})
