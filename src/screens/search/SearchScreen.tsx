import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '@/components/AppButton'
import { SearchField } from '@/components/SearchField'
import type { ScreenProps } from '@/navigation/types'
import { MiniPlayer } from '@/screens/shared/MiniPlayer'
import { Screen } from '@/screens/shared/Screen'
import { spacing } from '@/theme/metrics'
import { SearchResultList } from './components/SearchResultList'

export default function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>): ReactNode {
  const { outlineId } = route.params
  const [query, setQuery] = useState('')

  return (
    <Screen footer={<MiniPlayer />}>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            label={t(outlineId ? 'search.thisOutline' : 'search.allOutlines')}
            query={query}
            hasAutoFocus
            onChange={setQuery}
          />
        </View>
        <AppButton
          variant="text"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      </View>
      <SearchResultList query={query.trim()} outlineId={outlineId} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  field: { flex: 1 },
})
