import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { HighlightedText } from '@/components/HighlightedText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { shortenHeading } from '@/features/outlines/breadcrumb'
import { buildExcerpt } from '@/features/search/buildExcerpt'
import type { SearchResult } from '@/features/search/searchRows'
import { useFeatures } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'

type SearchResultItemProps = { result: SearchResult; onOpen: () => void }

export function SearchResultItem({
  result,
  onOpen,
}: SearchResultItemProps): ReactNode {
  const { listening } = useFeatures()

  return (
    <View style={styles.item}>
      <Touchable onPress={onOpen} style={styles.content}>
        {result.breadcrumb !== '' && (
          <AppText variant="caption" color="textSupporting" numberOfLines={2}>
            {result.breadcrumb}
          </AppText>
        )}
        <HighlightedText
          {...buildExcerpt(result.text, result.matchRange)}
          variant="row"
          numberOfLines={4}
        />
      </Touchable>
      <IconButton
        icon="circle-play"
        color="primary"
        label={t('search.playFrom', { text: shortenHeading(result.text) })}
        onPress={() => listening.playOutline(result.outlineId, result.rowIndex)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', paddingRight: 6 },
  content: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 10 },
})
