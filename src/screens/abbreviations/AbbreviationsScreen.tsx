import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { GroupedList } from '@/components/GroupedList'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { SearchField } from '@/components/SearchField'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import { searchAbbreviations } from '@/features/abbreviations/searchAbbreviations'
import { useUnknownShorthand } from '@/features/abbreviations/useUnknownShorthand'
import { useFeatures } from '@/features/useFeatures'
import { useSpeechPreview } from '@/features/voices/useSpeechPreview'
import { Screen } from '@/screens/shared/Screen'
import { spacing } from '@/theme/metrics'
import {
  AbbreviationDialog,
  type AbbreviationDraft,
} from './components/AbbreviationDialog'
import { AbbreviationRow } from './components/AbbreviationRow'
import { RestoreBuiltInsButton } from './components/RestoreBuiltInsButton'
import { SuggestionCard } from './components/SuggestionCard'

export default function AbbreviationsScreen(): ReactNode {
  const { abbreviations } = useStore(useFeatures().abbreviations.store)
  const suggestions = useUnknownShorthand(abbreviations)
  const previewSpeech = useSpeechPreview()
  const [query, setQuery] = useState('')
  const [draft, setDraft] = useState<AbbreviationDraft | null>(null)
  const matches = searchAbbreviations(abbreviations, query.trim())
  const addAction = {
    label: t('abbreviations.add'),
    onPress: () => setDraft({ short: query.trim(), spoken: '' }),
  }

  return (
    <Screen>
      <TopBar
        title={t('abbreviations.title')}
        actions={[{ ...addAction, icon: 'plus' }]}
      />
      <View style={styles.search}>
        <SearchField
          label={t('abbreviations.search')}
          query={query}
          onChange={setQuery}
        />
      </View>
      {matches.length === 0 && query !== '' ? (
        <ScrollContent>
          <StatusMessage
            illustration={<IconBadge icon="search-x" />}
            title={t('abbreviations.noMatch.title')}
            message={t('abbreviations.noMatch.message')}
          >
            <AppButton variant="tinted" icon="plus" {...addAction} />
          </StatusMessage>
        </ScrollContent>
      ) : (
        <GroupedList
          groups={[
            {
              title: t('abbreviations.yours'),
              items: matches.filter(({ isBuiltIn }) => !isBuiltIn),
            },
            {
              title: t('abbreviations.builtIn'),
              items: matches.filter(({ isBuiltIn }) => isBuiltIn),
            },
          ]}
          getKey={({ id }) => id}
          renderRow={(abbreviation) => (
            <AbbreviationRow
              pair={abbreviation}
              onEdit={() => setDraft(abbreviation)}
              onHear={() => previewSpeech(abbreviation.spoken)}
            />
          )}
          header={
            <SuggestionCard
              suggestions={query === '' ? suggestions : []}
              onSelect={(suggestion) => setDraft({ ...suggestion, spoken: '' })}
            />
          }
          footer={<RestoreBuiltInsButton />}
        />
      )}
      {draft && (
        <AbbreviationDialog
          draft={draft}
          onHear={previewSpeech}
          onDismiss={() => setDraft(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
