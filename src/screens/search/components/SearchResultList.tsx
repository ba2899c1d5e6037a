import { FlashList } from '@shopify/flash-list'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { ListDivider } from '@/components/Divider'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import type { SearchResult } from '@/features/search/searchRows'
import { useSearchResults } from '@/features/search/useSearchResults'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { spacing } from '@/theme/metrics'
import { SearchResultItem } from './SearchResultItem'

type SearchResultListProps = { query: string; outlineId: string | undefined }
type SearchStatusProps = { status: 'idle' | 'empty' | 'failed' }

function SearchStatus({ status }: SearchStatusProps): ReactNode {
  return (
    <ScrollContent>
      <StatusMessage
        illustration={
          <IconBadge icon={status === 'idle' ? 'search' : 'search-x'} />
        }
        title={t(`search.${status}.title`)}
        message={t(`search.${status}.message`)}
      />
    </ScrollContent>
  )
}

export function SearchResultList({
  query,
  outlineId,
}: SearchResultListProps): ReactNode {
  const navigation = useRootNavigation()
  const {
    data: results,
    isError,
    hasNextPage,
    fetchNextPage,
  } = useSearchResults(query, outlineId)

  function handleOpen(result: SearchResult): void {
    const focus = { rowIndex: result.rowIndex, shouldFollowPlayback: false }
    navigation.navigate(
      'Outline',
      { outlineId: result.outlineId, focus },
      { pop: true }
    )
  }

  if (isError) return <SearchStatus status="failed" />
  if (query === '' || !results) return <SearchStatus status="idle" />
  if (results.length === 0) return <SearchStatus status="empty" />

  return (
    <>
      <AppText
        accessibilityLiveRegion="polite"
        variant="captionStrong"
        color="textSupporting"
        style={styles.count}
      >
        {t(hasNextPage ? 'search.moreRows' : 'units.rows', {
          count: results.length,
        })}
      </AppText>
      <FlashList
        data={results}
        renderItem={({ item }) => (
          <SearchResultItem result={item} onOpen={() => handleOpen(item)} />
        )}
        ItemSeparatorComponent={ListDivider}
        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  )
}

const styles = StyleSheet.create({
  count: {
    flexShrink: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
})
