import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Divider } from './Divider'
import { SectionLabel } from './SectionLabel'

export type ListGroup<Item> = { title: string; items: Item[] }

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[]
  header?: ReactElement
  footer?: ReactElement
  getKey: (item: Item) => string
  renderRow: (item: Item) => ReactNode
}

/** Looks like a column of `CardGroup`s, and renders only the visible rows. */
export function GroupedList<Item>({
  groups,
  header,
  footer,
  getKey,
  renderRow,
}: GroupedListProps<Item>): ReactNode {
  const colors = useColors()
  const entries = groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      title,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }))
  )

  return (
    <FlashList
      data={entries}
      keyExtractor={({ item }) => getKey(item)}
      renderItem={({ item: { title, item, isFirst, isLast } }) => (
        <View style={isFirst && styles.groupStart}>
          {isFirst && <SectionLabel text={title} />}
          <View
            style={[
              styles.row,
              { backgroundColor: colors.surface },
              isFirst && styles.firstRow,
              isLast && styles.lastRow,
            ]}
          >
            {!isFirst && <Divider />}
            {renderRow(item)}
          </View>
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  groupStart: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
})
