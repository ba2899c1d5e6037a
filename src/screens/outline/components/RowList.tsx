import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  getLoopSection,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import {
  containsRow,
  findSameRow,
  isSection,
} from '@/features/outlines/rowTree'
import {
  findVisibleIndex,
  findVisibleRows,
} from '@/features/outlines/visibleRows'
import type { RowFocus } from '@/navigation/types'
import { useCurrentRowIndex } from '../useCurrentRowIndex'
import { useRevealRow } from '../useRevealRow'
import { useRowCommands } from '../useRowCommands'
import { useRowScrolling } from '../useRowScrolling'
import { CollapseTransitionProvider } from './CollapseTransitionProvider'
import { CurrentRowButton } from './CurrentRowButton'
import { OutlineRow } from './OutlineRow'
import { RowCell } from './RowCell'
import { RowMenu } from './RowMenu'

type RowListProps = { document: OutlineDocument; focus: RowFocus | undefined }

export function RowList({ document, focus }: RowListProps): ReactNode {
  const { outline, rows } = document
  const listRef = useRef<FlashListRef<Row>>(null)
  const [menuTarget, setMenuTarget] = useState<Row | null>(null)
  const visibleRows = useMemo(() => findVisibleRows(rows), [rows])
  const currentRowIndex = useCurrentRowIndex(outline)
  const scrolling = useRowScrolling(
    listRef,
    visibleRows,
    currentRowIndex,
    focus
  )
  const handleCommand = useRowCommands(
    outline.id,
    scrolling.startFollowing,
    setMenuTarget
  )

  const revealRow = useRevealRow(outline.id)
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
      <CollapseTransitionProvider visibleRows={visibleRows}>
        <FlashList
          {...scrolling.listProps}
          ref={listRef}
          testID="row-list"
          data={visibleRows}
          keyExtractor={({ id }) => id}
          getItemType={(row) => (isSection(row) ? 'section' : 'leaf')}
          CellRendererComponent={RowCell}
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
          contentContainerStyle={styles.content}
        />
      </CollapseTransitionProvider>
      {currentRowIndex !== undefined && !isAtCurrentRow && (
        <CurrentRowButton
          onPress={() => {
            revealRow(currentRowIndex)
            scrolling.startFollowing()
          }}
        />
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
  // Leaves room below the last row for CurrentRowButton or a notice.
  content: { paddingBottom: 64 },
})
