import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { ListDivider } from '@/components/Divider'
import { useQuota } from '@/features/subscription/useQuota'
import { useFeatures } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { ContinueListeningCard } from './ContinueListeningCard'
import { LibraryHeading } from './LibraryHeading'
import { OutlineListItem } from './OutlineListItem'

export function LibraryList(): ReactNode {
  const { library } = useFeatures()
  const outlines = useDeferredStore(library.store, (state) => state.outlines)
  const { lockedOutlineIds } = useQuota()
  const unlockedOutlines = outlines.filter(
    ({ id }) => !lockedOutlineIds.includes(id)
  )

  return (
    <FlatList
      data={outlines}
      renderItem={({ item }) => (
        <OutlineListItem
          outline={item}
          isLocked={lockedOutlineIds.includes(item.id)}
        />
      )}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={
        <View style={styles.header}>
          <LibraryHeading />
          <ContinueListeningCard outlines={unlockedOutlines} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
})
